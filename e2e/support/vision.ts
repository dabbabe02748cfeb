import type { AiProvider } from '../../server/src/ai/aiProvider.ts';
import { test as baseTest } from './fixtures.ts';

/** `overrideAiProvider` replaces methods of the shared server's AI provider until the test ends. */
export const test = baseTest.extend<{ overrideAiProvider(methods: Partial<AiProvider>): void }>({
  overrideAiProvider: async ({ server }, use) => {
    const { aiProvider } = server.dependencies;
    const originalMethods = { ...aiProvider };
    await use((methods) => Object.assign(aiProvider, methods));
    Object.assign(aiProvider, originalMethods);
  },
});
