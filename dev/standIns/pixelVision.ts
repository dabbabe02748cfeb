import type { PhotoAnalysis, VisionProvider } from '../../server/src/ai/aiProvider.ts';
import { GARMENT_TRAITS } from '../../server/src/ai/garmentTypes.ts';
import { normalizeVector } from '../../server/src/ai/vectors.ts';
import { computeColourHistogram } from '../../server/src/ai/vision/colourHistogram.ts';
import { decodePixels } from '../../server/src/ai/vision/pixels.ts';
import { MATT_COLOURS } from '../../server/src/ai/vision/prompts.ts';
import { GARMENT_KINDS } from '../illustrations/index.ts';
import { createIllustrationMatcher, extractSilhouette, TYPE_BY_KIND } from './illustrationMatcher.ts';

const MODEL_ID = 'pixel-stand-in';
const COLOUR_WEIGHT = 0.5;

function createMatchers() {
  return Promise.all([
    createIllustrationMatcher(
      GARMENT_KINDS.map((kind) => ({ kind, colour: 'navy' })),
      extractSilhouette,
    ),
    createIllustrationMatcher(
      MATT_COLOURS.map((colour) => ({ kind: 'tShirt', colour })),
      async (photo) => computeColourHistogram(await decodePixels(photo)),
    ),
  ]);
}

/** Needs no model: it takes the type and the colour from the demo illustrations with the most similar pixels. */
export function createPixelVisionProvider(): Pick<VisionProvider, 'getModelStatus' | 'embedImage'> {
  let matchers: ReturnType<typeof createMatchers> | undefined;

  async function embedImage(photo: Buffer): Promise<PhotoAnalysis> {
    const [matchShape, matchColour] = await (matchers ??= createMatchers());
    const { kind, vector: shapeVector } = await matchShape(photo);
    const { colour, vector: colourVector } = await matchColour(photo);
    const garmentType = TYPE_BY_KIND[kind];
    const { formality, warmth } = GARMENT_TRAITS[garmentType];
    return {
      modelId: MODEL_ID,
      embedding: normalizeVector([...shapeVector, ...colourVector.map((value) => value * COLOUR_WEIGHT)]),
      description: {
        garmentType,
        typeConfidence: 0.5,
        formality,
        warmth,
        pattern: 'plain',
        material: null,
        colours: [colour],
      },
    };
  }

  return { getModelStatus: () => ({ state: 'ready', modelId: MODEL_ID }), embedImage };
}
