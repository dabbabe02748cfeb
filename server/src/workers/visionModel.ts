import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { loadEncoders } from '../ai/vision/encoders.ts';
import { ANALYSER_VERSION, createPhotoAnalyser } from '../ai/vision/photoAnalyser.ts';
import { decodePixels } from '../ai/vision/pixels.ts';
import { openPromptCache } from '../ai/vision/promptCache.ts';
import { serveModel } from '../ai/vision/protocol.ts';
import { visionSettingsSchema } from '../ai/vision/settings.ts';

/** The share of the reported progress that loading the model files takes. Encoding the prompts takes the rest. */
const FILE_PROGRESS_SHARE = 0.9;

// Inference threads inherit this niceness. Lowering it would need privileges, hence the maximum.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

await serveModel(async (onProgress) => {
  const settings = visionSettingsSchema.parse(JSON.parse(process.argv[2] ?? '{}'));
  const modelName = path.basename(settings.visionModelDirectory ?? settings.visionModel);
  const modelId = `${modelName}@${settings.visionModelRevision}/${ANALYSER_VERSION}`;
  const encoders = await loadEncoders(settings, (progress) => onProgress(progress * FILE_PROGRESS_SHARE));
  const promptCache = await openPromptCache(settings.modelCacheDirectory, modelId, encoders.encodeText);
  const analysePhoto = await createPhotoAnalyser(promptCache.encodeText);
  await promptCache.saveVectors();

  return {
    modelId,
    embedText: encoders.encodeText,
    async analysePhoto(photo) {
      const pixels = await decodePixels(photo);
      return { modelId, ...analysePhoto(await encoders.encodeImage(pixels), pixels) };
    },
  };
});
