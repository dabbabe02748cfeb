import {
  MAX_REPORT_GROUP_NOTE_COUNT,
  type ModerationAction,
  type Report,
  type ReportGroup,
  type ReportStatus,
} from '@hemlore/contract';
import { hideSelectivity } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import { buildPhotoReference } from '../media/photoUrls.ts';
import { buildMemberSummaryColumns, toMemberSummary, type MemberSummaryRow } from '../social/memberRows.ts';
import { REPORT_DETAIL_COLUMNS } from './repository.ts';
import { TARGET_DEFINITIONS } from './targetRepository.ts';

/** The member columns describe the target's owner. They are NULL for an entry without a contributor. */
type ReportGroupRow = Omit<Report, 'id'> &
  (MemberSummaryRow | { id: null }) &
  ({ action: ModerationAction; moderatorHandle: string | null; actedAt: string } | { action: null }) & {
    reportId: string;
    cursorTime: string;
    isVisible: boolean;
    title: string;
    description: string;
    photoKey: string | null;
    thumbhash: string | null;
    reportCount: number;
    /** `null` when every report has the same reason. */
    reasonCounts: ReportGroup['reasonCounts'] | null;
    notes: ReportGroup['notes'] | null;
  };

const GROUP_CONDITION = '(g.target_id, g.target_type, g.status) = (r.target_id, r.target_type, r.status)';
const FIRST_IN_GROUP_CONDITION = `r.id = (SELECT g.id FROM reports g WHERE ${GROUP_CONDITION} ORDER BY g.created_at, g.id LIMIT 1)`;

const TARGET_QUERY = Object.entries(TARGET_DEFINITIONS)
  .map(
    ([targetType, { table, ownerJoin, ownerAlias, accessCondition, previewColumns }]) => `
      SELECT ${accessCondition}, ${previewColumns}, ${buildMemberSummaryColumns(ownerAlias)}
      FROM ${table} target ${ownerJoin} WHERE r.target_type = '${targetType}' AND target.id = r.target_id`,
  )
  .join(' UNION ALL ');

const REASON_COUNTS_QUERY = `
  SELECT json_object_agg(reason, report_count)
  FROM (SELECT g.reason, count(*) AS report_count FROM reports g WHERE ${GROUP_CONDITION} GROUP BY g.reason) reasons`;

const NOTES_QUERY = `
  SELECT json_agg(report_note) FROM (
    SELECT g.id AS "reportId", (SELECT handle FROM users WHERE id = g.reporter_id) AS "reporterHandle", g.note AS text
    FROM reports g WHERE ${GROUP_CONDITION} AND g.note IS NOT NULL
    ORDER BY g.created_at DESC LIMIT ${MAX_REPORT_GROUP_NOTE_COUNT}
  ) report_note`;

/** Plain columns cost less than JSON, so only groups with several reasons or with notes build any. */
function prepareGroupsStatement(direction: 'ASC' | 'DESC') {
  const [operator, initialBound] = direction === 'ASC' ? ['>', '-infinity'] : ['<', 'infinity'];
  return prepareStatement(`
    SELECT r.id AS "reportId", ${REPORT_DETAIL_COLUMNS}, ${formatCursorTimestamp('r.status_changed_at')} AS "cursorTime",
      t.*, last_action.*, totals.report_count AS "reportCount",
      CASE WHEN totals.has_other_reason THEN (${REASON_COUNTS_QUERY}) END AS "reasonCounts",
      CASE WHEN totals.note_count > 0 THEN (${NOTES_QUERY}) END AS notes
    FROM reports r
    CROSS JOIN LATERAL (${TARGET_QUERY} LIMIT 1) t ("isVisible", title, description, "photoKey", thumbhash)
    CROSS JOIN LATERAL (
      SELECT count(*) AS report_count, count(g.note) AS note_count, bool_or(g.reason <> r.reason) AS has_other_reason
      FROM reports g WHERE ${GROUP_CONDITION}
    ) totals
    LEFT JOIN LATERAL (
      SELECT a.action, (SELECT handle FROM users WHERE id = a.moderator_id) AS "moderatorHandle", a.created_at AS "actedAt"
      FROM moderation_actions a WHERE (a.target_id, a.target_type) = (r.target_id, r.target_type)
      ORDER BY a.id DESC LIMIT 1
    ) last_action ON true
    WHERE r.status = $2 AND (r.status_changed_at, r.id) ${operator} (coalesce($4::timestamptz, '${initialBound}'), $5)
      AND ${hideSelectivity(FIRST_IN_GROUP_CONDITION)}
    ORDER BY r.status_changed_at ${direction}, r.id ${direction}
    LIMIT (SELECT $3::integer)`);
}

const OLDEST_FIRST_STATEMENT = prepareGroupsStatement('ASC');
const NEWEST_FIRST_STATEMENT = prepareGroupsStatement('DESC');

function omitReporters(row: ReportGroupRow): ReportGroupRow {
  return { ...row, reporterId: null, notes: row.notes && row.notes.map((note) => ({ ...note, reporterHandle: null })) };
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
  return rows.map((row) => (row.id === moderatorId ? omitReporters(row) : row));
}

function toPreview(publicUrl: string, { title, description, photoKey, thumbhash }: ReportGroupRow) {
  const hasPhoto = photoKey !== null && thumbhash !== null;
  return { title, description, photo: hasPhoto ? buildPhotoReference(publicUrl, photoKey, thumbhash) : null };
}

export function toReportGroup(publicUrl: string, row: ReportGroupRow): ReportGroup {
  return {
    id: row.reportId,
    reporterId: row.reporterId,
    targetType: row.targetType,
    targetId: row.targetId,
    reason: row.reason,
    note: row.note,
    status: row.status,
    createdAt: row.createdAt,
    reportCount: row.reportCount,
    reasonCounts: row.reasonCounts ?? { [row.reason]: row.reportCount },
    notes: row.notes ?? [],
    owner: row.id === null ? null : toMemberSummary(publicUrl, row),
    preview: row.isVisible ? toPreview(publicUrl, row) : null,
    lastAction: row.action && { action: row.action, moderatorHandle: row.moderatorHandle, createdAt: row.actedAt },
  };
}
