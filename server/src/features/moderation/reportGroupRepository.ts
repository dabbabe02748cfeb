import { MAX_REPORT_GROUP_NOTE_COUNT, type ReportGroup, type ReportStatus } from '@hemlore/contract';
import { hideSelectivity } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import { buildPhotoReference } from '../media/photoUrls.ts';
import { buildMemberSummaryColumns, toMemberSummary, type MemberSummaryRow } from '../social/memberRows.ts';
import { REPORT_COLUMNS } from './repository.ts';
import { TARGET_DEFINITIONS } from './targetRepository.ts';

interface PreviewRow {
  title: string;
  description: string;
  photoKey: string | null;
  thumbhash: string | null;
}

interface ReportGroupRow extends Omit<ReportGroup, 'owner' | 'preview'> {
  owner: MemberSummaryRow | null;
  preview: PreviewRow | null;
  cursorTime: string;
}

const GROUP_CONDITION = '(g.target_id, g.target_type, g.status) = (r.target_id, r.target_type, r.status)';
const FIRST_IN_GROUP_CONDITION = `r.id = (SELECT g.id FROM reports g WHERE ${GROUP_CONDITION} ORDER BY g.created_at, g.id LIMIT 1)`;

const TARGET_QUERY = Object.entries(TARGET_DEFINITIONS)
  .map(
    ([targetType, { table, ownerId, accessCondition, previewColumns }]) => `
      SELECT ${ownerId} AS owner_id,
        (SELECT to_json(preview) FROM (SELECT ${previewColumns}) preview (title, description, "photoKey", thumbhash)
         WHERE ${accessCondition}) AS preview
      FROM ${table} target WHERE r.target_type = '${targetType}' AND target.id = r.target_id`,
  )
  .join(' UNION ALL ');

function prepareGroupsStatement(direction: 'ASC' | 'DESC') {
  const [operator, initialBound] = direction === 'ASC' ? ['>', '-infinity'] : ['<', 'infinity'];
  return prepareStatement(`
    SELECT ${REPORT_COLUMNS}, ${formatCursorTimestamp('r.status_changed_at')} AS "cursorTime", t.preview, totals.*,
      (SELECT to_json(member) FROM (SELECT ${buildMemberSummaryColumns('u')} FROM users u WHERE u.id = t.owner_id) member)
        AS owner,
      (SELECT coalesce(json_agg(report_note), '[]') FROM (
         SELECT g.id AS "reportId", u.handle AS "reporterHandle", g.note AS text
         FROM reports g LEFT JOIN users u ON u.id = g.reporter_id
         WHERE ${GROUP_CONDITION} AND g.note IS NOT NULL
         ORDER BY g.created_at DESC LIMIT ${MAX_REPORT_GROUP_NOTE_COUNT}
       ) report_note) AS notes,
      (SELECT json_build_object(
         'action', a.action, 'moderatorHandle', u.handle, 'createdAt', ${formatCursorTimestamp('a.created_at')})
       FROM moderation_actions a LEFT JOIN users u ON u.id = a.moderator_id
       WHERE (a.target_id, a.target_type) = (r.target_id, r.target_type)
       ORDER BY a.id DESC LIMIT 1) AS "lastAction"
    FROM reports r, LATERAL (${TARGET_QUERY} LIMIT 1) t, LATERAL (
      SELECT sum(report_count) AS "reportCount", json_object_agg(reason, report_count) AS "reasonCounts"
      FROM (SELECT g.reason, count(*) AS report_count FROM reports g WHERE ${GROUP_CONDITION} GROUP BY g.reason) reasons
    ) totals
    WHERE r.status = $2 AND (r.status_changed_at, r.id) ${operator} (coalesce($4::timestamptz, '${initialBound}'), $5)
      AND ${hideSelectivity(FIRST_IN_GROUP_CONDITION)}
    ORDER BY r.status_changed_at ${direction}, r.id ${direction}
    LIMIT (SELECT $3::integer)`);
}

const OLDEST_FIRST_STATEMENT = prepareGroupsStatement('ASC');
const NEWEST_FIRST_STATEMENT = prepareGroupsStatement('DESC');

function omitReporters(row: ReportGroupRow): ReportGroupRow {
  return { ...row, reporterId: null, notes: row.notes.map((note) => ({ ...note, reporterHandle: null })) };
}

/** Reporters stay anonymous to the owner of the target, also when the owner is a moderator. */
export async function listReportGroupRows(
  database: Database,
  moderatorId: string,
  status: ReportStatus,
  limit: number,
  cursor?: [string, string],
) {
  const statement = status === 'open' ? OLDEST_FIRST_STATEMENT : NEWEST_FIRST_STATEMENT;
  const values = [moderatorId, status, limit, cursor?.[0], cursor?.[1]];
  const rows = await queryRows<ReportGroupRow>(database, statement, values);
  return rows.map((row) => (row.owner?.id === moderatorId ? omitReporters(row) : row));
}

function toPreview(publicUrl: string, { title, description, photoKey, thumbhash }: PreviewRow) {
  const hasPhoto = photoKey !== null && thumbhash !== null;
  return { title, description, photo: hasPhoto ? buildPhotoReference(publicUrl, photoKey, thumbhash) : null };
}

export function toReportGroup(
  publicUrl: string,
  { owner, preview, cursorTime, ...group }: ReportGroupRow,
): ReportGroup {
  return {
    ...group,
    owner: owner && toMemberSummary(publicUrl, owner),
    preview: preview && toPreview(publicUrl, preview),
  };
}
