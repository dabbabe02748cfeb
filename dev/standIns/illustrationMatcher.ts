import sharp from 'sharp';
import type { GarmentType } from '../../server/src/ai/garmentTypes.ts';
import { combineVectors, computeDotProduct, normalizeVector } from '../../server/src/ai/vectors.ts';
import { getIllustrationPhoto } from '../demoData/illustrationCache.ts';
import type { GarmentIllustration, GarmentKind } from '../illustrations/index.ts';

const GRID_SIZE = 24;
/** A cell counts as garment from this RGB distance to the background, and fully at twice the distance. */
const MIN_FOREGROUND_DISTANCE = 14;

export const TYPE_BY_KIND: Record<GarmentKind, GarmentType> = {
  tShirt: 't-shirt',
  shirt: 'shirt',
  jumper: 'jumper',
  rollNeck: 'roll-neck',
  hoodie: 'hoodie',
  camisole: 'vest top',
  jeans: 'jeans',
  trousers: 'tailored trousers',
  shorts: 'shorts',
  pleatedSkirt: 'pleated skirt',
  pencilSkirt: 'pencil skirt',
  slipDress: 'cocktail dress',
  teaDress: 'dress',
  blazer: 'blazer',
  trenchCoat: 'trench coat',
  bikerJacket: 'leather jacket',
  pufferJacket: 'puffer jacket',
  denimJacket: 'denim jacket',
  trainers: 'trainers',
  boots: 'boots',
  heels: 'heels',
  loafers: 'loafers',
  tote: 'tote bag',
  handbag: 'handbag',
  scarf: 'scarf',
  beanie: 'beanie',
  sunHat: 'sun hat',
};

/** Returns a unit vector of grid cells that differ from the background, which is sampled at both ends of each row. */
export async function extractSilhouette(photo: Buffer): Promise<Float32Array> {
  const pixels = await sharp(photo).resize(GRID_SIZE, GRID_SIZE, { fit: 'fill' }).raw().toBuffer();
  const measureDistance = (leftIndex: number, rightIndex: number) =>
    Math.hypot(
      ...[0, 1, 2].map(
        (channel) => pixels.readUInt8(leftIndex * 3 + channel) - pixels.readUInt8(rightIndex * 3 + channel),
      ),
    );
  return normalizeVector(
    Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
      const rowStart = index - (index % GRID_SIZE);
      const distance = Math.min(measureDistance(index, rowStart), measureDistance(index, rowStart + GRID_SIZE - 1));
      return Math.min(Math.max(distance / MIN_FOREGROUND_DISTANCE - 1, 0), 1);
    }),
  );
}

/** Returns a function that finds the illustration nearest to a photo, with the photo's mean-centred features. */
export async function createIllustrationMatcher(
  illustrations: GarmentIllustration[],
  extractFeatures: (photo: Buffer) => Promise<Float32Array>,
) {
  const references = await Promise.all(
    illustrations.map(async (illustration) => extractFeatures(await getIllustrationPhoto(illustration))),
  );
  const meanFeatures = combineVectors(references);

  return async function matchIllustration(photo: Buffer) {
    const features = await extractFeatures(photo);
    const similarities = references.map((reference) => computeDotProduct(features, reference));
    const similarity = Math.max(...similarities);
    const illustration = illustrations[similarities.indexOf(similarity)];
    if (!illustration) throw new Error('illustrations is empty');
    return {
      ...illustration,
      similarity,
      vector: combineVectors([features, meanFeatures], [1, -computeDotProduct(features, meanFeatures)]),
    };
  };
}
