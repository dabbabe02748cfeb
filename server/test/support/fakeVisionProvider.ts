import sharp from 'sharp';
import type { ModelStatus, PhotoDescription, VisionProvider } from '../../src/ai/visionProvider.ts';
import { ModelUnavailableError } from '../../src/ai/visionProvider.ts';
import { buildPieceSuggestion } from '../../src/ai/pieceSuggestion.ts';
import { normalizeVector } from '../../src/ai/vectors.ts';

export const FAKE_DESCRIPTION: PhotoDescription = {
  garmentType: 'blazer',
  typeConfidence: 0.8,
  formality: 0.8,
  warmth: 0.6,
  pattern: 'plain',
  material: null,
  colours: ['black'],
};

export type FakeVisionProvider = VisionProvider & { setModelStatus(status: ModelStatus): void };

/** Describes every photo as a black blazer. A photo's embedding is its mean colour relative to mid grey. */
export function createFakeVisionProvider(): FakeVisionProvider {
  const readyListeners = new Set<() => void>();
  let status: ModelStatus = { state: 'ready', modelId: 'fake' };
  return {
    getModelStatus: () => status,
    setModelStatus(nextStatus) {
      status = nextStatus;
      if (status.state === 'ready') readyListeners.forEach((listener) => listener());
    },
    subscribeToModelReady(listener) {
      readyListeners.add(listener);
      return () => readyListeners.delete(listener);
    },
    async embedImage(photo) {
      const meanColour = await sharp(photo).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
      if (status.state !== 'ready') throw new ModelUnavailableError(`the fake model is ${status.state}`);
      const embedding = normalizeVector(Array.from(meanColour, (byte) => byte - 127.5));
      return { modelId: status.modelId, embedding, description: FAKE_DESCRIPTION };
    },
    embedTexts: () => Promise.reject(new ModelUnavailableError('the fake model has no text encoder')),
    suggestPieceDetails: async ({ description }) => buildPieceSuggestion(description),
  };
}
