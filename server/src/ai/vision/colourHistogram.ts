import { normalizeVector } from '../vectors.ts';
import { CHANNEL_COUNT, INPUT_SIZE } from './pixels.ts';

const LIGHTNESS_CENTRES = [0.2, 0.35, 0.5, 0.65, 0.8, 0.95];
const CHROMA_CENTRES = [0.005, 0.035, 0.11];
const HUE_COUNT = 12;
/** The lowest chroma is neutral and has no hue. */
const BINS_PER_LIGHTNESS = 1 + (CHROMA_CENTRES.length - 1) * HUE_COUNT;
const SAMPLE_STRIDE = 7;
/** The standard deviation of the Gaussian pixel weights, as a share of the image size. */
const CENTRE_SPREAD = 0.15;

type BinWeight = [binIndex: number, weight: number];

/** Converts an sRGB pixel to OKLCh. `hue` is in turns. */
function convertToOklch(pixel: Uint8Array) {
  const [red = 0, green = 0, blue = 0] = Array.from(pixel, (byte) =>
    byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
  );
  const long = Math.cbrt(0.41222147 * red + 0.53633254 * green + 0.05144599 * blue);
  const medium = Math.cbrt(0.2119035 * red + 0.68069955 * green + 0.10739696 * blue);
  const short = Math.cbrt(0.08830246 * red + 0.28171884 * green + 0.6299787 * blue);
  const greenRed = 1.9779985 * long - 2.42859221 * medium + 0.45059371 * short;
  const blueYellow = 0.02590404 * long + 0.78277177 * medium - 0.80867577 * short;
  return {
    lightness: 0.21045426 * long + 0.79361779 * medium - 0.00407205 * short,
    chroma: Math.hypot(greenRed, blueYellow),
    hue: (Math.atan2(blueYellow, greenRed) / (2 * Math.PI) + 1) % 1,
  };
}

/** Divides a weight of 1 linearly between the two bins around the fractional index `position`. */
function interpolateBins(position: number, binCount: number): BinWeight[] {
  const lowerIndex = Math.floor(position);
  return [
    [lowerIndex % binCount, 1 - (position - lowerIndex)],
    [(lowerIndex + 1) % binCount, position - lowerIndex],
  ];
}

function assignBins(value: number, centres: number[]): BinWeight[] {
  const lowerIndex = centres.findLastIndex((centre) => centre <= value);
  const [lower, upper] = [centres[lowerIndex], centres[lowerIndex + 1]];
  if (lower === undefined || upper === undefined) return [[Math.max(lowerIndex, 0), 1]];
  return interpolateBins(lowerIndex + (value - lower) / (upper - lower), centres.length);
}

/**
 * Returns the square roots of a lightness × chroma × hue histogram, as a unit vector. Pixels count more towards the
 * centre of the photo, where the garment usually is.
 */
export function computeColourHistogram(pixels: Uint8Array): Float32Array {
  const histogram = new Float32Array(LIGHTNESS_CENTRES.length * BINS_PER_LIGHTNESS);
  for (let row = SAMPLE_STRIDE >> 1; row < INPUT_SIZE; row += SAMPLE_STRIDE) {
    for (let column = SAMPLE_STRIDE >> 1; column < INPUT_SIZE; column += SAMPLE_STRIDE) {
      const offset = (row * INPUT_SIZE + column) * CHANNEL_COUNT;
      const { lightness, chroma, hue } = convertToOklch(pixels.subarray(offset, offset + CHANNEL_COUNT));
      const distance = Math.hypot(row / INPUT_SIZE - 0.5, column / INPUT_SIZE - 0.5) / CENTRE_SPREAD;
      const pixelWeight = Math.exp(-(distance ** 2) / 2);
      for (const [lightnessIndex, lightnessWeight] of assignBins(lightness, LIGHTNESS_CENTRES)) {
        for (const [chromaIndex, chromaWeight] of assignBins(chroma, CHROMA_CENTRES)) {
          for (const [hueIndex, hueWeight] of interpolateBins(hue * HUE_COUNT, HUE_COUNT)) {
            const tintIndex = chromaIndex === 0 ? 0 : 1 + (chromaIndex - 1) * HUE_COUNT + hueIndex;
            const index = lightnessIndex * BINS_PER_LIGHTNESS + tintIndex;
            histogram[index] = (histogram[index] ?? 0) + pixelWeight * lightnessWeight * chromaWeight * hueWeight;
          }
        }
      }
    }
  }
  return normalizeVector(histogram.map(Math.sqrt));
}
