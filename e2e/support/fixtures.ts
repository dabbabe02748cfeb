import { test as baseTest, expect } from '@playwright/test';
import { createMember, type Member, type MemberOptions } from '../../dev/api/member.ts';
import type { DemoMembers } from '../../dev/demoData/members.ts';
import type { AiProvider } from '../../server/src/ai/createAiProvider.ts';
import type { TemporaryServer } from '../../server/test/support/temporaryServer.ts';
import { startApiServer } from './apiServer.ts';
import { setUpDevice, type Device } from './device.ts';
import { serveWebApp } from './webApp.ts';

interface WorkerFixtures {
  webAppUrl: string;
}

interface TestFixtures {
  /** Each test has its own server and empty database. */
  server: TemporaryServer;
  /** Loads the demo data, which takes several seconds. */
  demoMembers: DemoMembers;
  device: Device;
  createDevice(): Promise<Device>;
  createMember(options?: MemberOptions): Promise<Member>;
  readSignInCode(email: string): Promise<string>;
  overrideAiProvider(methods: Partial<AiProvider>): void;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  webAppUrl: [
    async ({}, use) => {
      const webApp = await serveWebApp();
      await use(webApp.url);
      webApp.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ webAppUrl }, use) => {
    const server = await startApiServer(webAppUrl);
    await use(server);
    await server.stop();
  },
  demoMembers: async ({ server }, use) => {
    const { loadDemoData } = await import('../../dev/demoData/index.ts');
    const { readIllustratedPieces } = await import('../../dev/demoData/pieceSources.ts');
    await use(await loadDemoData(server, await readIllustratedPieces()));
  },

  baseURL: ({ webAppUrl }, use) => use(webAppUrl),
  device: [
    // `server` comes first so that it stops after the page closes.
    async ({ server, page }, use) => {
      const device = await setUpDevice(page, server.url);
      await use(device);
      device.expectNoConsoleErrors();
    },
    { auto: true },
  ],
  createDevice: async ({ browser, server }, use) => {
    const devices: Device[] = [];
    await use(async () => {
      const context = await browser.newContext();
      const device = await setUpDevice(await context.newPage(), server.url);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.page.context().close()));
    for (const device of devices) device.expectNoConsoleErrors();
  },
  createMember: ({ server }, use) => use((options) => createMember(server, options)),
  overrideAiProvider: ({ server }, use) => use((methods) => Object.assign(server.dependencies.aiProvider, methods)),
  readSignInCode: ({ server }, use) =>
    use(async (email) => {
      await expect(() => server.smtp.getLatestCode(email)).toPass({ timeout: 20_000 });
      return server.smtp.getLatestCode(email);
    }),
});
