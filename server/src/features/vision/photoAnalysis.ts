import { ModelUnavailableError, type InferenceOptions, type PhotoAnalysis } from '../../ai/visionProvider.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findPhotoAnalysis, upsertPhotoAnalysis } from './analysisRepository.ts';

/** Returns the current model's analysis, running inference only if none is stored; `undefined` for a deleted photo. */
export async function findOrCreatePhotoAnalysis(
  { pool, mediaStore, aiProvider }: Dependencies,
  photoKey: string,
  options: InferenceOptions,
): Promise<PhotoAnalysis | undefined> {
  const status = aiProvider.getModelStatus();
  if (status.state !== 'ready') throw new ModelUnavailableError(`the vision model is ${status.state}`);
  const storedAnalysis = await findPhotoAnalysis(pool, photoKey, status.modelId);
  if (storedAnalysis) return storedAnalysis;
  const photo = await mediaStore.read(photoKey, 'master');
  if (!photo) return undefined;
  const analysis = await aiProvider.embedImage(photo, options);
  await upsertPhotoAnalysis(pool, photoKey, analysis);
  return analysis;
}
