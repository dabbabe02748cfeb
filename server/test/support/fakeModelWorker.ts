import { serveModel } from '../../src/ai/vision/protocol.ts';
import { createFakeVisionProvider } from './fakeVisionProvider.ts';

// The fake provider behind the real child-process protocol. The model name `test/missing` fails to load.
await serveModel(async (onProgress) => {
  if (JSON.parse(process.argv[2]!).visionModel === 'test/missing') throw new Error('config.json not found');
  onProgress(0.5);
  return {
    modelId: 'fake',
    analysePhoto: (photo) => createFakeVisionProvider().embedImage(Buffer.from(photo)),
    async embedText(text) {
      if (text === 'SIGKILL') process.kill(process.pid, 'SIGKILL');
      return Float32Array.of(process.pid);
    },
  };
});
