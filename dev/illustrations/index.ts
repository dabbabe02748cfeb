import type { Colour } from '@hemlore/contract';
import sharp from 'sharp';
import { ACCESSORY_DRAWINGS } from './accessories.ts';
import { BOTTOM_DRAWINGS } from './bottoms.ts';
import { DRESS_DRAWINGS } from './dresses.ts';
import { defineMaterials, FABRIC_PALETTES, type GarmentPattern } from './materials.ts';
import { OUTERWEAR_DRAWINGS } from './outerwear.ts';
import { SHOE_DRAWINGS } from './shoes.ts';
import { TOP_DRAWINGS } from './tops.ts';

const GARMENT_DRAWINGS = {
  ...TOP_DRAWINGS,
  ...BOTTOM_DRAWINGS,
  ...DRESS_DRAWINGS,
  ...OUTERWEAR_DRAWINGS,
  ...SHOE_DRAWINGS,
  ...ACCESSORY_DRAWINGS,
};

export type { GarmentPattern };
export type GarmentKind = keyof typeof GARMENT_DRAWINGS;
export const GARMENT_KINDS = Object.keys(GARMENT_DRAWINGS) as GarmentKind[];

export interface GarmentIllustration {
  kind: GarmentKind;
  colour: Colour;
  /** The colour of the pattern and of contrast trims. */
  secondaryColour?: Colour;
  pattern?: GarmentPattern;
}

/** Renders a 750 × 1000 JPEG of a garment on a studio backdrop. */
export function renderGarmentPhoto({
  kind,
  colour,
  secondaryColour,
  pattern = 'plain',
}: GarmentIllustration): Promise<Buffer> {
  const palette = FABRIC_PALETTES[colour];
  const contrastColour = secondaryColour ? FABRIC_PALETTES[secondaryColour].base : palette.shade;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" viewBox="-300 0 600 800" stroke-linecap="round">
    ${defineMaterials(palette, contrastColour, pattern)}
    <rect x="-300" width="600" height="800" fill="${palette.backdrop}"/>
    <rect x="-300" width="600" height="800" fill="url(#light)"/>
    ${GARMENT_DRAWINGS[kind].join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
