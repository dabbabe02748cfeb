import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createMakerKey,
  filterGarments,
  listTokenPrefixes,
  MAX_SEARCH_TOKEN_COUNT,
  parseYear,
  rankCorrections,
  searchGarments,
  tokenizeQuery,
  tokenizeText,
  truncateToken,
} from '../src/index.ts';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));

function createGarment(fields) {
  return {
    name: 'Coat',
    category: 'other',
    brand: null,
    designer: null,
    yearOrSeason: null,
    colours: [],
    tags: [],
    ...fields,
  };
}

describe('filterGarments', () => {
  test.each([
    ['GARCONS', { brand: 'Comme des Garçons' }],
    ['a.p.c.', { brand: 'APC' }],
    ['h&m', { brand: 'H & M' }],
    ['h & m', { brand: 'H&M' }],
    ['levi´s', { brand: 'Levi’s' }],
    ['offwhite', { brand: 'Off White™' }],
    ['jean-paul', { name: 'Jean Paul sailor top' }],
    ['harlow and finch', { brand: 'Harlow & Finch' }],
    ['norgaard', { designer: 'Mads Nørgaard' }],
    ['strasse lodz', { name: 'Straße Łódź' }],
    ['ﾔﾏﾓﾄ', { brand: 'ヨウジヤマモト' }],
    ['耀司', { designer: '山本耀司' }],
    ['1997', { yearOrSeason: 'AW97' }],
    ['#vint bla', { tags: ['vintage'], colours: ['black'] }],
    ['grandmother', { notes: 'From my\ngrandmother' }],
  ])('%s matches %o', (query, fields) => {
    const garment = createGarment(fields);
    expect(filterGarments([createGarment({}), garment], query)).toEqual([garment]);
  });

  test.each([
    ['a.p.c.', { name: 'Alpaca pleated coat' }],
    ['t-shirt', { name: 'Oxford shirt', category: 'top' }],
    ['oat', {}],
    ['red coat', { colours: ['black'] }],
    ['ハック', { name: 'バッグ' }],
    ['%', { name: '100% wool' }],
  ])('%s does not match %o', (query, fields) => {
    expect(filterGarments([createGarment(fields)], query)).toEqual([]);
  });
});

test('the indexed prefixes of a text contain every token of the same text as a query', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const prefixes = listTokenPrefixes(tokenizeText(text));
      for (const tokens of tokenizeQuery(text)) {
        expect(tokens.length).toBeGreaterThan(0);
        expect(tokens.length).toBeLessThanOrEqual(MAX_SEARCH_TOKEN_COUNT);
        expect(prefixes).toEqual(expect.arrayContaining(tokens.map(truncateToken)));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a maker key is stable under repeated conversion and Unicode decomposition', () => {
  fc.assert(
    fc.property(textArbitrary, (name) => {
      const key = createMakerKey(name);
      expect(createMakerKey(key)).toBe(key);
      expect(createMakerKey(name.normalize('NFD'))).toBe(key);
    }),
    PROPERTY_OPTIONS,
  );
  expect(['A.P.C.', ' apc ', 'À P C'].map(createMakerKey)).toEqual(['apc', 'apc', 'apc']);
  expect(createMakerKey('+')).not.toBe(createMakerKey('?'));
});

test('typo correction allows one edit in a short word and two in a long word', () => {
  expect(rankCorrections('blakc', ['blank', 'black', 'block'])).toEqual(['black']);
  expect(rankCorrections('margela', ['marbella', 'margiela', 'marine'])).toEqual(['margiela', 'marbella']);
  expect(rankCorrections('margel', ['marine', 'margiela'])).toEqual(['margiela']);
  expect(rankCorrections('1998', ['1997'])).toEqual([]);

  const garments = [createGarment({ brand: 'Maison Margiela' })];
  expect(searchGarments(garments, 'margela co')).toEqual({ items: garments, correctedQuery: 'margiela co' });
  expect(searchGarments(garments, 'margela dress')).toEqual({ items: [], correctedQuery: null });
});

test.each([
  [
    1997,
    ['AW97', 'F/W 1997', 'Fall 1997', 'a/w 97/98', 'FW1997-98', '97AW', '’97', '97', 'Autumn–Winter 97', '１９９７年'],
  ],
  [1990, ['1990s', '90s', 'late 90’s']],
  [2004, ['SS04', "Spring/Summer '04", 'Look 12, SS04', 'Pre-Fall 04']],
  [2028, ['Resort 28']],
  [1965, ['c. 1965']],
  [null, ['Vintage', 'Spring', 'Size 38', 'No. 12345', '9999', '19th century', null]],
])('parseYear returns %s', (expectedYear, texts) => {
  expect(texts.map((text) => [text, parseYear(text, 2027)])).toEqual(texts.map((text) => [text, expectedYear]));
});
