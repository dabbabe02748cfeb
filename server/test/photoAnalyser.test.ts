import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { combineVectors, computeDotProduct, normalizeVector } from '../src/ai/vectors.ts';
import { createPhotoAnalyser } from '../src/ai/vision/photoAnalyser.ts';
import { decodePixels } from '../src/ai/vision/pixels.ts';
import { generatePhoto } from './support/photos.ts';

/** Distinct texts get almost orthogonal vectors. */
const hashText = (text: string) =>
  normalizeVector(
    Array.from(createHash('shake256', { outputLength: 768 }).update(text).digest(), (byte) => byte - 127.5),
  );

const analysePhoto = await createPhotoAnalyser(async (text) => hashText(text));

/** Analyses a photo of one colour whose image vector agrees with `captions` about as strongly as a real one does. */
async function analyseCaptions(captions: string[], colour = '#808080') {
  const imageVector = combineVectors(captions.map((caption) => hashText(`a photo of ${caption}`)));
  const pixels = await decodePixels(await generatePhoto({ colour }));
  return analysePhoto(
    imageVector.map((value) => value * 0.07 * Math.sqrt(captions.length)),
    pixels,
  );
}

test.each(
  Object.entries({
    black: '#161616',
    white: '#f0f0f2',
    grey: '#808080',
    red: '#b81f2b',
    navy: '#1e2644',
    blue: '#3a76c8',
    green: '#3c8a55',
  }),
)('the pixels decide the colour %s when the model has no preference', async (expectedColour, hexColour) => {
  expect((await analyseCaptions(['a handbag'], hexColour)).description).toMatchObject({
    garmentType: 'handbag',
    colours: [expectedColour],
    material: null,
  });
});

test('describes the pattern, material and second colour', async () => {
  const captions = ['a knit sweater', 'a striped garment', 'a knit garment', 'a white and navy garment'];
  expect((await analyseCaptions(captions, '#1e2644')).description).toMatchObject({
    garmentType: 'jumper',
    pattern: 'striped',
    material: 'knit',
    colours: ['navy', 'white'],
  });
});

test('ignores the background pixels of jewellery', async () => {
  const { description } = await analyseCaptions(['a necklace', 'a green garment'], '#b81f2b');
  expect(description.colours).toEqual(['green']);
});

test('a photo without a garment has no type', async () => {
  expect((await analyseCaptions(['a pet'])).description.garmentType).toBeNull();
});

test('embeddings rank the same type and colour first, then the same type, then the same colour', async () => {
  const { embedding } = await analyseCaptions(['sneakers'], '#b81f2b');
  const others = [
    await analyseCaptions(['trainers'], '#b81f2b'),
    await analyseCaptions(['trainers'], '#3a76c8'),
    await analyseCaptions(['a parka'], '#b81f2b'),
  ];
  const cosines = others.map((other) => computeDotProduct(embedding, other.embedding));
  expect(cosines).toEqual([...new Set(cosines)].sort((left, right) => right - left));
});
