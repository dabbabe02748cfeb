import { encodeCursor } from '../../src/http/cursor.ts';

export const nestArrays = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

const MALFORMED_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [null], { toString: 1, length: 1e9 }, JSON.parse(nestArrays(200))],
  ...[0, -1, 0.5, 32_768, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u200b', '\u0301', '\uffff', '\r\nX-Header: 1'],
  // These grow under case folding or normalization, or take more bytes than characters.
  ...['İ', 'ß', 'ﷺ', '한', '👗'].map((character) => character.repeat(20)),
  ...['x'.repeat(5000), 'ﷺ'.repeat(60), 'a b '.repeat(200)],
  ...["'; SELECT 1 --", '%_\\', '{"a",NULL}', '(a:* & !', '$1', '../x', '__proto__', 'constructor'],
  ...['NaN', '1e400', '9'.repeat(15), '9'.repeat(30), '999999999,999', '0000', '9990'],
  ...['0000-01-01', '2025-02-30', '9999-12-31', '1970-01-01T00:00:00+23:59', '9998-12-31T23:59:59.999999-23:59'],
  ...['0001-01-01T00:00:00Z', '9999-12-31T23:59:59.999999Z', '2016-12-31T23:59:60Z'],
  ...['00000000-0000-0000-0000-000000000000', 'ABCDEF01-2345-4678-89AB-CDEF01234567'],
];

/** Returns replacements for `value`: unrelated values, corruptions of it and, in an array, of each element. */
export function mutateValue(value: unknown): unknown[] {
  const mutations = [...MALFORMED_VALUES, [value, value]];
  if (typeof value === 'string') mutations.push(`${value}\0`, `${value}\ud800`, value.toUpperCase(), value.slice(1));
  if (Array.isArray(value)) {
    mutations.push([...value, ...value], Array(300).fill(value[0]));
    for (const [index, element] of value.entries()) {
      mutations.push(...mutateValue(element).map((mutation) => value.with(index, mutation)));
    }
  }
  return mutations;
}

/** Returns well-encoded keyset cursors in which one value of `cursor` is replaced by another of the same type. */
export function mutateCursor(cursor: string): string[] {
  const values: (string | number)[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return values.flatMap((value, index) =>
    mutateValue(value)
      .filter((mutation): mutation is typeof value => typeof mutation === typeof value)
      .map((mutation) => encodeCursor(values.with(index, mutation))),
  );
}
