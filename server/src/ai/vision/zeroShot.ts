import { combineVectors, computeDotProduct, computeSoftmax } from '../vectors.ts';

/** SigLIP's learned multiplier from cosine similarity to logits. */
const LOGIT_SCALE = 117.33;

/** The embeddings of `phrases` are averaged. Several prompts may share a label; their probabilities add up. */
export interface Prompt<Label> {
  label: Label;
  phrases: readonly string[];
}

export interface Prediction<Label> {
  label: Label;
  probability: number;
}

export type TextEncoder = (text: string) => Promise<Float32Array>;

export interface ZeroShotClassifier<Label> {
  /** Returns every label, most probable first. */
  classifyImage(imageVector: Float32Array, temperature?: number): Prediction<Label>[];
  /** Returns the probability-weighted direction of the labels' prompts, relative to the mean prompt. */
  embedPredictions(predictions: Prediction<Label>[]): Float32Array;
}

/** Adds up the probabilities of predictions that share a key, and sorts the result by descending probability. */
export function groupPredictions<Label, Key>(
  predictions: Prediction<Label>[],
  getKey: (label: Label) => Key,
): Prediction<Key>[] {
  const probabilityByKey = new Map<Key, number>();
  for (const { label, probability } of predictions) {
    const key = getKey(label);
    probabilityByKey.set(key, (probabilityByKey.get(key) ?? 0) + probability);
  }
  return Array.from(probabilityByKey, ([label, probability]) => ({ label, probability })).sort(
    (left, right) => right.probability - left.probability,
  );
}

export function convertLogits<Label>(labels: readonly Label[], logits: number[]): Prediction<Label>[] {
  const probabilities = computeSoftmax(logits);
  const predictions = labels.map((label, index) => ({ label, probability: probabilities[index] ?? 0 }));
  return groupPredictions(predictions, (label) => label);
}

export function getProbability<Label>(predictions: Prediction<Label>[], label: Label): number {
  return predictions.find((prediction) => prediction.label === label)?.probability ?? 0;
}

/** Returns the first label, or `null` when its probability is below `minProbability`. */
export function selectLabel<Label>([prediction]: Prediction<Label>[], minProbability = 0): Label | null {
  return prediction && prediction.probability >= minProbability ? prediction.label : null;
}

function buildCaption(phrase: string): string {
  if (/[^s]s$/.test(phrase)) return `a photo of ${phrase}`;
  return `a photo of ${/^[aeiou]/.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

export async function createZeroShotClassifier<Label>(
  prompts: Prompt<Label>[],
  encodeText: TextEncoder,
): Promise<ZeroShotClassifier<Label>> {
  const labels = prompts.map(({ label }) => label);
  const vectors: Float32Array[] = [];
  for (const { phrases } of prompts) {
    vectors.push(combineVectors(await Promise.all(phrases.map((phrase) => encodeText(buildCaption(phrase))))));
  }
  return {
    classifyImage(imageVector, temperature = 1) {
      const logits = vectors.map((vector) => (computeDotProduct(imageVector, vector) * LOGIT_SCALE) / temperature);
      return convertLogits(labels, logits);
    },
    embedPredictions(predictions) {
      const countPrompts = (label: Label) => labels.filter((otherLabel) => otherLabel === label).length;
      const getWeight = (label: Label) => getProbability(predictions, label) / countPrompts(label) - 1 / labels.length;
      return combineVectors(vectors, labels.map(getWeight));
    },
  };
}
