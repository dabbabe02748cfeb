import { getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { loadEncoders } from '../ai/vision/encoders.ts';
import { ANALYSER_VERSION, createPhotoAnalyser } from '../ai/vision/photoAnalyser.ts';
import { decodePixels } from '../ai/vision/pixels.ts';
import { openPromptCache } from '../ai/vision/promptCache.ts';
import { PHRASE_COUNT } from '../ai/vision/prompts.ts';
import { serveModel } from '../ai/vision/protocol.ts';
import { visionSettingsSchema } from '../ai/vision/settings.ts';

/** The share of the reported progress that loading the model files takes. Encoding the prompts takes the rest. */
const FILE_PROGRESS_SHARE = 0.7;
/** Gives the API about nine times the CPU share of inference, without starving Autofill on a busy machine. */
const NICENESS = 10;

// Inference threads inherit this niceness. Lowering it would need privileges, hence the maximum.
setPriority(Math.max(getPriority(), NICENESS));

await serveModel(async (onProgress) => {
  const settings = visionSettingsSchema.parse(JSON.parse(process.argv[2] ?? '{}'));
  const modelName = path.basename(settings.visionModelDirectory ?? settings.visionModel);
  const modelId = `${modelName}@${settings.visionModelRevision}/${ANALYSER_VERSION}`;
  const encoders = await loadEncoders(settings, (progress) => onProgress(progress * FILE_PROGRESS_SHARE));
  const promptCache = await openPromptCache(settings.modelCacheDirectory, modelId, encoders.encodeText);
  let phraseIndex = 0;
  const analysePhoto = await createPhotoAnalyser((text) => {
    onProgress(FILE_PROGRESS_SHARE + ((1 - FILE_PROGRESS_SHARE) * phraseIndex++) / PHRASE_COUNT);
    return promptCache.encodeText(text);
  });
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
