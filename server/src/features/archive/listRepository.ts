import { createMakerKey, type ArchiveFilters, type ArchiveQuery } from '@hemlore/contract';
import { buildEntryAccessCondition, buildProfileAccessCondition } from '../../access/conditions.ts';
import { createParameterList, hideSelectivity, type ParameterList } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';
import { buildSearchCondition } from '../search/searchCondition.ts';
import { buildEntryColumns, type EntryRow } from './entryRows.ts';
import { buildOrderedMatchesQuery } from './orderedMatches.ts';

export type EntryCriteria = ArchiveFilters & Pick<ArchiveQuery, 'q' | 'limit'>;

/** The `timeline_year` of an entry without a year. */
export const UNDATED_TIMELINE_YEAR = 32767;

/** Filters alone and one-letter queries match a large share of the entries, so they scan this many before using GIN. */
const DENSE_MATCH_SCAN_COUNT = 512;

const ENTRY_COLUMNS = buildEntryColumns('$1');
const ACCESS_CONDITION = buildEntryAccessCondition('entry', '$1');

/** Each expression is a column of archive_entries_search_index. */
function buildMatchConditions(criteria: EntryCriteria, parameters: ParameterList): string[] {
  const filters: [expression: string, values: string[] | undefined, sqlType: string][] = [
    ['ARRAY[entry.brand_key]', criteria.brand?.map(createMakerKey), 'text[]'],
    ['ARRAY[entry.designer_key]', criteria.designer?.map(createMakerKey), 'text[]'],
    ['ARRAY[entry.category]', criteria.category, 'text[]'],
    ['ARRAY[entry.year / 10 * 10]', criteria.decade, 'integer[]'],
    ['entry.colours', criteria.colour, 'text[]'],
    ['entry.tags', criteria.tag, 'text[]'],
  ];
  const conditions = filters
    .filter(([, values]) => values?.length)
    .map(([expression, values, sqlType]) => `${expression} && ${parameters.add(values, sqlType)}`);
  return criteria.q === '' ? conditions : [...conditions, buildSearchCondition('entry', criteria.q, parameters)];
}

/** Lists up to `limit + 1` matching entries that precede `beforeSequenceNumber`, newest first. */
export function listNewestEntries(
  database: Database,
  viewerId: string,
  criteria: EntryCriteria,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER,
): Promise<EntryRow[]> {
  const parameters = createParameterList([viewerId]);
  const upperBound = parameters.add(beforeSequenceNumber, 'bigint');
  const rowLimit = parameters.add(criteria.limit + 1, 'integer');
  const matchConditions = buildMatchConditions(criteria, parameters);
  const scanCount = criteria.q.length <= 1 ? DENSE_MATCH_SCAN_COUNT : 0;
  const pageCondition = `entry.sequence_number < ${upperBound} AND ${ACCESS_CONDITION}`;

  // `OFFSET 0` keeps the order of the matches, and limits the access check and the select list to one page of them.
  const sql =
    matchConditions.length === 0
      ? `SELECT ${ENTRY_COLUMNS} FROM archive_entries entry
         WHERE ${pageCondition} ORDER BY entry.sequence_number DESC LIMIT ${rowLimit}`
      : `SELECT entry.* FROM (
           SELECT row_id FROM (${buildOrderedMatchesQuery(matchConditions.join(' AND '), upperBound, scanCount)} OFFSET 0) entry
           WHERE ${pageCondition} LIMIT ${rowLimit}
         ) page, LATERAL (SELECT ${ENTRY_COLUMNS} FROM archive_entries entry WHERE ctid = page.row_id OFFSET 0) entry`;
  return queryRows(database, prepareStatement(sql), parameters.values);
}

/** Lists up to `limit + 1` entries of the one brand or designer in `criteria`, oldest first and undated last. */
export function listTimelineEntries(
  database: Database,
  viewerId: string,
  criteria: EntryCriteria,
  [afterYear, afterSequenceNumber]: [number, number] = [0, 0],
): Promise<EntryRow[]> {
  const parameters = createParameterList([viewerId]);
  const kind = criteria.brand?.length === 1 ? 'brand' : 'designer';
  const filterConditions = buildMatchConditions({ ...criteria, [kind]: undefined }, parameters);
  const conditions = [
    `entry.${kind}_key = ${parameters.add(criteria[kind]?.map(createMakerKey)[0], 'text')}`,
    `(entry.timeline_year, entry.sequence_number) >
       (${parameters.add(afterYear, 'smallint')}, ${parameters.add(afterSequenceNumber, 'bigint')})`,
    hideSelectivity([...filterConditions, ACCESS_CONDITION].join(' AND ')),
  ];
  const sql = `SELECT ${ENTRY_COLUMNS} FROM archive_entries entry WHERE ${conditions.join(' AND ')}
    ORDER BY entry.timeline_year, entry.sequence_number LIMIT ${parameters.add(criteria.limit + 1, 'integer')}`;
  return queryRows(database, prepareStatement(sql), parameters.values);
}

const LIST_PROFILE_ENTRIES_STATEMENT = prepareStatement(`
  SELECT ${ENTRY_COLUMNS} FROM archive_entries entry
  WHERE entry.contributor_id = (
      SELECT id FROM users member WHERE lower(handle) = lower($2 COLLATE "C") AND ${buildProfileAccessCondition('member', '$1')}
    )
    AND entry.sequence_number < (SELECT $3::bigint) AND ${hideSelectivity(ACCESS_CONDITION)}
  ORDER BY entry.sequence_number DESC LIMIT (SELECT $4::integer)`);

export function listProfileEntries(
  database: Database,
  viewerId: string,
  handle: string,
  limit: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER,
): Promise<EntryRow[]> {
  return queryRows(database, LIST_PROFILE_ENTRIES_STATEMENT, [viewerId, handle, beforeSequenceNumber, limit + 1]);
}
