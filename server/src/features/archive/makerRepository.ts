import {
  createMakerKey,
  listTokenPrefixes,
  MAKER_KINDS,
  tokenizeMakerName,
  type Maker,
  type MakerKind,
  type MakerListQuery,
  type MakerSummary,
} from '@hemlore/contract';
import { buildEntryAccessCondition } from '../../access/conditions.ts';
import { createParameterList } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRows } from '../../database/queries.ts';
import { buildSearchCondition, EXACT_MATCH_RANK } from '../search/searchCondition.ts';
import { UNDATED_TIMELINE_YEAR } from './listRepository.ts';
import { buildVisibleMakerCount, buildVisibleCountsQuery } from './visibleCounts.ts';

export interface MakerRow extends Omit<Maker, 'cover'> {
  photoKey: string;
  thumbhash: string;
  /** Precedes `key` in the sort order. */
  rank: number;
}

export async function upsertMakers(database: Database, names: Record<MakerKind, string | null>): Promise<void> {
  for (const kind of MAKER_KINDS) {
    const name = names[kind];
    if (name === null) continue;
    await database.query(
      `INSERT INTO makers (kind, key, name, search_prefixes) VALUES ($1, $2, $3, $4)
       ON CONFLICT (kind, key) DO UPDATE
       SET search_prefixes = ARRAY(SELECT DISTINCT unnest(makers.search_prefixes || excluded.search_prefixes))
       WHERE NOT makers.search_prefixes @> excluded.search_prefixes`,
      [kind, createMakerKey(name), name, listTokenPrefixes(tokenizeMakerName(name))],
    );
  }
}

/** `OFFSET 0` stops the planner from copying the count's subquery into each place that reads `entry_count`. */
function buildMakersQuery(kind: MakerKind, condition: string): string {
  return `SELECT kind, key, name, ${buildVisibleMakerCount(kind)} AS entry_count FROM makers maker
    WHERE kind = '${kind}' AND ${condition} ORDER BY key OFFSET 0`;
}

/**
 * Adds the cover and years to the makers that `makersSql` selects. They come from listed entries; a maker without
 * any is returned only to a viewer who may see one of its hidden entries.
 */
function buildMakerRowsQuery(kind: MakerKind, makersSql: string): string {
  const entryCondition = `entry.${kind}_key = maker.key AND (entry.is_listed OR maker.entry_count = 0)
    AND ${buildEntryAccessCondition('entry', '$1')}`;
  return `
    SELECT maker.kind, maker.key, maker.name, maker.entry_count AS "entryCount", maker.rank, cover.*, (
      SELECT year FROM archive_entries entry WHERE ${entryCondition} AND timeline_year < ${UNDATED_TIMELINE_YEAR}
      ORDER BY timeline_year DESC LIMIT 1
    ) AS "lastYear"
    FROM (${makersSql}) maker, LATERAL (
      SELECT year AS "firstYear", photo_key AS "photoKey", thumbhash FROM archive_entries entry
      WHERE ${entryCondition} ORDER BY timeline_year, sequence_number LIMIT 1
    ) cover`;
}

/** Lists up to `limit + 1` makers: A–Z without `q`; with it, an exact match first and the rest by entry count. */
export function listMakers(
  database: Database,
  viewerId: string,
  kind: MakerKind,
  { q, fromLetter = '', limit }: MakerListQuery,
  [afterRank, afterKey]: [number, string] = [EXACT_MATCH_RANK, ''],
): Promise<MakerRow[]> {
  const parameters = createParameterList([viewerId]);
  const lowerKey = parameters.add(afterKey, 'text');
  // The A–Z page keeps the order of `buildMakersQuery`; a second ORDER BY would make the planner read every maker.
  const pageSql =
    q === ''
      ? `SELECT *, 0 AS rank
         FROM (${buildMakersQuery(kind, `key > ${lowerKey} AND key >= ${parameters.add(fromLetter, 'text')}`)}) maker
         WHERE entry_count > 0`
      : `SELECT * FROM (
           SELECT *, CASE key WHEN ${parameters.add(createMakerKey(q), 'text')} THEN ${EXACT_MATCH_RANK} ELSE -entry_count END AS rank
           FROM (${buildMakersQuery(kind, buildSearchCondition('maker', q, parameters))}) maker
         ) maker
         WHERE entry_count > 0 AND (rank, key) > (${parameters.add(afterRank, 'integer')}, ${lowerKey}) ORDER BY rank, key`;
  const sql = buildMakerRowsQuery(kind, `${pageSql} LIMIT ${parameters.add(limit + 1, 'integer')}`);
  return queryRows(database, prepareStatement(sql), parameters.values);
}

export function findMaker(
  database: Database,
  viewerId: string,
  kind: MakerKind,
  key: string,
): Promise<MakerRow | undefined> {
  const sql = buildMakerRowsQuery(kind, `SELECT *, 0 AS rank FROM (${buildMakersQuery(kind, 'key = $2')}) maker`);
  return queryOptionalRow(database, prepareStatement(sql), [viewerId, key]);
}

/** Lists a brand's designers or a designer's brands, by the count of their shared entries. */
export function listRelatedMakers(
  database: Database,
  viewerId: string,
  kind: MakerKind,
  key: string,
  limit: number,
): Promise<MakerSummary[]> {
  const sql = `
    SELECT maker.kind, maker.key, maker.name, relation.entry_count AS "entryCount"
    FROM (${buildVisibleCountsQuery(`facet = '${kind}_relation' AND value = $2`, `entry.${kind}_key = $2`)}) relation
    JOIN makers maker ON maker.kind = $3 AND maker.key = relation.qualifier
    ORDER BY relation.entry_count DESC, maker.key LIMIT $4`;
  return queryRows(database, prepareStatement(sql), [viewerId, key, kind === 'brand' ? 'designer' : 'brand', limit]);
}
