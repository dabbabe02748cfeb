import type { PhotoAnalysis, VisionProvider } from '../../server/src/ai/aiProvider.ts';
import { GARMENT_TRAITS } from '../../server/src/ai/garmentTypes.ts';
import { normalizeVector } from '../../server/src/ai/vectors.ts';
import coefficients from '../../server/src/ai/vision/coefficients.json' with { type: 'json' };
import { classifyColour } from '../../server/src/ai/vision/colourClassifier.ts';
import { computeColourHistogram } from '../../server/src/ai/vision/colourHistogram.ts';
import { decodePixels } from '../../server/src/ai/vision/pixels.ts';
import { selectLabel } from '../../server/src/ai/vision/zeroShot.ts';
import { createSilhouetteClassifier } from './silhouettes.ts';

const MODEL_ID = 'pixel-stand-in';
const COLOUR_WEIGHT = 0.55;

/** Needs no model: it takes the type from the most similar illustration's outline, and the colour from the pixels. */
export function createPixelVisionProvider(): Pick<VisionProvider, 'getModelStatus' | 'embedImage'> {
  let silhouetteClassifier: ReturnType<typeof createSilhouetteClassifier> | undefined;

  async function embedImage(photo: Buffer): Promise<PhotoAnalysis> {
    const classifySilhouette = await (silhouetteClassifier ??= createSilhouetteClassifier());
    const { garmentType, shapeVector } = await classifySilhouette(photo);
    const histogram = computeColourHistogram(await decodePixels(photo));
    const colour = selectLabel(classifyColour({ histogram, zeroShotLogits: [] }, coefficients.colour));
    const { formality, warmth } = GARMENT_TRAITS[garmentType];
    const colours = colour ? [colour] : [];
    return {
      modelId: MODEL_ID,
      embedding: normalizeVector([...shapeVector, ...histogram.map((value) => value * COLOUR_WEIGHT)]),
      description: { garmentType, typeConfidence: 0.5, formality, warmth, pattern: 'plain', material: null, colours },
    };
  }

  return {
    getModelStatus: () => ({ state: 'ready', modelId: MODEL_ID }),
    embedImage,
  };
}
