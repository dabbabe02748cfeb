import { endpoints, SIGN_IN_PROVIDER_NAMES } from '@hemlore/contract';
import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { getClientNetwork } from '../../http/clientAddress.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { completeSocialSignIn, redeemExchangeCode, startSocialSignIn } from './service.ts';

const START_RATE_LIMIT: RateLimit = { name: 'socialSignInPerNetwork', maxCount: 400, windowSeconds: 15 * 60 };

function redirectBrowser(response: Response, url: URL): void {
  // Helmet's `same-origin` would disconnect a sign-in popup from the page that opened it.
  response.setHeader('Cross-Origin-Opener-Policy', 'unsafe-none');
  response.redirect(303, url.href);
}

export function registerSocialSignInRoutes(router: EndpointRouter, dependencies: Dependencies): void {
  router.handle(endpoints.listSignInProviders, () => ({
    providers: SIGN_IN_PROVIDER_NAMES.filter((name) => dependencies.signInProviders[name]),
  }));

  router.handle(endpoints.startSocialSignIn, async ({ params, query, request, response }) => {
    await dependencies.rateLimiter.consume(START_RATE_LIMIT, getClientNetwork(request));
    redirectBrowser(response, await startSocialSignIn(dependencies, params.provider, query));
  });

  router.handle(endpoints.receiveProviderRedirect, async ({ params, query, response }) =>
    redirectBrowser(response, await completeSocialSignIn(dependencies, params.provider, query)),
  );

  router.handle(endpoints.receiveProviderFormPost, async ({ params, body, response }) =>
    redirectBrowser(response, await completeSocialSignIn(dependencies, params.provider, body)),
  );

  router.handle(endpoints.redeemExchangeCode, ({ body }) => redeemExchangeCode(dependencies, body));
}
