import { COLOURS, type Colour } from '@hemlore/contract';
import { GARMENT_TRAITS, GARMENT_TYPES, MATERIALS, type GarmentType, type Pattern } from '../garmentTypes.ts';
import type { Prompt } from './zeroShot.ts';

export const METALLIC_COLOURS: readonly Colour[] = ['gold', 'silver'];
export const MATT_COLOURS = COLOURS.filter((colour) => !METALLIC_COLOURS.includes(colour));

const NON_GARMENT_NOUNS = [
  'room',
  'landscape',
  'pet',
  'meal',
  'face',
  'document',
  'screenshot',
  'blank wall',
  'vehicle',
  'plant',
  'household object',
];

/** Fabrics that a photo cannot distinguish reliably, so no material is reported for them. */
const UNREPORTED_MATERIALS = ['cotton', 'printed cotton', 'polyester', 'nylon', 'wool', 'linen', 'fleece', 'canvas'];

const SHADES_BY_COLOUR: Partial<Record<Colour, string[]>> = {
  grey: ['grey', 'dark grey'],
  beige: ['beige', 'cream'],
  red: ['red', 'burgundy'],
  green: ['green', 'olive green'],
  blue: ['blue', 'light blue'],
  navy: ['navy blue'],
  gold: ['metallic gold'],
  silver: ['metallic silver'],
};

function buildNounPrompts<Label>(label: Label, nouns: readonly string[]): Prompt<Label>[] {
  return nouns.map((noun) => ({ label, phrases: [noun] }));
}

function buildAdjectivePrompts<const Label>(label: Label, adjectives: string[], nouns = ['garment']): Prompt<Label>[] {
  return adjectives.map((adjective) => ({ label, phrases: nouns.map((noun) => `${adjective} ${noun}`) }));
}

function listTypeNouns(type: GarmentType): string[] {
  // The model's training captions also use the bare noun "shirt" for T-shirts.
  return [type, ...(GARMENT_TRAITS[type].synonyms ?? [])].filter((noun) => noun !== 'shirt');
}

/** The label `null` means that the photo shows no garment. */
export const TYPE_PROMPTS = [
  ...GARMENT_TYPES.flatMap((type) => buildNounPrompts(type, listTypeNouns(type))),
  ...buildNounPrompts(null, NON_GARMENT_NOUNS),
];

export const COLOUR_PROMPTS = COLOURS.flatMap((colour) =>
  buildAdjectivePrompts(colour, SHADES_BY_COLOUR[colour] ?? [colour], ['garment', 'jacket', 'shoes']),
);

/** Every colour alone, and every pair of colours. */
export const PALETTE_PROMPTS = MATT_COLOURS.flatMap((colour, index) => [
  [colour],
  ...MATT_COLOURS.slice(index + 1).map((otherColour) => [colour, otherColour]),
]).flatMap((palette) => buildAdjectivePrompts(palette, [palette.join(' and ')]));

export const PATTERN_PROMPTS: Prompt<Pattern>[] = [
  ...buildAdjectivePrompts('plain', ['plain', 'solid colour']),
  ...buildAdjectivePrompts('striped', ['striped']),
  ...buildAdjectivePrompts('checked', ['plaid', 'checked']),
  ...buildAdjectivePrompts('floral', ['floral print']),
  ...buildAdjectivePrompts('polka dot', ['polka dot']),
  ...buildAdjectivePrompts('animal print', ['leopard print']),
  ...buildAdjectivePrompts('camouflage', ['camouflage']),
  ...buildAdjectivePrompts('graphic', ['graphic print', 'slogan print']),
  ...buildAdjectivePrompts('patterned', ['patterned']),
];

export const MATERIAL_PROMPTS = [
  ...MATERIALS.flatMap((material) => buildAdjectivePrompts(material, [material])),
  ...buildAdjectivePrompts(null, UNREPORTED_MATERIALS),
];

export const FORMALITY_PROMPTS = [
  ...buildAdjectivePrompts(true, ['formal elegant']),
  ...buildAdjectivePrompts(false, ['casual sporty']),
];

export const WARMTH_PROMPTS = [
  ...buildAdjectivePrompts(true, ['warm thick winter']),
  ...buildAdjectivePrompts(false, ['lightweight summer']),
];

export const PHRASE_COUNT = [
  TYPE_PROMPTS,
  COLOUR_PROMPTS,
  PALETTE_PROMPTS,
  PATTERN_PROMPTS,
  MATERIAL_PROMPTS,
  FORMALITY_PROMPTS,
  WARMTH_PROMPTS,
]
  .flat()
  .flatMap(({ phrases }) => phrases).length;
