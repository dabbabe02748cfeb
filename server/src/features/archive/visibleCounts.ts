import type { MakerKind } from '@hemlore/contract';
import { buildProfileAccessCondition } from '../../access/conditions.ts';

// Stored counts cover every listed entry. These fragments subtract the entries that a block hides from the viewer ($1).

const BLOCKED_ENTRY_CONDITION = `entry.is_listed AND entry.contributor_id = ANY(ARRAY(
  SELECT member.id FROM users member
  WHERE member.id = ANY(ARRAY(
      SELECT blocked_id FROM blocks WHERE blocker_id = $1 UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1
    ))
    AND NOT ${buildProfileAccessCondition('member', '$1')}))`;

/** The viewer's entry count for the row `makers maker`. The subquery is uncorrelated, so it runs once per statement. */
export function buildVisibleMakerCount(kind: MakerKind): string {
  return `(maker.entry_count - coalesce(((
    SELECT jsonb_object_agg(key, entry_count) FROM (
      SELECT ${kind}_key AS key, count(*) AS entry_count FROM archive_entries entry
      WHERE ${BLOCKED_ENTRY_CONDITION} GROUP BY 1 HAVING count(${kind}_key) > 0
    ) blocked
  ) ->> maker.key)::integer, 0))`;
}

/**
 * Selects the rows of archive_counts that meet `condition`, with the viewer's entry counts.
 * `entryCondition` skips the blocked entries that cannot contribute to those rows.
 */
export function buildVisibleCountsQuery(condition: string, entryCondition = 'true'): string {
  return `
    SELECT facet, value, qualifier, sum(entry_count)::integer AS entry_count FROM (
      SELECT * FROM archive_counts WHERE ${condition}
      UNION ALL
      SELECT facet, value, qualifier, -1 FROM archive_entries entry, list_entry_facets(entry)
      WHERE ${BLOCKED_ENTRY_CONDITION} AND ${entryCondition} AND (${condition})
    ) counts GROUP BY facet, value, qualifier HAVING sum(entry_count) > 0`;
}
