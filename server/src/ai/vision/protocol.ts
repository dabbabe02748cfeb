import type { PhotoAnalysis } from '../visionProvider.ts';

export interface ModelInputs {
  analysePhoto: Uint8Array;
  embedText: string;
}

export interface ModelOutputs {
  analysePhoto: PhotoAnalysis;
  embedText: Float32Array;
}

export type ModelMethod = keyof ModelInputs;
type ModelMethods = { [Method in ModelMethod]: (input: ModelInputs[Method]) => Promise<ModelOutputs[Method]> };
export type Model = ModelMethods & { modelId: string };

/** The parent sends one request at a time, so a reply needs no request id. */
export interface ModelRequest<Method extends ModelMethod = ModelMethod> {
  method: Method;
  input: ModelInputs[Method];
}

export type ModelMessage =
  | { type: 'progress'; progress: number }
  | { type: 'ready'; modelId: string }
  | { type: 'loadError'; message: string }
  | { type: 'result'; output: ModelOutputs[ModelMethod] }
  | { type: 'requestError'; message: string };

function sendMessage(message: ModelMessage): void {
  process.send?.(message);
}

function callModel<Method extends ModelMethod>(model: ModelMethods, request: ModelRequest<Method>) {
  return model[request.method](request.input);
}

/** Runs in the child process: loads the model, then answers requests until the parent disconnects. */
export async function serveModel(loadModel: (onProgress: (progress: number) => void) => Promise<Model>): Promise<void> {
  process.once('disconnect', () => process.exit());
  let reportedPercent = 0;
  try {
    const model = await loadModel((progress) => {
      const percent = Math.floor(progress * 100);
      if (percent <= reportedPercent) return;
      reportedPercent = percent;
      sendMessage({ type: 'progress', progress: percent / 100 });
    });
    process.on('message', (request: ModelRequest) => {
      callModel(model, request).then(
        (output) => sendMessage({ type: 'result', output }),
        (error: unknown) => sendMessage({ type: 'requestError', message: String(error) }),
      );
    });
    sendMessage({ type: 'ready', modelId: model.modelId });
  } catch (error) {
    sendMessage({ type: 'loadError', message: String(error) });
  }
}
