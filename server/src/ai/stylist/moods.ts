import type { Colour, MoodPreset } from '@hemlore/contract';
import { hasKeyword, normalizeWords, parseKeywords } from './keywords.ts';

export interface MoodStyle {
  synonyms: string[];
  formalityOffset: number;
  /** Added to the score of a patterned piece. */
  patternScore: number;
  preferredKeywords: string[];
  preferredColours: Colour[];
  /** What a rationale says of a piece that has one of `preferredKeywords`. */
  effect: { verb: string; complement: string };
}

const STYLES_BY_MOOD: Record<MoodPreset, MoodStyle> = {
  Polished: {
    synonyms: parseKeywords('polished,elegant,smart,sharp,classic,chic,professional,confident'),
    formalityOffset: 0.1,
    patternScore: -0.05,
    preferredKeywords: parseKeywords('tailored,blazer,classic,elegant,silk,loafers'),
    preferredColours: [],
    effect: { verb: 'add', complement: 'polish' },
  },
  Relaxed: {
    synonyms: parseKeywords('relaxed,casual,easy,comfortable,comfy,chill,laid back'),
    formalityOffset: -0.1,
    patternScore: 0,
    preferredKeywords: parseKeywords('casual,oversized,linen,jeans,trainers,flats'),
    preferredColours: [],
    effect: { verb: 'keep', complement: 'it relaxed' },
  },
  Bold: {
    synonyms: parseKeywords('bold,playful,colourful,colorful,bright,fun,happy,daring'),
    formalityOffset: 0,
    patternScore: 0.15,
    preferredKeywords: parseKeywords('bold,sequin,glitter,statement'),
    preferredColours: ['red', 'pink', 'orange', 'yellow', 'green', 'purple', 'gold'],
    effect: { verb: 'make', complement: 'a statement' },
  },
  Minimal: {
    synonyms: parseKeywords('minimal,minimalist,simple,clean,understated,calm,quiet'),
    formalityOffset: 0,
    patternScore: -0.35,
    preferredKeywords: parseKeywords('minimal,classic'),
    preferredColours: ['black', 'white', 'grey', 'beige', 'navy'],
    effect: { verb: 'keep', complement: 'it simple' },
  },
  Romantic: {
    synonyms: parseKeywords('romantic,soft,dreamy,pretty,flirty'),
    formalityOffset: 0.03,
    patternScore: 0,
    preferredKeywords: parseKeywords('romantic,floral,lace,ruffle,silk,satin,tulle,bow'),
    preferredColours: ['pink', 'red', 'white', 'beige'],
    effect: { verb: 'add', complement: 'a little romance' },
  },
  Cosy: {
    synonyms: parseKeywords('cosy,cozy,snug,warm,tired'),
    formalityOffset: -0.05,
    patternScore: 0,
    preferredKeywords: parseKeywords('cosy,knit,jumper,cardigan,roll-neck,wool,cashmere,scarf,fleece'),
    preferredColours: ['beige', 'brown', 'grey'],
    effect: { verb: 'keep', complement: 'it cosy' },
  },
  Edgy: {
    synonyms: parseKeywords('edgy,rock,punk,dark,moody,grunge,cool'),
    formalityOffset: -0.03,
    patternScore: 0,
    preferredKeywords: parseKeywords('edgy,leather,biker,boots,distressed,streetwear,chunky'),
    preferredColours: ['black', 'silver'],
    effect: { verb: 'give', complement: 'it an edge' },
  },
};

export function findMoodStyle(mood: string | null): MoodStyle | undefined {
  const words = normalizeWords(mood ?? '');
  return Object.values(STYLES_BY_MOOD).find(({ synonyms }) => hasKeyword(words, synonyms));
}
