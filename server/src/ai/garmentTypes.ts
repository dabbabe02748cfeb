import type { Category } from '@hemlore/contract';

export interface GarmentTraits {
  category: Category;
  /** 0 is beach or gym wear, 0.5 is smart casual and 1 is black tie. */
  formality: number;
  /** 0 suits only hot weather, 0.5 any season and 1 only cold weather. */
  warmth: number;
  /** Further phrases that the vision model scores for this type. */
  synonyms?: readonly string[];
}

const TRAITS_BY_TYPE = {
  't-shirt': { category: 'top', formality: 0.25, warmth: 0.25, synonyms: ['graphic tee'] },
  'long-sleeve top': { category: 'top', formality: 0.35, warmth: 0.55, synonyms: ['long sleeve t-shirt'] },
  'vest top': { category: 'top', formality: 0.2, warmth: 0.1, synonyms: ['tank top', 'camisole'] },
  'sports top': { category: 'top', formality: 0.05, warmth: 0.3, synonyms: ['sports jersey'] },
  'polo shirt': { category: 'top', formality: 0.45, warmth: 0.3 },
  shirt: { category: 'top', formality: 0.65, warmth: 0.45, synonyms: ['button-up shirt', 'dress shirt'] },
  blouse: { category: 'top', formality: 0.65, warmth: 0.4 },
  jumper: { category: 'top', formality: 0.45, warmth: 0.8, synonyms: ['knit sweater'] },
  'roll-neck': { category: 'top', formality: 0.55, warmth: 0.8, synonyms: ['turtleneck sweater'] },
  sweatshirt: { category: 'top', formality: 0.15, warmth: 0.65 },
  hoodie: { category: 'top', formality: 0.1, warmth: 0.65 },

  jeans: { category: 'bottom', formality: 0.35, warmth: 0.5 },
  'tailored trousers': { category: 'bottom', formality: 0.8, warmth: 0.5, synonyms: ['dress pants'] },
  chinos: { category: 'bottom', formality: 0.55, warmth: 0.45 },
  trousers: { category: 'bottom', formality: 0.45, warmth: 0.5, synonyms: ['casual pants'] },
  'cargo trousers': { category: 'bottom', formality: 0.2, warmth: 0.5 },
  joggers: { category: 'bottom', formality: 0.05, warmth: 0.55, synonyms: ['sweatpants'] },
  leggings: { category: 'bottom', formality: 0.1, warmth: 0.5 },
  shorts: { category: 'bottom', formality: 0.2, warmth: 0.1, synonyms: ['denim shorts', 'bermuda shorts'] },
  'sports shorts': { category: 'bottom', formality: 0, warmth: 0.1, synonyms: ['swim shorts'] },
  skirt: { category: 'bottom', formality: 0.5, warmth: 0.4, synonyms: ['midi skirt', 'maxi skirt'] },
  'mini skirt': { category: 'bottom', formality: 0.4, warmth: 0.25, synonyms: ['denim skirt'] },
  'pencil skirt': { category: 'bottom', formality: 0.75, warmth: 0.5 },
  'pleated skirt': { category: 'bottom', formality: 0.65, warmth: 0.4 },

  dress: { category: 'dress', formality: 0.5, warmth: 0.4, synonyms: ['casual dress', 'long sleeve dress'] },
  sundress: { category: 'dress', formality: 0.35, warmth: 0.1, synonyms: ['sleeveless summer dress'] },
  'shirt dress': { category: 'dress', formality: 0.5, warmth: 0.35 },
  'jumper dress': { category: 'dress', formality: 0.45, warmth: 0.8, synonyms: ['knit sweater dress'] },
  'sheath dress': { category: 'dress', formality: 0.75, warmth: 0.45 },
  'cocktail dress': { category: 'dress', formality: 0.85, warmth: 0.4 },
  'evening dress': { category: 'dress', formality: 0.95, warmth: 0.4, synonyms: ['evening gown'] },
  jumpsuit: { category: 'dress', formality: 0.5, warmth: 0.4, synonyms: ['dungarees'] },

  blazer: { category: 'outerwear', formality: 0.8, warmth: 0.55, synonyms: ['suit jacket'] },
  cardigan: { category: 'outerwear', formality: 0.45, warmth: 0.65 },
  jacket: { category: 'outerwear', formality: 0.35, warmth: 0.65, synonyms: ['zip-up jacket'] },
  'denim jacket': { category: 'outerwear', formality: 0.3, warmth: 0.5 },
  'leather jacket': { category: 'outerwear', formality: 0.45, warmth: 0.65 },
  'bomber jacket': { category: 'outerwear', formality: 0.3, warmth: 0.65 },
  'rain jacket': { category: 'outerwear', formality: 0.15, warmth: 0.6, synonyms: ['windbreaker'] },
  'fleece jacket': { category: 'outerwear', formality: 0.1, warmth: 0.75 },
  'puffer jacket': { category: 'outerwear', formality: 0.25, warmth: 0.95, synonyms: ['quilted winter coat'] },
  parka: { category: 'outerwear', formality: 0.25, warmth: 1 },
  'trench coat': { category: 'outerwear', formality: 0.7, warmth: 0.65 },
  coat: { category: 'outerwear', formality: 0.7, warmth: 0.9, synonyms: ['wool overcoat', 'fur coat'] },
  gilet: { category: 'outerwear', formality: 0.25, warmth: 0.65, synonyms: ['puffer vest'] },
  waistcoat: { category: 'outerwear', formality: 0.8, warmth: 0.5 },

  trainers: { category: 'shoes', formality: 0.2, warmth: 0.45, synonyms: ['sneakers', 'running shoes'] },
  slides: { category: 'shoes', formality: 0, warmth: 0, synonyms: ['pool slide sandals', 'flip-flops'] },
  sandals: { category: 'shoes', formality: 0.3, warmth: 0.1 },
  heels: { category: 'shoes', formality: 0.85, warmth: 0.4, synonyms: ['high heel pumps', 'high-heeled sandals'] },
  flats: { category: 'shoes', formality: 0.55, warmth: 0.35, synonyms: ['ballet flats'] },
  loafers: { category: 'shoes', formality: 0.6, warmth: 0.45, synonyms: ['moccasins'] },
  'dress shoes': { category: 'shoes', formality: 0.85, warmth: 0.5, synonyms: ['oxford shoes'] },
  boots: { category: 'shoes', formality: 0.5, warmth: 0.75, synonyms: ['ankle boots', 'knee-high boots'] },
  'outdoor boots': { category: 'shoes', formality: 0.15, warmth: 0.85, synonyms: ['hiking boots', 'rain boots'] },
  slippers: { category: 'shoes', formality: 0, warmth: 0.55 },

  handbag: { category: 'bag', formality: 0.65, warmth: 0.5 },
  'tote bag': { category: 'bag', formality: 0.4, warmth: 0.5 },
  'crossbody bag': { category: 'bag', formality: 0.45, warmth: 0.5, synonyms: ['belt bag'] },
  'clutch bag': { category: 'bag', formality: 0.85, warmth: 0.5 },
  briefcase: { category: 'bag', formality: 0.8, warmth: 0.5 },
  backpack: { category: 'bag', formality: 0.15, warmth: 0.5 },
  'duffel bag': { category: 'bag', formality: 0.1, warmth: 0.5 },

  cap: { category: 'accessory', formality: 0.1, warmth: 0.3, synonyms: ['baseball cap', 'flat cap'] },
  beanie: { category: 'accessory', formality: 0.15, warmth: 0.95, synonyms: ['knitted winter hat'] },
  'sun hat': { category: 'accessory', formality: 0.25, warmth: 0.05, synonyms: ['bucket hat'] },
  hat: { category: 'accessory', formality: 0.5, warmth: 0.55, synonyms: ['fedora hat', 'beret'] },
  scarf: { category: 'accessory', formality: 0.45, warmth: 0.8 },
  gloves: { category: 'accessory', formality: 0.45, warmth: 0.95 },
  belt: { category: 'accessory', formality: 0.55, warmth: 0.5 },
  tie: { category: 'accessory', formality: 0.9, warmth: 0.5, synonyms: ['necktie', 'bow tie'] },
  sunglasses: { category: 'accessory', formality: 0.35, warmth: 0.2 },
  watch: { category: 'accessory', formality: 0.6, warmth: 0.5, synonyms: ['wristwatch'] },
  necklace: { category: 'accessory', formality: 0.7, warmth: 0.5 },
  earrings: { category: 'accessory', formality: 0.7, warmth: 0.5 },
  bracelet: { category: 'accessory', formality: 0.65, warmth: 0.5 },
  ring: { category: 'accessory', formality: 0.65, warmth: 0.5 },
  socks: { category: 'accessory', formality: 0.3, warmth: 0.55 },

  swimsuit: { category: 'other', formality: 0, warmth: 0, synonyms: ['bikini'] },
} as const satisfies Record<string, GarmentTraits>;

/** A garment type is also the user-facing noun for the garment. */
export type GarmentType = keyof typeof TRAITS_BY_TYPE;
export const GARMENT_TRAITS: Record<GarmentType, GarmentTraits> = TRAITS_BY_TYPE;
export const GARMENT_TYPES = Object.keys(GARMENT_TRAITS) as GarmentType[];

export const PATTERNS = [
  'plain',
  'striped',
  'checked',
  'floral',
  'polka dot',
  'animal print',
  'camouflage',
  'graphic',
  'patterned',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const MATERIALS = [
  'denim',
  'leather',
  'suede',
  'knit',
  'lace',
  'satin',
  'velvet',
  'corduroy',
  'sequin',
] as const;
export type Material = (typeof MATERIALS)[number];
