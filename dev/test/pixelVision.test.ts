import { expect, test } from 'vitest';
import { createPixelVisionProvider } from '../standIns/pixelVision.ts';

test.each([
  [0.5, { name: 'Grey trench coat', category: 'outerwear' }],
  [0, { name: 'Grey piece', category: 'other', colours: ['grey'], tags: ['neutral'], season: [] }],
])('the stand-in names a garment type only for a recognized shape: confidence %d', async (typeConfidence, expected) => {
  const suggestion = await createPixelVisionProvider().suggestPieceDetails({
    photo: Buffer.alloc(0),
    description: {
      garmentType: 'trench coat',
      typeConfidence,
      formality: 0.6,
      warmth: 0.6,
      pattern: 'plain',
      material: null,
      colours: ['grey'],
    },
    hasAiConsent: false,
    signal: new AbortController().signal,
  });
  expect(suggestion).toMatchObject(expected);
});
