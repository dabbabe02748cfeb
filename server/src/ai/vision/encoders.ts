import {
  AutoTokenizer,
  env,
  SiglipTextModel,
  SiglipVisionModel,
  Tensor,
  type PretrainedModelOptions,
} from '@huggingface/transformers';
import { normalizeVector } from '../vectors.ts';
import { createDownloadCache } from './downloadCache.ts';
import { CHANNEL_COUNT, INPUT_SIZE } from './pixels.ts';
import type { VisionSettings } from './settings.ts';

/** Both methods return unit vectors in the model's joint image-text space. */
export interface Encoders {
  encodeImage(pixels: Uint8Array): Promise<Float32Array>;
  encodeText(text: string): Promise<Float32Array>;
}

/** SigLIP pools the last position, so every text is padded to the length that it was trained on. */
const TOKEN_COUNT = 64;

/** Converts interleaved RGB bytes to planar values in [-1, 1]. */
function createPixelTensor(pixels: Uint8Array): Tensor {
  const planeSize = INPUT_SIZE * INPUT_SIZE;
  const values = new Float32Array(pixels.length);
  pixels.forEach((byte, index) => {
    values[(index % CHANNEL_COUNT) * planeSize + Math.floor(index / CHANNEL_COUNT)] = byte / 127.5 - 1;
  });
  return new Tensor('float32', values, [1, CHANNEL_COUNT, INPUT_SIZE, INPUT_SIZE]);
}

function readPooledVector(output: { pooler_output: { data: Float32Array } }): Float32Array {
  return normalizeVector(output.pooler_output.data);
}

/** `onProgress` receives the loaded share of the model files, in [0, 1]. */
export async function loadEncoders(
  settings: VisionSettings,
  onProgress?: (progress: number) => void,
): Promise<Encoders> {
  let loadedEncoderCount = 0;
  const reportProgress = (fileProgress: number) => onProgress?.((loadedEncoderCount + fileProgress) / 2);
  env.useCustomCache = true;
  env.customCache = createDownloadCache(settings.modelCacheDirectory, reportProgress);
  env.allowRemoteModels = settings.visionModelDirectory === undefined;
  const source = settings.visionModelDirectory ?? settings.visionModel;
  const options: PretrainedModelOptions = {
    revision: settings.visionModelRevision,
    dtype: 'fp32',
    session_options: {
      intraOpNumThreads: settings.visionThreadCount,
      // Spinning threads would take CPU time from the API process between operators.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    },
  };

  const tokenizer = await AutoTokenizer.from_pretrained(source, { revision: settings.visionModelRevision });
  // Loading briefly doubles an encoder's memory, so they load sequentially, the larger one first.
  const textModel = await SiglipTextModel.from_pretrained(source, options);
  loadedEncoderCount += 1;
  reportProgress(0);
  const imageModel = await SiglipVisionModel.from_pretrained(source, options);
  const tokenizerOptions = { padding: 'max_length', truncation: true, max_length: TOKEN_COUNT } as const;

  return {
    encodeImage: async (pixels) => readPooledVector(await imageModel({ pixel_values: createPixelTensor(pixels) })),
    encodeText: async (text) => readPooledVector(await textModel(tokenizer([text.toLowerCase()], tokenizerOptions))),
  };
}
