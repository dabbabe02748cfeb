import type { Colour } from '@hemlore/contract';
import { computeDotProduct } from '../vectors.ts';
import { MATT_COLOURS } from './prompts.ts';
import { convertLogits, getProbability, type Prediction } from './zeroShot.ts';

/** The coefficients of a multinomial logistic regression. Arrays are in the order of `MATT_COLOURS`. */
export interface ColourCoefficients {
  zeroShotWeight: number;
  histogramWeights: ArrayLike<number>[];
}

export interface ColourFeatures {
  histogram: Float32Array;
  zeroShotLogits: number[];
}

export function extractColourLogits(zeroShotPredictions: Prediction<Colour>[]): number[] {
  return MATT_COLOURS.map((colour) => Math.log(getProbability(zeroShotPredictions, colour)));
}

/** Combines the model, which separates garment from background, with the pixels, which separate similar shades. */
export function classifyColour(features: ColourFeatures, coefficients: ColourCoefficients): Prediction<Colour>[] {
  const logits = coefficients.histogramWeights.map(
    (weights, index) =>
      computeDotProduct(features.histogram, Float32Array.from(weights)) +
      coefficients.zeroShotWeight * (features.zeroShotLogits[index] ?? 0),
  );
  return convertLogits(MATT_COLOURS, logits);
}
