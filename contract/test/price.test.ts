import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PURCHASE_PRICE, priceSchema } from '../src/index.ts';

test.each([
  ['49,9', 49.9],
  [' £1,200 ', 1200],
  ['1.200', 1200],
  ['.5', 0.5],
  ['12.', 12],
  ['￥３０００', 3000],
  ['0', 0],
  [' ', null],
  [null, null],
])('%j parses as %j', (input, expectedPrice) => {
  expect(priceSchema.parse(input)).toBe(expectedPrice);
});

test.each(['free', '-5', '1e3', '1,2,3', '0.125', '€', '1000000000', 1.005, Infinity])('%j is refused', (input) => {
  expect(priceSchema.safeParse(input).success).toBe(false);
});

test.each(['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])('any price formatted for %s parses back', (locale) => {
  const property = fc.property(fc.integer({ min: 0, max: MAX_PURCHASE_PRICE * 100 }), (minorUnits) => {
    const price = minorUnits / 100;
    expect(priceSchema.parse(price.toLocaleString(locale))).toBe(price);
    expect(priceSchema.parse(price)).toBe(price);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
