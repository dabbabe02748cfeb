import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ModelUnavailableError, type VisionProvider } from '../src/ai/visionProvider.ts';
import { MAX_QUEUE_LENGTH } from '../src/ai/vision/modelProcess.ts';
import { visionSettingsSchema } from '../src/ai/vision/settings.ts';
import { startVisionProvider } from '../src/ai/vision/startVisionProvider.ts';
import { createLogger } from '../src/logger.ts';
import { expectApiError } from './support/assertions.ts';
import { generatePhoto } from './support/photos.ts';
import { startTestServer } from './support/testServer.ts';

const FAKE_WORKER = {
  path: fileURLToPath(new URL('support/fakeModelWorker.ts', import.meta.url)),
  execArgv: ['--import', 'tsx'],
};

function startProvider(settings = {}, logger = createLogger('silent')) {
  const provider = startVisionProvider(visionSettingsSchema.parse(settings), logger, FAKE_WORKER);
  onTestFinished(provider.close);
  return provider;
}

const waitUntilReady = (provider: VisionProvider) =>
  vi.waitUntil(() => provider.getModelStatus().state === 'ready', { timeout: 50_000 });

test('a killed model process fails its request, restarts, and analyses the photos added meanwhile', async () => {
  const visionProvider = startProvider();
  const server = await startTestServer({ overrides: { visionProvider }, env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.stop);
  const member = await server.createMember();
  const { photoKey } = await member.uploadPhoto();
  await waitUntilReady(visionProvider);
  const firstProcessId = await visionProvider.embedTexts(['process id']);

  vi.spyOn(server.dependencies.aiProvider, 'embedImage').mockImplementationOnce(async (photo) => {
    await visionProvider.embedTexts(['SIGKILL']);
    return visionProvider.embedImage(photo);
  });
  await expectApiError(member.post('/ai/autofill', { photoKey }), 'ai_unavailable');
  await member.createPiece({ photoKey });

  await waitUntilReady(visionProvider);
  expect(await visionProvider.embedTexts(['process id'])).not.toEqual(firstProcessId);
  await expect
    .poll(async () => (await member.get('/ai/status')).body, { timeout: 50_000 })
    .toEqual({ state: 'ready', pendingPhotoCount: 0 });
  await member.post('/ai/autofill', { photoKey }).expect(200);
});

test('the queue is bounded, runs interactive requests first, and survives failed and aborted requests', async () => {
  const provider = startProvider();
  await expect(provider.embedTexts(['early'])).rejects.toThrow('the vision model is loading');
  await waitUntilReady(provider);

  const completedNames: string[] = [];
  await Promise.all(
    ['background 1', 'background 2', 'background 3', 'interactive'].map(async (name) => {
      await provider.embedTexts([name], { priority: name === 'interactive' ? name : 'background' });
      completedNames.push(name);
    }),
  );
  expect(completedNames.slice(2)).toEqual(['background 2', 'background 3']);

  const results = await Promise.allSettled(
    Array.from({ length: MAX_QUEUE_LENGTH + 5 }, () => provider.embedTexts(['text'])),
  );
  expect(results.slice(0, MAX_QUEUE_LENGTH).every(({ status }) => status === 'fulfilled')).toBe(true);
  expect(results.at(-1)).toEqual({ status: 'rejected', reason: expect.any(ModelUnavailableError) });

  await expect(provider.embedTexts(['SIGKILL'], { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  await expect(provider.embedImage(Buffer.from('not an image'))).rejects.toThrow('unsupported image format');
  expect((await provider.embedImage(await generatePhoto())).embedding).toHaveLength(3);
});

test('a model that cannot load is logged with its cause and retried with a growing delay', async () => {
  const logRecords: { reason: string; restartDelayMs: number }[] = [];
  const logger = createLogger('warn', { write: (line) => logRecords.push(JSON.parse(line)) });
  const provider = startProvider({ visionModel: 'test/missing' }, logger);
  await vi.waitUntil(() => logRecords.filter(({ reason }) => reason).length >= 2, { timeout: 50_000 });

  const [firstFailure, secondFailure] = logRecords.filter(({ reason }) => reason);
  expect(firstFailure!.reason).toContain('config.json not found');
  expect(secondFailure!.restartDelayMs).toBeGreaterThan(firstFailure!.restartDelayMs);
  await expect(provider.embedImage(await generatePhoto())).rejects.toThrow(ModelUnavailableError);
});
