import type pg from 'pg';
import { createFieldError } from '../../http/apiError.ts';
import { markRecordsChanged, withOwnerLock } from '../sync/changeLog.ts';
import { deleteWear, insertWear, pieceStore, type PieceRow } from './repository.ts';

/** The largest time zone offset is 14 hours; one more day admits a device whose clock runs a day fast. */
const MAX_FUTURE_OFFSET_MS = (14 + 24) * 60 * 60 * 1000;

interface Wear {
  id: string;
  date: string;
}

function writeWear(pool: pg.Pool, ownerId: string, { id, date }: Wear, writeRow: typeof insertWear): Promise<PieceRow> {
  return withOwnerLock(pool, ownerId, async (client) => {
    const currentRow = await pieceStore.requireRow(client, ownerId, id);
    if (!(await writeRow(client, id, date))) return currentRow;
    await markRecordsChanged(client, 'piece', ownerId, [id]);
    return pieceStore.requireRow(client, ownerId, id);
  });
}

export async function addWear(pool: pg.Pool, ownerId: string, wear: Wear): Promise<PieceRow> {
  if (Date.parse(wear.date) > Date.now() + MAX_FUTURE_OFFSET_MS) {
    throw createFieldError('date', 'Choose today or an earlier day.');
  }
  return writeWear(pool, ownerId, wear, insertWear);
}

export function removeWear(pool: pg.Pool, ownerId: string, wear: Wear): Promise<PieceRow> {
  return writeWear(pool, ownerId, wear, deleteWear);
}
