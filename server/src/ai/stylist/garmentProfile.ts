import type { Category, Colour, Season } from '@hemlore/contract';
import { GARMENT_TRAITS, GARMENT_TYPES, type GarmentType } from '../garmentTypes.ts';
import { hasKeyword, normalizeWords, parseKeywords } from './keywords.ts';
import type { Garment } from './outfitRequest.ts';

/** A garment's styling attributes, combined from its fields and its photo. Scales are those of `GarmentTraits`. */
export interface GarmentProfile {
  category: Category;
  garmentType: GarmentType | null;
  /** The user-facing noun; it is specific only when the name, a tag or a confident photo analysis supports it. */
  noun: string;
  /** The name, tags and inferred attributes, from `normalizeWords`. */
  words: string;
  colours: Colour[];
  formality: number;
  warmth: number;
  isPatterned: boolean;
}

const TYPED_SYNONYMS: Partial<Record<GarmentType, string[]>> = {
  't-shirt': ['tee', 'tshirt'],
  'vest top': ['cami', 'tank'],
  'polo shirt': ['polo'],
  jumper: ['sweater', 'pullover'],
  'roll-neck': ['turtleneck', 'polo neck'],
  'tailored trousers': ['suit trousers', 'slacks'],
  trousers: ['pants'],
  'evening dress': ['gown'],
  'leather jacket': ['biker jacket'],
  'denim jacket': ['trucker jacket'],
  'rain jacket': ['raincoat', 'anorak'],
  'puffer jacket': ['puffer', 'padded coat', 'down coat', 'quilted jacket', 'quilted coat', 'down jacket'],
  'fleece jacket': ['fleece'],
  'trench coat': ['trench'],
  heels: ['heeled sandals', 'heel sandals', 'slingbacks', 'court shoes', 'stilettos'],
  'dress shoes': ['brogues', 'derby shoes', 'oxfords'],
  'outdoor boots': ['wellies', 'walking boots', 'snow boots'],
  'tote bag': ['tote'],
  'clutch bag': ['clutch'],
  'sun hat': ['straw hat'],
};

/** Longer phrases come first, so that "denim jacket" takes precedence over "jacket". */
const TYPE_PHRASES = GARMENT_TYPES.flatMap((type) =>
  [type, ...(GARMENT_TRAITS[type].synonyms ?? []), ...(TYPED_SYNONYMS[type] ?? [])].map((phrase) => ({
    type,
    category: GARMENT_TRAITS[type].category,
    phrase,
    keyword: normalizeWords(phrase),
  })),
).sort((first, second) => second.keyword.length - first.keyword.length);

const CATEGORY_NOUNS: Record<Category, string> = {
  top: 'top',
  bottom: 'bottoms',
  dress: 'dress',
  outerwear: 'outer layer',
  shoes: 'shoes',
  bag: 'bag',
  accessory: 'accessory',
  other: 'piece',
};

const FORMAL_KEYWORDS = parseKeywords(
  'formal,evening,elegant,tailored,suit,silk,satin,velvet,lace,sequin,cocktail,party,work,smart',
);
const INFORMAL_KEYWORDS = parseKeywords(
  'casual,sporty,gym,training,beach,holiday,distressed,flannel,denim,chambray,streetwear,outdoor,oversized,cosy',
);
const WARM_KEYWORDS = parseKeywords('winter,wool,cashmere,warm,thermal,fur,shearling,flannel,tweed,knit');
const COOL_KEYWORDS = parseKeywords('summer,linen,sleeveless,short sleeve,beach,straw,strappy,peep toe');
const PATTERN_KEYWORDS = parseKeywords(
  'stripe,striped,check,checked,plaid,tartan,floral,dot,print,camouflage,graphic,patterned,leopard,gingham,paisley',
);

export const SEASON_WARMTH: Record<Season, number> = { spring: 0.42, summer: 0.15, autumn: 0.62, winter: 0.85 };
const NEUTRAL_TRAITS = { formality: 0.45, warmth: 0.5 };
const KEYWORD_ADJUSTMENT = 0.14;
const MIN_NOUN_CONFIDENCE = 0.6;

function findTypePhrase(words: string, category: Category) {
  return TYPE_PHRASES.find((typePhrase) => typePhrase.category === category && words.includes(typePhrase.keyword));
}

/** Averages the defined `estimates`, then shifts the mean by the keywords that `words` contains. */
function combineEstimates(
  estimates: (number | undefined)[],
  words: string,
  raisingKeywords: string[],
  loweringKeywords: string[],
): number {
  const values = estimates.filter((estimate) => estimate !== undefined);
  const direction = Number(hasKeyword(words, raisingKeywords)) - Number(hasKeyword(words, loweringKeywords));
  return Math.min(1, Math.max(0, computeMean(values) + direction * KEYWORD_ADJUSTMENT));
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function buildGarmentProfile({
  name,
  category,
  colours,
  tags,
  season = [],
  description,
}: Garment): GarmentProfile {
  const typedWords = normalizeWords([name, ...tags].join(' '));
  const typePhrase = findTypePhrase(normalizeWords(name), category) ?? findTypePhrase(typedWords, category);
  // The owner's category overrides an analysis that disagrees with it.
  const analysis =
    description?.garmentType && GARMENT_TRAITS[description.garmentType].category === category ? description : undefined;
  const traits = typePhrase ? GARMENT_TRAITS[typePhrase.type] : (analysis ?? NEUTRAL_TRAITS);
  const garmentType = typePhrase?.type ?? analysis?.garmentType ?? null;
  const words = typedWords + normalizeWords([garmentType, description?.pattern, description?.material].join(' '));
  const seasonWarmth =
    season.length > 0 ? computeMean(season.map((seasonName) => SEASON_WARMTH[seasonName])) : undefined;
  const analysedNoun = analysis && analysis.typeConfidence >= MIN_NOUN_CONFIDENCE ? analysis.garmentType : null;

  return {
    category,
    garmentType,
    noun: (typePhrase?.phrase ?? analysedNoun ?? CATEGORY_NOUNS[category]).replace(/\bt-?shirt/, 'T-shirt'),
    words,
    colours: colours.length > 0 ? colours : (description?.colours ?? []),
    formality: combineEstimates(
      [traits.formality, analysis?.formality],
      typedWords,
      FORMAL_KEYWORDS,
      INFORMAL_KEYWORDS,
    ),
    warmth: combineEstimates([traits.warmth, analysis?.warmth, seasonWarmth], typedWords, WARM_KEYWORDS, COOL_KEYWORDS),
    isPatterned: hasKeyword(words, PATTERN_KEYWORDS),
  };
}
