import { vi } from 'vitest';
import type { Database } from '../../src/database/pool.ts';

/** Waits until at least `statementCount` statements in the current database are waiting for a lock. */
export async function waitUntilBlocked(database: Database, statementCount: number): Promise<void> {
  async function countBlockedStatements(): Promise<number> {
    // A transaction would otherwise keep reading its first snapshot of pg_stat_activity.
    await database.query('SELECT pg_stat_clear_snapshot()');
    const { rows } = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length;
  }
  await vi.waitUntil(async () => (await countBlockedStatements()) >= statementCount, { timeout: 50_000 });
}
