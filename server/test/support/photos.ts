import sharp, { type Region } from 'sharp';

/** Generates a JPEG of one colour. */
export function generatePhoto({ width = 60, height = 80, colour = '#cb294a' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** The sRGB colours of `drawQuadrants` in reading order. */
export const QUADRANT_COLOURS = [
  [203, 41, 74],
  [30, 160, 90],
  [40, 70, 200],
  [240, 210, 60],
];

/** Draws an image whose orientation and colour conversion can both be read from its pixels. */
export function drawQuadrants(width = 120, height = 160) {
  const rectangles = QUADRANT_COLOURS.map(
    (colour, index) => `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="rgb(${colour.join()})"/>`,
  );
  const attributes = `width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${rectangles.join('')}</svg>`));
}

export async function readMeanColour(image: Buffer, region: Region): Promise<number[]> {
  const { channels } = await sharp(await sharp(image).extract(region).png().toBuffer()).stats();
  return channels.map((channel) => channel.mean);
}

/** Returns the colour at the centre of each quadrant, in reading order. */
export async function readQuadrantColours(image: Buffer): Promise<number[][]> {
  const { width, height } = await sharp(image).metadata();
  const regions = [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => ({ left: Math.round(x * width), top: Math.round(y * height), width: 4, height: 4 })),
  );
  return Promise.all(regions.map((region) => readMeanColour(image, region)));
}
