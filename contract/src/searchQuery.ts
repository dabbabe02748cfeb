import { z } from 'zod';
import { MAX_SEARCH_QUERY_LENGTH } from './limits.ts';
import { normalizeText } from './text.ts';

/** Accepts any text, so that a long paste searches by its beginning instead of failing validation. */
export const searchQueryTextSchema = z
  .string()
  .overwrite((text) =>
    Array.from(normalizeText(text.replace(/[\p{Cc}\p{Cs}]/gu, ' ')))
      .slice(0, MAX_SEARCH_QUERY_LENGTH)
      .join(''),
  )
  .default('');
