import {
  CATEGORIES,
  COLOURS,
  LIFECYCLE_STATUSES,
  PIECE_FIELD_DEFAULTS,
  SEASONS,
  VISIBILITIES,
} from '@hemlore/contract';
import fc from 'fast-check';
import type { ClosetPiece } from '../../src/sync/closetTypes';

export const TODAY = '2027-01-07';

export function buildPiece(fields: Partial<ClosetPiece>) {
  return {
    ...PIECE_FIELD_DEFAULTS,
    category: 'top',
    visibility: 'private',
    wearCount: 0,
    lastWornAt: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  } as ClosetPiece;
}

export const listIds = (pieces: readonly ClosetPiece[]) => pieces.map(({ id }) => id);

const TAGS = ['work', 'vintage', 'constructor', '__proto__'];

export const closetArbitrary = fc
  .array(
    fc.record({
      category: fc.constantFrom(...CATEGORIES),
      colours: fc.subarray([...COLOURS], { maxLength: 4 }),
      tags: fc.subarray(TAGS),
      season: fc.subarray([...SEASONS]),
      brand: fc.constantFrom(null, 'A.P.C.', 'apc', 'Tern'),
      visibility: fc.constantFrom(...VISIBILITIES),
      lifecycleStatus: fc.constantFrom(...LIFECYCLE_STATUSES),
      inRotation: fc.boolean(),
      wearCount: fc.nat(3),
      lastWornAt: fc.constantFrom(null, TODAY, '2026-11-20', '2025-01-01'),
      createdAt: fc.constantFrom('2026-01-01T00:00:00.000Z', '2026-06-01T00:00:00.000Z'),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((records) => records.map((fields, index) => buildPiece({ ...fields, id: `piece-${index}` })));

export const filtersArbitrary = fc
  .array(
    fc.oneof(
      fc.record({ category: fc.subarray([...CATEGORIES]) }),
      fc.record({ colour: fc.subarray([...COLOURS]) }),
      fc.record({ tag: fc.subarray(TAGS) }),
      fc.record({ season: fc.subarray([...SEASONS]) }),
      fc.record({ rotation: fc.subarray(['inRotation']) }),
      fc.record({ brand: fc.subarray(['apc', 'tern']) }),
      fc.record({ wear: fc.subarray(['last30Days', 'last90Days', 'over90Days', 'never']) }),
      fc.record({ visibility: fc.subarray([...VISIBILITIES]) }),
      fc.record({ status: fc.subarray([...LIFECYCLE_STATUSES]) }),
    ),
    { maxLength: 3 },
  )
  .map((groups) => Object.assign({}, ...groups));
