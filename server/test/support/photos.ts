import sharp from 'sharp';

/** Generates a JPEG of one colour. */
export function generatePhoto({ width = 60, height = 80, colour = '#cb294a' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}
