import type { Colour } from '@hemlore/contract';
import type { PhotoAnalysis } from '../visionProvider.ts';
import { GARMENT_TRAITS, type GarmentType, type Material, type Pattern } from '../garmentTypes.ts';
import { combineVectors } from '../vectors.ts';
import coefficients from './coefficients.json' with { type: 'json' };
import { classifyColour, extractColourLogits } from './colourClassifier.ts';
import { computeColourHistogram } from './colourHistogram.ts';
import * as prompts from './prompts.ts';
import {
  createZeroShotClassifier,
  getProbability,
  groupPredictions,
  selectLabel,
  type Prediction,
  type TextEncoder,
} from './zeroShot.ts';

/** Part of the model id. Increment it when prompts or coefficients change, so that stored photos are analysed again. */
export const ANALYSER_VERSION = 1;

const MIN_PATTERN_PROBABILITY = 0.7;
const MIN_UNNAMED_PATTERN_PROBABILITY = 0.95;
const MIN_MATERIAL_PROBABILITY = 0.8;
const MIN_METALLIC_PROBABILITY = 0.6;
const MIN_PALETTE_PROBABILITY = 0.6;
/** The largest amount by which a photo's appearance moves formality or warmth from the value for its type. */
const MAX_TRAIT_ADJUSTMENT = 0.1;
/** The weights of appearance, type and colour in the embedding. Appearance alone also matches floors and hangers. */
const EMBEDDING_WEIGHTS = [1, 0.9, 0.45];
/** Spreads the type probabilities, so that related types have similar embeddings. */
const EMBEDDING_TEMPERATURE = 2;

/** Types that leave the centre of a photo to the background, which makes the colour histogram misleading. */
const THIN_TYPES = new Set<GarmentType | null>([
  'belt',
  'tie',
  'sunglasses',
  'watch',
  'necklace',
  'earrings',
  'bracelet',
  'ring',
]);

const TWO_COLOUR_PATTERNS = new Set<Pattern>(['striped', 'checked', 'polka dot']);

type TypePredictions = Prediction<GarmentType | null>[];

/** Selects the category first, because similar types divide its probability between them. */
function selectGarmentType(predictions: TypePredictions): GarmentType | null {
  const getCategory = (type: GarmentType | null) => type && GARMENT_TRAITS[type].category;
  const category = selectLabel(groupPredictions(predictions, getCategory));
  return selectLabel(predictions.filter(({ label }) => getCategory(label) === category));
}

function selectPattern(predictions: Prediction<Pattern>[]): Pattern {
  const isPatterned = 1 - getProbability(predictions, 'plain') >= MIN_UNNAMED_PATTERN_PROBABILITY;
  return selectLabel(predictions, MIN_PATTERN_PROBABILITY) ?? (isPatterned ? 'patterned' : 'plain');
}

function estimateTrait(trait: 'formality' | 'warmth', types: TypePredictions, appearance: Prediction<boolean>[]) {
  const expectedValue = types.reduce(
    (sum, { label, probability }) => sum + probability * (label ? GARMENT_TRAITS[label][trait] : 0.5),
    0,
  );
  const adjustment = MAX_TRAIT_ADJUSTMENT * (2 * getProbability(appearance, true) - 1);
  return Math.min(Math.max(expectedValue + adjustment, 0), 1);
}

/** Encodes every prompt, and returns a function that analyses a photo from its image vector and pixels. */
export async function createPhotoAnalyser(encodeText: TextEncoder) {
  const classifiers = {
    type: await createZeroShotClassifier<GarmentType | null>(prompts.TYPE_PROMPTS, encodeText),
    colour: await createZeroShotClassifier(prompts.COLOUR_PROMPTS, encodeText),
    palette: await createZeroShotClassifier<readonly Colour[]>(prompts.PALETTE_PROMPTS, encodeText),
    pattern: await createZeroShotClassifier(prompts.PATTERN_PROMPTS, encodeText),
    material: await createZeroShotClassifier<Material | null>(prompts.MATERIAL_PROMPTS, encodeText),
    formality: await createZeroShotClassifier<boolean>(prompts.FORMALITY_PROMPTS, encodeText),
    warmth: await createZeroShotClassifier<boolean>(prompts.WARMTH_PROMPTS, encodeText),
  };

  function predictMainColour(imageVector: Float32Array, pixels: Uint8Array, garmentType: GarmentType | null) {
    const predictions = classifiers.colour.classifyImage(imageVector);
    const confidentColour = selectLabel(predictions, MIN_METALLIC_PROBABILITY);
    const isMetallic = confidentColour !== null && prompts.METALLIC_COLOURS.includes(confidentColour);
    if (isMetallic || THIN_TYPES.has(garmentType)) return predictions;
    const features = { histogram: computeColourHistogram(pixels), zeroShotLogits: extractColourLogits(predictions) };
    return classifyColour(features, coefficients.colour);
  }

  function selectColours(imageVector: Float32Array, mainColour: Colour | null, pattern: Pattern): Colour[] {
    if (!mainColour) return [];
    const palettes = classifiers.palette.classifyImage(imageVector).filter(({ label }) => label.includes(mainColour));
    const palette = TWO_COLOUR_PATTERNS.has(pattern)
      ? selectLabel(palettes.filter(({ label }) => label.length > 1))
      : selectLabel(palettes, MIN_PALETTE_PROBABILITY);
    return [...new Set([mainColour, ...(palette ?? [])])];
  }

  return function analysePhoto(imageVector: Float32Array, pixels: Uint8Array): Omit<PhotoAnalysis, 'modelId'> {
    const types = classifiers.type.classifyImage(imageVector);
    const garmentType = selectGarmentType(types);
    const mainColours = predictMainColour(imageVector, pixels, garmentType);
    const pattern = selectPattern(classifiers.pattern.classifyImage(imageVector));
    const components = [
      combineVectors([imageVector, coefficients.meanImageVector], [1, -1]),
      classifiers.type.embedPredictions(classifiers.type.classifyImage(imageVector, EMBEDDING_TEMPERATURE)),
      classifiers.colour.embedPredictions(mainColours),
    ];
    return {
      embedding: combineVectors(components, EMBEDDING_WEIGHTS),
      description: {
        garmentType,
        typeConfidence: getProbability(types, garmentType),
        formality: estimateTrait('formality', types, classifiers.formality.classifyImage(imageVector)),
        warmth: estimateTrait('warmth', types, classifiers.warmth.classifyImage(imageVector)),
        pattern,
        material: selectLabel(classifiers.material.classifyImage(imageVector), MIN_MATERIAL_PROBABILITY),
        colours: selectColours(imageVector, selectLabel(mainColours), pattern),
      },
    };
  };
}
