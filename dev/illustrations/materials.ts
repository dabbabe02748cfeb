import type { Colour } from '@hemlore/contract';
import { repeatLayer } from './shapes.ts';

interface FabricPalette {
  base: string;
  shade: string;
  thread: string;
  backdrop: string;
}

export const FABRIC_PALETTES: Record<Colour, FabricPalette> = {
  black: { base: '#26262b', shade: '#0c0c0f', thread: '#62626b', backdrop: '#ebe5dc' },
  white: { base: '#fbfaf6', shade: '#bdb9b0', thread: '#c4bfb4', backdrop: '#d5dae0' },
  grey: { base: '#8e9097', shade: '#53555c', thread: '#c5c7cc', backdrop: '#f0ebe4' },
  beige: { base: '#d9c3a0', shade: '#9a825d', thread: '#9a825d', backdrop: '#e9ecea' },
  brown: { base: '#8a5632', shade: '#4b2b16', thread: '#cfa273', backdrop: '#f0e9df' },
  red: { base: '#b92a35', shade: '#6c131c', thread: '#e2787e', backdrop: '#f3e9e5' },
  pink: { base: '#eba5b8', shade: '#b4667d', thread: '#b4667d', backdrop: '#f1eeea' },
  orange: { base: '#dd7631', shade: '#934414', thread: '#f6bd8d', backdrop: '#f2ede5' },
  yellow: { base: '#f0cb4a', shade: '#ac881b', thread: '#ac881b', backdrop: '#e9ebee' },
  green: { base: '#3f7355', shade: '#1e402d', thread: '#8cb59b', backdrop: '#eeece2' },
  blue: { base: '#5482b8', shade: '#2b4c76', thread: '#e0b877', backdrop: '#f0ece6' },
  navy: { base: '#25335a', shade: '#10182f', thread: '#8a8fa6', backdrop: '#e8e9ec' },
  purple: { base: '#74479c', shade: '#41235d', thread: '#b494d1', backdrop: '#eeeaef' },
  gold: { base: '#c79c35', shade: '#7f5f15', thread: '#f0d68b', backdrop: '#efebe6' },
  silver: { base: '#c3c7ce', shade: '#7f848d', thread: '#f1f3f6', backdrop: '#f3eee8' },
};

function drawFlower(x: number, y: number, ink: string): string {
  const petals = repeatLayer(5, (index) => `<ellipse cy="-6" rx="3.6" ry="5" transform="rotate(${index * 72 + x})"/>`);
  return `<g transform="translate(${x} ${y})" fill="${ink}">${petals}<circle r="2.6" fill="#e2b33c"/><path d="M9 8 q10 0 11 9 q-10 0 -11 -9" opacity=".55"/></g>`;
}

/** Each function draws one 60 × 60 tile. */
export const PATTERN_TILES = {
  plain: () => '',
  stripe: (ink: string) => `<path d="M0 10 h60 M0 40 h60" stroke="${ink}" stroke-width="10"/>`,
  pinstripe: (ink: string) =>
    `<path d="M7 0 v60 M22 0 v60 M37 0 v60 M52 0 v60" stroke="${ink}" stroke-width="1.4" opacity=".6"/>`,
  check: (ink: string) =>
    `<g fill="${ink}" fill-opacity=".34"><path d="M0 6 h60 v22 h-60 Z"/><path d="M6 0 v60 h22 v-60 Z"/></g><path d="M0 45 h60 M45 0 v60" stroke="#fff" stroke-width="1.4" opacity=".5"/>`,
  dot: (ink: string) =>
    repeatLayer(
      4,
      (index) =>
        `<circle cx="${8 + (index % 2) * 30 + Math.floor(index / 2) * 15}" cy="${15 + Math.floor(index / 2) * 30}" r="4.5" fill="${ink}"/>`,
    ),
  floral: (ink: string) => drawFlower(13, 13, ink) + drawFlower(39, 42, ink),
};
export type GarmentPattern = keyof typeof PATTERN_TILES;

/** Defines the classes, patterns and filters that the fragments in shapes.ts refer to. */
export function defineMaterials(
  { base, shade, thread }: FabricPalette,
  contrastColour: string,
  pattern: GarmentPattern,
): string {
  return `<style>
    path { stroke-linejoin: round }
    .fabric { fill: url(#fabric) } .solid { fill: ${base} } .lining { fill: ${shade} } .contrast { fill: ${contrastColour} }
    .rubber { fill: #f1ebdf } .leather { fill: #4a3222 } .metal { fill: #d2b76f }
    .edge { stroke: ${shade}; stroke-width: 1.5 } .stitch { stroke: ${thread} }
  </style>
  <defs color-interpolation-filters="sRGB">
    <pattern id="fabric" width="60" height="60" patternUnits="userSpaceOnUse">
      <rect x="-1" y="-1" width="62" height="62" fill="${base}"/>${PATTERN_TILES[pattern](contrastColour)}
    </pattern>
    <pattern id="rib" width="8" height="8" patternUnits="userSpaceOnUse"><rect width="2.5" height="8" fill="${shade}" opacity=".45"/></pattern>
    <filter id="blur" x="-50%" y="-20%" width="200%" height="140%"><feGaussianBlur stdDeviation="4.5"/></filter>
    <filter id="wideBlur" filterUnits="userSpaceOnUse" x="-250" y="-300" width="500" height="1050"><feGaussianBlur stdDeviation="11"/></filter>
    <filter id="relief" x="-15%" y="-15%" width="130%" height="135%">
      <feGaussianBlur in="SourceAlpha" stdDeviation="8" result="blurred"/>
      <feComposite in="SourceAlpha" in2="blurred" operator="arithmetic" k1="-.3" k2=".3" result="edgeShade"/>
      <feOffset in="blurred" dy="5"/>
      <feComposite in2="blurred" operator="arithmetic" k2=".3" result="castShadow"/>
      <feMerge><feMergeNode in="castShadow"/><feMergeNode in="SourceGraphic"/><feMergeNode in="edgeShade"/></feMerge>
    </filter>
    <radialGradient id="light" cy=".4" r=".7"><stop stop-color="#fff" stop-opacity=".55"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
  </defs>`;
}
