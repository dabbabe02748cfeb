import { z } from 'zod';

/** Matches lone surrogates, and control characters other than line feed and tab. */
const UNSTORABLE_CHARACTER_PATTERN = /[^\P{Cc}\n\t]|\p{Cs}/u;
const ZERO_WIDTH_SPACE_PATTERN = /[\u200B\u2060\uFEFF]/g;

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Applies NFC, converts line endings to line feeds and trims. */
export function normalizeMultilineText(text: string): string {
  return text.replace(ZERO_WIDTH_SPACE_PATTERN, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Applies NFC, collapses each whitespace run to one space and trims. */
export function normalizeText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Maps `#Vintage` and `vintage ` to the same tag. */
export function normalizeTag(text: string): string {
  return normalizeText(text.toLowerCase()).replace(/^[#\s]+/, '');
}

export function createTextSchema(maxLength: number, normalize = normalizeText) {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'This contains a hidden character that can’t be saved.')
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string) {
  return createTextSchema(maxLength).min(1, requiredMessage).meta({ maxLength });
}

/** Parses blank text as `null`. */
export function createNullableTextSchema(maxLength: number, normalize = normalizeText) {
  return createTextSchema(maxLength, normalize)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}
