import type { ArchiveFacets } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRow } from '../../database/queries.ts';
import { buildVisibleMakerCount, buildVisibleCountsQuery } from './visibleCounts.ts';

const MAX_TAG_FACET_COUNT = 200;

function buildFacetColumn(facet: string): string {
  return `ARRAY(
    SELECT json_build_object('value', value, 'entryCount', entry_count)
    FROM visible_counts WHERE facet = '${facet}' ORDER BY entry_count DESC, value
  ) AS ${facet}`;
}

const GET_FACETS_STATEMENT = prepareStatement(`
  WITH common_tags AS (
    SELECT value FROM archive_counts WHERE facet = 'tag' ORDER BY entry_count DESC, value LIMIT ${MAX_TAG_FACET_COUNT}
  ), visible_counts AS (
    ${buildVisibleCountsQuery(`facet IN ('category', 'colour', 'decade') OR facet = 'tag' AND value IN (TABLE common_tags)`)}
  )
  SELECT
    (SELECT coalesce(sum(entry_count), 0) FROM visible_counts WHERE facet = 'category') AS "entryCount",
    (SELECT count(*) FROM makers maker WHERE kind = 'brand' AND ${buildVisibleMakerCount('brand')} > 0) AS "brandCount",
    ${['category', 'colour', 'decade', 'tag'].map(buildFacetColumn).join(', ')}`);

export function getArchiveFacets(database: Database, viewerId: string): Promise<ArchiveFacets> {
  return queryRow(database, GET_FACETS_STATEMENT, [viewerId]);
}
