import express from 'express';
import { startHttpServer } from '../../dev/httpServer.ts';
import { createSignInPageRouter, SIGN_IN_PAGE_PATH } from '../../dev/standIns/signInPage.ts';
import { startOpenIdProvider } from '../../server/test/support/openIdProvider.ts';
import { startTemporaryServer, type TemporaryServer } from '../../server/test/support/temporaryServer.ts';

/** Starts the API with its own database, SMTP server and social sign-in provider. */
export async function startApiServer(webAppUrl: string): Promise<TemporaryServer> {
  const signInPages = express();
  const pageServer = await startHttpServer(signInPages);
  const openIdProvider = await startOpenIdProvider(pageServer.url + SIGN_IN_PAGE_PATH);
  signInPages.use(createSignInPageRouter(openIdProvider));

  const server = await startTemporaryServer({
    env: { APP_REDIRECT_URIS: `${webAppUrl}/sign-in` },
    overrides: { signInProviders: openIdProvider.signInProviders },
  });
  return {
    ...server,
    async stop() {
      pageServer.stop();
      await Promise.all([server.stop(), openIdProvider.stop()]);
    },
  };
}
