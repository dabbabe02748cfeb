import type { AiProvider } from '../../server/src/ai/createAiProvider.ts';
import { test as baseTest } from './fixtures.ts';

interface VisionFixtures {
  /** Deletes the entries of earlier tests, which the fake provider would match and take a brand from. */
  emptyArchive: void;
  /** Replaces methods of the shared server's AI provider until the test ends. */
  overrideAiProvider(methods: Partial<AiProvider>): void;
}

export const test = baseTest.extend<VisionFixtures>({
  emptyArchive: [
    async ({ server }, use) => {
      await server.pool.query('DELETE FROM archive_entries');
      await use();
    },
    { auto: true },
  ],
  overrideAiProvider: async ({ server }, use) => {
    const { aiProvider } = server.dependencies;
    const originalMethods = { ...aiProvider };
    await use((methods) => Object.assign(aiProvider, methods));
    Object.assign(aiProvider, originalMethods);
  },
});
