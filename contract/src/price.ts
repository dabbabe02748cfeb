import { z } from 'zod';
import { MAX_PURCHASE_PRICE } from './limits.ts';

const UNGROUPED_PRICE_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED_PRICE_PATTERN = /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?$/;
const POINT_GROUPED_PRICE_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const MAX_PRICE_TEXT_LENGTH = 30;
const INVALID_PRICE_MESSAGE = 'Enter a price such as 49.90.';

/**
 * Parses a typed price with a decimal point or comma, digit grouping and a currency symbol. A price has at most two
 * decimals, so a separator before three digits is a grouping separator. Returns `undefined` for any other text.
 */
function parsePrice(text: string): number | undefined {
  const digits = text.normalize('NFKC').replace(/[\s'’]|\p{Sc}/gu, '');
  const match =
    UNGROUPED_PRICE_PATTERN.exec(digits) ??
    COMMA_GROUPED_PRICE_PATTERN.exec(digits) ??
    POINT_GROUPED_PRICE_PATTERN.exec(digits);
  if (!match || !/\d/.test(digits)) return undefined;
  const [, integerPart = '', fractionPart = ''] = match;
  return Number(`0${integerPart.replace(/[.,]/g, '')}.${fractionPart}0`);
}

/** Accepts a number, typed text or `null`; blank text parses as `null`. */
export const priceSchema = z
  .union([z.number(), z.string().max(MAX_PRICE_TEXT_LENGTH, INVALID_PRICE_MESSAGE), z.null()], INVALID_PRICE_MESSAGE)
  .transform((value) => {
    if (typeof value !== 'string') return value;
    return value.trim() === '' ? null : (parsePrice(value) ?? Number.NaN);
  })
  .pipe(
    z
      .number(INVALID_PRICE_MESSAGE)
      .min(0, INVALID_PRICE_MESSAGE)
      .max(MAX_PURCHASE_PRICE, 'That price is too high.')
      .refine((price) => Number(price.toFixed(2)) === price, 'Use at most two decimal places.')
      .nullable(),
  );
