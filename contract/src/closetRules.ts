import type { OutfitFields } from './outfit.ts';
import type { Piece, PieceFields } from './piece.ts';

/** The values of fields that a create omits. An omitted `visibility` takes the owner's default. */
export const PIECE_FIELD_DEFAULTS: Omit<PieceFields, 'name' | 'category' | 'photoKey' | 'visibility'> = {
  brand: null,
  designer: null,
  yearOrSeason: null,
  colours: [],
  tags: [],
  season: [],
  size: null,
  inRotation: false,
  notes: null,
  purchasePrice: null,
  lifecycleStatus: 'active',
};

export const OUTFIT_FIELD_DEFAULTS: Omit<OutfitFields, 'name' | 'pieceIds'> = {
  occasion: '',
  mood: null,
  rationale: '',
  visibility: 'private',
};

/** Returns a copy of `record` with the values of `changes` that are not `undefined`. */
export function applyFieldChanges<Fields extends object>(record: Fields, changes: NoInfer<Partial<Fields>>): Fields {
  return { ...record, ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)) };
}

/** Takes a piece that is not active out of the rotation. */
export function applyLifecycleRule<Fields extends Pick<PieceFields, 'inRotation' | 'lifecycleStatus'>>(
  piece: Fields,
): Fields {
  return piece.inRotation && piece.lifecycleStatus !== 'active' ? { ...piece, inRotation: false } : piece;
}

/** Returns `timestamp` as UTC ISO text, or `nowMs` when `timestamp` is later. */
export function clampTimestamp(timestamp: string, nowMs: number): string {
  return new Date(Math.min(Date.parse(timestamp), nowMs)).toISOString();
}

/** Field values with the time of the write that set each. All times are UTC ISO text, which sorts by time. */
export interface VersionedFields<Fields> {
  fields: Fields;
  /** A field without an entry was last written at `createdAt`. */
  fieldTimestamps: Record<string, string>;
  createdAt: string;
  updatedAt: string;
}

/**
 * Applies each value of `changes` whose field has no write later than `writtenAt`; a tie goes to `changes`.
 * Returns `current` itself when no field is written.
 */
export function mergeFieldChanges<Fields extends object>(
  current: VersionedFields<Fields>,
  changes: NoInfer<Partial<Fields>>,
  writtenAt: string,
): VersionedFields<Fields> {
  const acceptedEntries = Object.entries(changes).filter(
    ([name, value]) => value !== undefined && writtenAt >= (current.fieldTimestamps[name] ?? current.createdAt),
  );
  if (acceptedEntries.length === 0) return current;
  return {
    fields: { ...current.fields, ...Object.fromEntries(acceptedEntries) },
    fieldTimestamps: {
      ...current.fieldTimestamps,
      ...Object.fromEntries(acceptedEntries.map(([name]) => [name, writtenAt])),
    },
    createdAt: current.createdAt,
    updatedAt: writtenAt > current.updatedAt ? writtenAt : current.updatedAt,
  };
}

/** Orders `currentIds` as in `requestedIds`; ids that `requestedIds` omits follow in their current order. */
export function orderRotation(currentIds: readonly string[], requestedIds: readonly string[]): string[] {
  return [...new Set([...requestedIds.filter((id) => currentIds.includes(id)), ...currentIds])];
}

export function summarizeWears(dates: readonly string[]): Pick<Piece, 'wearDates' | 'wearCount' | 'lastWornAt'> {
  const wearDates = [...new Set(dates)].sort();
  return { wearDates, wearCount: wearDates.length, lastWornAt: wearDates[wearDates.length - 1] ?? null };
}
