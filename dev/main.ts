import express from 'express';
import { loadConfig } from '../server/src/config.ts';
import { startServer } from '../server/src/startServer.ts';
import { startOpenIdProvider } from '../server/test/support/openIdProvider.ts';
import { loadDemoData } from './demoData/index.ts';
import { readIllustratedPieces, readPhotographedPieces } from './demoData/pieceSources.ts';
import { startHttpServer } from './httpServer.ts';
import { openInBrowser } from './launcher/browser.ts';
import { startExpoServer } from './launcher/expoServer.ts';
import { assertPortsAvailable } from './launcher/ports.ts';
import { loadDevSettings } from './launcher/settings.ts';
import { openDevStorage } from './launcher/storage.ts';
import { formatSummary } from './launcher/summary.ts';
import { startInbox } from './standIns/inbox.ts';
import { createSignInPageRouter, SIGN_IN_PAGE_PATH } from './standIns/signInPage.ts';
import { startVisionWithFallback } from './standIns/visionFallback.ts';

const PARENT_CHECK_INTERVAL_MS = 500;

const runningServices: { stop(): unknown }[] = [];
let isStopping = false;

async function stopAndExit(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  while (runningServices.length > 0) await runningServices.pop()?.stop();
  process.exit(exitCode);
}

/** Starts every service, and resolves with Expo's exit code. Under `--lan`, Expo reads Ctrl-C itself and exits. */
async function runDevEnvironment(): Promise<number> {
  const settings = loadDevSettings();
  const { ports, listenHost, photoDirectory } = settings;
  const demoPieces = await (photoDirectory ? readPhotographedPieces(photoDirectory) : readIllustratedPieces());
  await assertPortsAvailable(listenHost, ports);
  const storage = await openDevStorage(settings);

  const inbox = await startInbox();
  const openIdProvider = await startOpenIdProvider(settings.inboxUrl + SIGN_IN_PAGE_PATH);
  runningServices.push(inbox, openIdProvider);
  const standInPages = express().use(inbox.router, createSignInPageRouter(openIdProvider));
  runningServices.push(await startHttpServer(standInPages, { host: listenHost, port: ports.DEV_INBOX_PORT }));

  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    PUBLIC_URL: settings.apiUrl,
    HOST: listenHost,
    PORT: String(ports.DEV_API_PORT),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Hemlore <hello@example.com>',
    APP_REDIRECT_URIS: settings.appRedirectUris.join(','),
  });
  const visionProvider = startVisionWithFallback(config);
  runningServices.push({ stop: visionProvider.close });
  const server = await startServer(config, { visionProvider, signInProviders: openIdProvider.signInProviders });
  runningServices.push(server);

  const expoServer = startExpoServer(settings);
  runningServices.push(expoServer);
  console.log('Building the app. The first start takes a minute or two.');
  await Promise.all([
    expoServer.buildWebBundle(),
    storage.populateIfEmpty(server.dependencies.pool, () => {
      console.log('Loading the demo data.');
      return loadDemoData({ ...server, url: `http://127.0.0.1:${server.port}` }, demoPieces);
    }),
  ]);
  if (expoServer.isRunning()) {
    console.log(formatSummary(settings, storage.databaseName));
    openInBrowser(settings.appUrl);
  }
  return expoServer.exitCode;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(0));

// A signal sent only to npm ends the shell that npm started, and never reaches this process.
const parentProcessId = process.ppid;
setInterval(() => process.ppid === parentProcessId || stopAndExit(0), PARENT_CHECK_INTERVAL_MS);

try {
  await stopAndExit(await runDevEnvironment());
} catch (error) {
  if (!isStopping) console.error(`\n${error instanceof Error ? error.message : error}`);
  await stopAndExit(1);
}
