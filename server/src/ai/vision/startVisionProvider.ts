import type { Logger } from 'pino';
import { resolveWorker } from '../../runtimePaths.ts';
import type { VisionProvider } from '../visionProvider.ts';
import { buildPieceSuggestion } from '../pieceSuggestion.ts';
import { startModelProcess, type WorkerEntry } from './modelProcess.ts';
import { visionSettingsSchema, type VisionSettings } from './settings.ts';

/** Returns at once; the model downloads and loads in a child process. */
export function startVisionProvider(
  settings: VisionSettings,
  logger: Logger,
  worker: WorkerEntry = resolveWorker('visionModel'),
): VisionProvider & { close(): Promise<void> } {
  // Parsing strips the other keys of a Config, whose secrets must not appear in the process list.
  const modelProcess = startModelProcess(worker, [JSON.stringify(visionSettingsSchema.parse(settings))], logger);
  return {
    getModelStatus: modelProcess.getStatus,
    subscribeToModelReady: modelProcess.subscribeToReady,
    embedImage: (photo, options) => modelProcess.runRequest({ method: 'analysePhoto', input: photo }, options),
    async embedTexts(texts, options) {
      const vectors = [];
      for (const input of texts) vectors.push(await modelProcess.runRequest({ method: 'embedText', input }, options));
      return vectors;
    },
    suggestPieceDetails: async ({ description }) => buildPieceSuggestion(description),
    close: modelProcess.close,
  };
}
