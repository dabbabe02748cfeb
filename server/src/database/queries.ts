import { createHash } from 'node:crypto';
import pg from 'pg';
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

/** Calls `visitRow` with each row as it arrives, and retains none. */
export async function visitRows<Row extends pg.QueryResultRow>(
  pool: pg.Pool,
  statement: PreparedStatement,
  values: unknown[],
  visitRow: (row: Row) => void,
): Promise<void> {
  const client = await pool.connect();
  try {
    await new Promise<void>((resolve, reject) => {
      // With `query_timeout`, pg emits no error event, and collects the rows even though they have a listener.
      const query = new pg.Query<Row>({ ...statement, values }, (error) => (error ? reject(error) : resolve()));
      client.query(query).on('row', (row, result) => {
        result?.rows.pop();
        // pg does not catch a listener's exception, which would end the process.
        try {
          visitRow(row);
        } catch (error) {
          reject(error);
        }
      });
    });
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
