import type { Page } from '@hemlore/contract';
import { z } from 'zod';
import { createFieldError } from './apiError.ts';

type CursorValues = readonly (string | number | boolean | null)[];

/** Stays text, because a JavaScript `Date` drops the microseconds that a keyset comparison needs. */
export const cursorTimestampSchema = z.iso
  .datetime()
  .max(27)
  .refine((text) => text >= '0001');
export const timeAndIdCursorSchema = z.tuple([cursorTimestampSchema, z.guid()]);

/** Returns SQL that formats the `timestamptz` `expression` for `cursorTimestampSchema`. */
export function formatCursorTimestamp(expression: string): string {
  return `to_char((${expression}) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
}

export function encodeCursor(values: CursorValues): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** PostgreSQL text cannot hold U+0000. */
function rejectNulCharacters(_key: string, value: unknown): unknown {
  if (typeof value === 'string' && value.includes('\0')) throw new Error('cursor value contains U+0000');
  return value;
}

/** Returns `undefined` for an absent or empty `cursor`, and throws `validation_failed` for a malformed one. */
export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString(), rejectNulCharacters));
  } catch {
    throw createFieldError('cursor', 'cursor must be a nextCursor value');
  }
}

/** Builds a page from the result of a query that asked for `limit + 1` rows. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getCursorValues: (row: Row) => CursorValues,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(getCursorValues(lastRow)),
  };
}
