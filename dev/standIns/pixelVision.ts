import type { Colour, PieceSuggestion } from '@hemlore/contract';
import type { PhotoAnalysis, PieceSuggestionRequest, VisionProvider } from '../../server/src/ai/visionProvider.ts';
import { GARMENT_TRAITS } from '../../server/src/ai/garmentTypes.ts';
import { buildPieceSuggestion } from '../../server/src/ai/pieceSuggestion.ts';
import { normalizeVector } from '../../server/src/ai/vectors.ts';
import { computeColourHistogram } from '../../server/src/ai/vision/colourHistogram.ts';
import { decodePixels } from '../../server/src/ai/vision/pixels.ts';
import { MATT_COLOURS } from '../../server/src/ai/vision/prompts.ts';
import { GARMENT_KINDS } from '../illustrations/index.ts';
import { createIllustrationMatcher, extractSilhouette, TYPE_BY_KIND } from './illustrationMatcher.ts';

const MODEL_ID = 'pixel-stand-in';
const COLOUR_WEIGHT = 0.5;
/** Photos with a textured background score below this, and their nearest illustration is arbitrary. */
const MIN_SHAPE_SIMILARITY = 0.93;
const NEUTRAL_COLOURS: Colour[] = ['black', 'white', 'grey', 'beige', 'brown', 'navy'];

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

/** For an unrecognized shape, suggests only what follows from the colour. */
async function suggestPieceDetails({ description }: PieceSuggestionRequest): Promise<PieceSuggestion> {
  const [colour] = description.colours;
  if (description.typeConfidence > 0 || !colour) return buildPieceSuggestion(description);
  return {
    name: `${colour.charAt(0).toUpperCase()}${colour.slice(1)} piece`,
    category: 'other',
    colours: [colour],
    tags: [NEUTRAL_COLOURS.includes(colour) ? 'neutral' : 'colourful'],
    season: [],
    brand: null,
  };
}

/** Needs no model: it takes the type and the colour from the demo illustrations with the most similar pixels. */
export function createPixelVisionProvider(): Pick<
  VisionProvider,
  'getModelStatus' | 'embedImage' | 'suggestPieceDetails'
> {
  let matchers: ReturnType<typeof createMatchers> | undefined;

  async function embedImage(photo: Buffer): Promise<PhotoAnalysis> {
    const [matchShape, matchColour] = await (matchers ??= createMatchers());
    const { kind, similarity, vector: shapeVector } = await matchShape(photo);
    const { colour, vector: colourVector } = await matchColour(photo);
    const garmentType = TYPE_BY_KIND[kind];
    const { formality, warmth } = GARMENT_TRAITS[garmentType];
    return {
      modelId: MODEL_ID,
      embedding: normalizeVector([...shapeVector, ...colourVector.map((value) => value * COLOUR_WEIGHT)]),
      description: {
        garmentType,
        typeConfidence: similarity >= MIN_SHAPE_SIMILARITY ? 0.5 : 0,
        formality,
        warmth,
        pattern: 'plain',
        material: null,
        colours: [colour],
      },
    };
  }

  return { getModelStatus: () => ({ state: 'ready', modelId: MODEL_ID }), embedImage, suggestPieceDetails };
}
