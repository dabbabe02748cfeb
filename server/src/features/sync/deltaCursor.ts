import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow } from '../../database/queries.ts';

// tableoid changes the epoch after a restore from a dump that includes the row.
const GET_EPOCH_STATEMENT = prepareStatement('SELECT left(md5(concat(id, tableoid)), 12) AS epoch FROM sync_epoch');

async function getOrCreateEpoch(database: Database): Promise<string> {
  const row = await queryOptionalRow<{ epoch: string }>(database, GET_EPOCH_STATEMENT);
  if (row) return row.epoch;
  await database.query('INSERT INTO sync_epoch DEFAULT VALUES ON CONFLICT DO NOTHING');
  return (await queryRow<{ epoch: string }>(database, GET_EPOCH_STATEMENT)).epoch;
}

/** A restore rewinds the change sequences, so a `cursor` from another epoch reads from the start. */
export async function resolveDeltaCursor(database: Database, cursor = '') {
  const epoch = await getOrCreateEpoch(database);
  const [sequence, cursorEpoch = epoch] = cursor.split('.');
  const isReset = cursorEpoch !== epoch;
  return {
    isReset,
    startSequence: isReset ? 0 : Number(sequence),
    formatCursor: (lastSequence: number) => `${lastSequence}.${epoch}`,
  };
}
