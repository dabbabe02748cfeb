/** Writes the app's icons, splash image and sign-in art to mobile/assets. Run with `npm run assets`. */
import path from 'node:path';
import sharp from 'sharp';
import { type GarmentIllustration, renderGarmentPhoto } from './index.ts';

const ASSET_DIRECTORY = path.resolve('mobile/assets');
const TILE_COLOUR = '#7A22CE';

const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.86, tileFill: TILE_COLOUR, cornerRadius: '0' },
  // Android masks an adaptive icon to its central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.6, tileFill: 'none', cornerRadius: '0' },
  { fileName: 'splash-icon.png', size: 512, markScale: 0.9, tileFill: TILE_COLOUR, cornerRadius: '28%' },
  { fileName: 'mark.png', size: 160, markScale: 0.9, tileFill: TILE_COLOUR, cornerRadius: '28%' },
  { fileName: 'favicon.png', size: 64, markScale: 1, tileFill: TILE_COLOUR, cornerRadius: '28%' },
];

const SIGN_IN_ILLUSTRATIONS: Record<string, GarmentIllustration> = {
  jacket: { kind: 'bikerJacket', colour: 'brown' },
  dress: { kind: 'teaDress', colour: 'navy', secondaryColour: 'white', pattern: 'floral' },
  skirt: { kind: 'pleatedSkirt', colour: 'gold' },
};

async function exportAssets(): Promise<void> {
  for (const { fileName, size, markScale, tileFill, cornerRadius } of ICONS) {
    const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"><rect width="100%" height="100%" rx="${cornerRadius}" fill="${tileFill}"/></svg>`;
    const mark = await sharp(path.join(ASSET_DIRECTORY, 'mark.svg'))
      .resize(Math.round(size * markScale))
      .toBuffer();
    await sharp(Buffer.from(tile))
      .composite([{ input: mark }])
      .toFile(path.join(ASSET_DIRECTORY, fileName));
  }
  for (const [name, illustration] of Object.entries(SIGN_IN_ILLUSTRATIONS)) {
    await sharp(await renderGarmentPhoto(illustration))
      .resize(480)
      .toFile(path.join(ASSET_DIRECTORY, 'garments', `${name}.jpg`));
  }
}

void exportAssets();
