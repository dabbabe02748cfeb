import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnExpo } from '../expoCli.ts';
import type { DevSettings } from './settings.ts';

const POLL_INTERVAL_MS = 500;

export function startExpoServer({ ports, isLan, publicHost, apiUrl }: DevSettings) {
  const expoProcess = spawnExpo(['start', '--go', `--port=${ports.DEV_APP_PORT}`, isLan ? '--lan' : '--localhost'], {
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      // Headless mode prints no QR code.
      ...(isLan && { EXPO_UNSTABLE_HEADLESS: '0' }),
    },
  });
  const exitCode = once(expoProcess, 'exit').then(([code]) => Number(code));
  const pageUrl = `http://127.0.0.1:${ports.DEV_APP_PORT}`;
  const isRunning = () => !expoProcess.killed && expoProcess.exitCode === null && expoProcess.signalCode === null;

  async function fetchText(urlPath: string): Promise<string | undefined> {
    return fetch(new URL(urlPath, pageUrl))
      .then((response) => response.text())
      .catch(() => undefined);
  }

  return {
    exitCode,
    isRunning,
    /** Requests the web bundle, so that the first visit does not wait for Metro. Metro prints any build error. */
    async buildWebBundle() {
      let pageHtml: string | undefined;
      while (isRunning() && pageHtml === undefined) {
        await sleep(POLL_INTERVAL_MS);
        pageHtml = await fetchText('/');
      }
      const bundlePath = pageHtml?.match(/<script src="([^"]+)"/)?.[1];
      if (bundlePath) await fetchText(bundlePath);
    },
    async stop() {
      expoProcess.kill();
      await exitCode;
    },
  };
}
