import type { Database } from './pool.ts';

/** Maps column names, which must be literals in the source code, to the values that are sent as parameters. */
export type ColumnValues = Record<string, unknown>;

/** Inserts a row, and returns `false` when its `id` already exists. */
export async function insertRow(database: Database, tableName: string, columnValues: ColumnValues): Promise<boolean> {
  const columnNames = Object.keys(columnValues);
  const placeholders = columnNames.map((_name, index) => `$${index + 1}`);
  const { rowCount } = await database.query(
    `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${placeholders.join()}) ON CONFLICT (id) DO NOTHING`,
    Object.values(columnValues),
  );
  return rowCount === 1;
}

/** Sets the columns whose value is not `undefined` in the row with `id`. */
export async function updateRow(
  database: Database,
  tableName: string,
  id: string,
  columnValues: ColumnValues,
): Promise<void> {
  const entries = Object.entries(columnValues).filter(([, value]) => value !== undefined);
  if (entries.length === 0) return;
  const assignments = entries.map(([columnName], index) => `${columnName} = $${index + 2}`);
  await database.query(`UPDATE ${tableName} SET ${assignments.join()} WHERE id = $1`, [
    id,
    ...entries.map(([, value]) => value),
  ]);
}
