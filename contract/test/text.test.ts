import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createRequiredTextSchema,
  emailSchema,
  handleSchema,
  normalizeMultilineText,
  normalizeTag,
  normalizeText,
  signInCodeSchema,
} from '../src/index.ts';

const typedText = fc.string({ unit: fc.constantFrom(...'aEİß#ヤ👗 \t\r\n\u00a0\u0301\u200b\u3099') });

test.each([normalizeText, normalizeMultilineText, normalizeTag])(
  '$name is idempotent and ignores padding and Unicode form',
  (normalize) => {
    const property = fc.property(typedText, (text) => {
      const expectedText = normalize(text);
      expect(normalize(expectedText)).toBe(expectedText);
      expect(normalize(` ${text.normalize('NFD')}\n`)).toBe(expectedText);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  },
);

test('typed forms of a tag, address, handle and code equal their clean forms', () => {
  expect(['#Vintage', 'vintage ', '# VINTAGE'].map(normalizeTag)).toEqual(Array(3).fill('vintage'));
  expect(emailSchema.parse(' Ana@Example.COM ')).toBe('ana@example.com');
  expect(handleSchema.parse(' @Ana_1 ')).toBe('Ana_1');
  for (const code of ['012 345', '012-345', '０１２３４５']) expect(signInCodeSchema.parse(code)).toBe('012345');
});

test.each(['ab', 'a'.repeat(21), 'ana lima', 'anaïs', 'a.b'])('the handle %s is refused', (handle) => {
  expect(handleSchema.safeParse(handle).success).toBe(false);
});

test.each([
  ['👗👗👗', true],
  ['e\u0301e\u0301e\u0301', true],
  ['abcd', false],
  [' \u200b ', false],
  ['a\0', false],
  ['a\ud800', false],
])('required text of at most 3 characters: %j is valid: %s', (text, expectedSuccess) => {
  expect(createRequiredTextSchema(3, 'Enter a name.').safeParse(text).success).toBe(expectedSuccess);
});
