import { ModelUnavailableError, type VisionProvider } from '../visionProvider.ts';
import { computeDotProduct } from '../vectors.ts';
import { normalizeWords, parseKeywords } from './keywords.ts';
import { DEFAULT_OCCASION_STYLE, OCCASION_STYLES, type OccasionStyle } from './occasions.ts';

const EMBEDDED_PHRASE_COUNT = 3;

const formatPrompt = (occasion: string) => `clothes to wear for ${occasion}`;
const STYLE_PROMPTS = OCCASION_STYLES.map(({ phrases }) =>
  formatPrompt(phrases.split(',', EMBEDDED_PHRASE_COUNT).join(', ')),
);

const STYLE_KEYWORDS = OCCASION_STYLES.flatMap((style) =>
  parseKeywords(style.phrases).map((keyword) => ({ style, keyword })),
);

/** Ignores a phrase that is part of a longer match, such as "running" in "running errands". */
function findNamedStyle(occasion: string): OccasionStyle | undefined {
  const words = normalizeWords(occasion);
  const matches = STYLE_KEYWORDS.filter(({ keyword }) => words.includes(keyword));
  return matches.find((match) => !matches.some((other) => other !== match && other.keyword.includes(match.keyword)))
    ?.style;
}

export type OccasionResolver = (occasion: string, signal: AbortSignal) => Promise<OccasionStyle>;

/** Maps free text to a style by its phrases, else by text embedding while the model is ready, else to the default. */
export function createOccasionResolver(visionProvider: Pick<VisionProvider, 'embedTexts'>): OccasionResolver {
  let styleVectors: Float32Array[] | undefined;

  async function findNearestStyle(occasion: string, signal: AbortSignal): Promise<OccasionStyle | undefined> {
    try {
      styleVectors ??= await visionProvider.embedTexts(STYLE_PROMPTS, { signal });
      const [occasionVector] = await visionProvider.embedTexts([formatPrompt(occasion.toLowerCase())], { signal });
      if (!occasionVector) return undefined;
      const similarities = styleVectors.map((styleVector) => computeDotProduct(styleVector, occasionVector));
      return OCCASION_STYLES[similarities.indexOf(Math.max(...similarities))];
    } catch (error) {
      if (error instanceof ModelUnavailableError) return undefined;
      throw error;
    }
  }

  return async (occasion, signal) =>
    findNamedStyle(occasion) ?? (await findNearestStyle(occasion, signal)) ?? DEFAULT_OCCASION_STYLE;
}
