import { LIFECYCLE_STATUSES } from '@hemlore/contract';
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { listFilterOptions } from '../../src/features/closet/filterOptions';
import { FILTER_GROUPS, filterPieces, listActiveGroups } from '../../src/features/closet/pieceFilters';
import { PIECE_SORTS, sortPieces } from '../../src/features/closet/pieceSorts';
import { buildPiece, closetArbitrary, filtersArbitrary, listIds, TODAY } from './pieceArbitraries';

fc.configureGlobal({ seed: 2027, numRuns: 60 });

const filterIds = (pieces, filters) => listIds(filterPieces(pieces, filters, TODAY));

describe('filters', () => {
  test('a piece with two colours matches each of them', () => {
    const pieces = [buildPiece({ id: 'striped', colours: ['black', 'white'] }), buildPiece({ id: 'plain' })];
    expect(filterIds(pieces, { colour: ['black'] })).toEqual(['striped']);
    expect(filterIds(pieces, { colour: ['white'] })).toEqual(['striped']);
    expect(filterIds(pieces, { colour: ['black', 'white'] })).toEqual(['striped']);
  });

  test('retired pieces appear only when their status is selected', () => {
    const pieces = LIFECYCLE_STATUSES.map((status) => buildPiece({ id: status, lifecycleStatus: status }));
    expect(filterIds(pieces, { status: [] })).toEqual(['active', 'stored', 'lent']);
    expect(filterIds(pieces, { status: ['retired'] })).toEqual(['retired']);
  });

  test('wear periods include today and end on their last day', () => {
    const dates = [TODAY, '2026-12-09', '2026-12-08', '2026-10-10', '2026-10-09', null];
    const pieces = dates.map((lastWornAt) => buildPiece({ id: lastWornAt ?? 'unworn', lastWornAt }));
    expect(filterIds(pieces, { wear: ['last30Days'] })).toEqual(dates.slice(0, 2));
    expect(filterIds(pieces, { wear: ['last90Days'] })).toEqual(dates.slice(0, 4));
    expect(filterIds(pieces, { wear: ['over90Days'] })).toEqual(['2026-10-09']);
    expect(filterIds(pieces, { wear: ['never'] })).toEqual(['unworn']);
  });

  test('spellings of a brand form one option, and a selected value stays listed without matches', () => {
    const pieces = ['apc', 'apc', 'A.P.C.', 'Kōbō', null].map((brand) => buildPiece({ brand }));
    expect(listFilterOptions(pieces, { brand: ['tern'] }, 'brand', TODAY)).toEqual([
      { value: 'apc', label: 'A.P.C.', count: 3 },
      { value: 'kobo', label: 'Kōbō', count: 1 },
      { value: 'tern', label: 'tern', count: 0 },
    ]);
  });

  test('values combine with OR inside a group and AND across groups', () => {
    fc.assert(
      fc.property(closetArbitrary, filtersArbitrary, (pieces, filters) => {
        const hasValue = (piece, group, value) =>
          filterIds([piece], { status: LIFECYCLE_STATUSES, [group]: [value] }).length === 1;
        const expectedPieces = pieces.filter(
          (piece) =>
            (piece.lifecycleStatus !== 'retired' || filters.status?.includes('retired')) &&
            listActiveGroups(filters).every((group) => filters[group].some((value) => hasValue(piece, group, value))),
        );
        expect(filterIds(pieces, filters)).toEqual(listIds(expectedPieces));
      }),
    );
  });

  test('the count of an option equals the result of selecting it', () => {
    const groupArbitrary = fc.constantFrom(...FILTER_GROUPS.filter((group) => group !== 'rotation'));
    fc.assert(
      fc.property(closetArbitrary, filtersArbitrary, groupArbitrary, (pieces, filters, group) => {
        for (const { value, count } of listFilterOptions(pieces, filters, group, TODAY)) {
          expect(filterIds(pieces, { ...filters, [group]: [value] })).toHaveLength(count);
        }
      }),
    );
  });
});

describe('sorts', () => {
  const pieces = [
    buildPiece({ id: 'frequent', wearCount: 9, lastWornAt: '2026-12-01', createdAt: '2026-02-01T00:00:00.000Z' }),
    buildPiece({ id: 'unworn', createdAt: '2026-03-01T00:00:00.000Z' }),
    buildPiece({ id: 'recent', wearCount: 2, lastWornAt: TODAY }),
  ];

  test.each([
    ['newest', ['unworn', 'frequent', 'recent']],
    ['mostWorn', ['frequent', 'recent', 'unworn']],
    ['leastWorn', ['unworn', 'recent', 'frequent']],
    ['lastWorn', ['recent', 'frequent', 'unworn']],
  ])('%s', (sort, expectedIds) => {
    expect(listIds(sortPieces(pieces, sort))).toEqual(expectedIds);
  });

  test('the order depends on neither the input order nor an edit', () => {
    fc.assert(
      fc.property(closetArbitrary, fc.constantFrom(...PIECE_SORTS), (closet, sort) => {
        const editedCloset = [...closet]
          .reverse()
          .map((piece, index) => ({ ...piece, name: `Name ${index}`, updatedAt: new Date(index).toISOString() }));
        expect(listIds(sortPieces(editedCloset, sort))).toEqual(listIds(sortPieces(Object.freeze(closet), sort)));
      }),
    );
  });
});
