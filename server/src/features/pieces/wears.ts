import type pg from 'pg';
import { createFieldError } from '../../http/apiError.ts';
import { markRecordsChanged, withOwnerLock } from '../sync/changeLog.ts';
import { pieceStore, type PieceRow } from './repository.ts';

/** The largest time zone offset is 14 hours; one more day admits a device whose clock runs a day fast. */
const MAX_FUTURE_OFFSET_MS = (14 + 24) * 60 * 60 * 1000;

interface Wear {
  id: string;
  date: string;
}

function writeWear(pool: pg.Pool, ownerId: string, { id, date }: Wear, statement: string): Promise<PieceRow> {
  return withOwnerLock(pool, ownerId, async (client) => {
    const currentRow = await pieceStore.requireRow(client, ownerId, id);
    const { rowCount } = await client.query(statement, [id, date]);
    if (rowCount === 0) return currentRow;
    await markRecordsChanged(client, 'piece', ownerId, [id]);
    return pieceStore.requireRow(client, ownerId, id);
  });
}

export async function addWear(pool: pg.Pool, ownerId: string, wear: Wear): Promise<PieceRow> {
  if (Date.parse(wear.date) > Date.now() + MAX_FUTURE_OFFSET_MS) {
    throw createFieldError('date', 'Choose today or an earlier day.');
  }
  return writeWear(pool, ownerId, wear, 'INSERT INTO wears (piece_id, worn_on) VALUES ($1, $2) ON CONFLICT DO NOTHING');
}

export function removeWear(pool: pg.Pool, ownerId: string, wear: Wear): Promise<PieceRow> {
  return writeWear(pool, ownerId, wear, 'DELETE FROM wears WHERE piece_id = $1 AND worn_on = $2');
}
