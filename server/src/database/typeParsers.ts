import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
/** `pg.types.builtins` lists no array types. */
const TEXT_ARRAY: number = 1009;

const parseAnyTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const parseAnyTextArray: (text: string) => (string | null)[] = pg.types.getTypeParser(TEXT_ARRAY);

const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d(?:\.\d+)?\+00$/;
/** One dimension of unquoted elements, none of which is NULL. */
const UNQUOTED_ARRAY_PATTERN = /^\{(?!.*NULL)[^"{]+\}$/s;

/** Returns the format of `Date.toISOString`. */
function parseTimestamp(text: string): string {
  if (!UTC_TIMESTAMP_PATTERN.test(text)) return parseAnyTimestamp(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

function parseTextArray(text: string): (string | null)[] {
  if (!UNQUOTED_ARRAY_PATTERN.test(text)) return parseAnyTextArray(text);
  // `split` takes twice as long on strings this short.
  const elements = [];
  let startIndex = 1;
  for (let commaIndex; (commaIndex = text.indexOf(',', startIndex)) !== -1; startIndex = commaIndex + 1) {
    elements.push(text.slice(startIndex, commaIndex));
  }
  elements.push(text.slice(startIndex, -1));
  return elements;
}

/**
 * Parses `timestamptz` as ISO text, `date` as text, and `bigint` and `numeric` as numbers. The usual forms of timestamps
 * and text arrays bypass pg's general parsers, which would take about half of the time spent on a page of pieces.
 */
export function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, parseTimestamp);
  parsers.setTypeParser(TEXT_ARRAY, parseTextArray);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}
