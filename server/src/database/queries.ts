import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { Database } from './pool.ts';

export interface PreparedStatement {
  name: string;
  text: string;
}
type Statement = string | PreparedStatement;

/** Names a statement so that each connection parses it once. `text` must come from a bounded set of strings. */
export function prepareStatement(text: string): PreparedStatement {
  return { name: createHash('sha256').update(text).digest('base64url'), text };
}

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Database,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const queryConfig = typeof statement === 'string' ? { text: statement, values } : { ...statement, values };
  return (await database.query<Row>(queryConfig)).rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  database: Database,
  statement: Statement,
  values?: unknown[],
): Promise<Row | undefined> {
  return (await queryRows<Row>(database, statement, values))[0];
}

export async function queryRow<Row extends pg.QueryResultRow>(
  database: Database,
  statement: Statement,
  values?: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement, values);
  if (!row) throw new Error('statement returned 0 rows, expected 1');
  return row;
}
