import type { Colour, PieceSuggestion } from '@hemlore/contract';
import type { GarmentType, Material, Pattern } from './garmentTypes.ts';

/** The attributes that the vision model infers from one photo. */
export interface PhotoDescription {
  /** `null` when the photo shows no recognizable garment. */
  garmentType: GarmentType | null;
  /** The probability of `garmentType`, in [0, 1]. */
  typeConfidence: number;
  /** In [0, 1], on the scale of `GarmentTraits.formality`. */
  formality: number;
  /** In [0, 1], on the scale of `GarmentTraits.warmth`. */
  warmth: number;
  pattern: Pattern;
  material: Material | null;
  /** The main colour comes first. */
  colours: Colour[];
}

export interface PhotoAnalysis {
  /** The model name and revision. Embeddings are comparable only when their `modelId` values are equal. */
  modelId: string;
  /** A mean-centred unit vector. */
  embedding: Float32Array;
  description: PhotoDescription;
}

export type ModelStatus =
  { state: 'ready'; modelId: string } | { state: 'loading'; progress: number } | { state: 'unavailable' };

export interface InferenceOptions {
  /** Defaults to `interactive`, which runs before every queued `background` request. */
  priority?: 'interactive' | 'background';
  signal?: AbortSignal;
}

export interface PieceSuggestionRequest {
  /** The stored JPEG. */
  photo: Buffer;
  description: PhotoDescription;
  /** True when the caller has agreed to send photos to the operator's chat model. */
  hasAiConsent: boolean;
  signal: AbortSignal;
}

/** Inference methods reject with `ModelUnavailableError` while the model is not ready or its queue is full. */
export interface VisionProvider {
  getModelStatus(): ModelStatus;
  /** Calls `listener` after each transition to the `ready` state. Returns a function that unsubscribes it. */
  subscribeToModelReady(listener: () => void): () => void;
  embedImage(photo: Buffer, options?: InferenceOptions): Promise<PhotoAnalysis>;
  /** Returns one unit vector per text. Text vectors are comparable with each other, not with image embeddings. */
  embedTexts(texts: string[], options?: InferenceOptions): Promise<Float32Array[]>;
  suggestPieceDetails(request: PieceSuggestionRequest): Promise<PieceSuggestion>;
}

export class ModelUnavailableError extends Error {
  override name = 'ModelUnavailableError';
}
