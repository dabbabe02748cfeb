import type { CreateReportBody, ModerationAction, Report, ReportStatus, ReportTarget } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { queryOptionalRow, queryRows } from '../../database/queries.ts';
import { TARGET_DEFINITIONS } from './targetRepository.ts';

export const REPORT_DETAIL_COLUMNS = `r.reporter_id AS "reporterId", r.target_type AS "targetType",
  r.target_id AS "targetId", r.reason, r.note, r.status, r.created_at AS "createdAt"`;
const REPORT_COLUMNS = `r.id, ${REPORT_DETAIL_COLUMNS}`;

/** Updates the reporter's open report on the same target, if any. Returns `undefined` if the target was deleted. */
export function upsertReport(database: Database, reporterId: string, body: CreateReportBody) {
  return queryOptionalRow<Report>(
    database,
    `INSERT INTO reports AS r (reporter_id, target_type, target_id, reason, note)
     SELECT $1, $2, id, $4, $5 FROM ${TARGET_DEFINITIONS[body.targetType].table} WHERE id = $3 FOR KEY SHARE
     ON CONFLICT (reporter_id, target_type, target_id) WHERE status = 'open'
     DO UPDATE SET reason = excluded.reason, note = coalesce(excluded.note, r.note)
     RETURNING ${REPORT_COLUMNS}`,
    [reporterId, body.targetType, body.targetId, body.reason, body.note],
  );
}

export function findReport(database: Database, reportId: string) {
  return queryOptionalRow<Report>(database, `SELECT ${REPORT_COLUMNS} FROM reports r WHERE r.id = $1`, [reportId]);
}

/** Serializes moderation of one target, including an archive entry that has no owner row to lock. */
export async function lockTargetReports(client: Database, { targetId }: ReportTarget): Promise<void> {
  await client.query(`SELECT pg_advisory_xact_lock(hashtextextended('reports:' || $1, 0))`, [targetId]);
}

/** Sets `status` on `report` and on every report that shares its target and its current status. */
export async function updateReportGroupStatus(client: Database, report: Report, status: ReportStatus): Promise<void> {
  await client.query(
    `UPDATE reports SET status = $4, status_changed_at = now()
     WHERE target_type = $1 AND target_id = $2 AND status IN ($3, $4)`,
    [report.targetType, report.targetId, report.status, status],
  );
}

export function findLastHideAction(database: Database, { targetType, targetId }: ReportTarget) {
  return queryOptionalRow<{ moderatorId: string | null }>(
    database,
    `SELECT moderator_id AS "moderatorId" FROM moderation_actions
     WHERE target_type = $1 AND target_id = $2 AND action = 'hide' ORDER BY id DESC LIMIT 1`,
    [targetType, targetId],
  );
}

/**
 * Gives each entry that is hidden only through the profile of `contributorId` an actioned report of its own, so that it
 * can still be restored after that profile and its reports are deleted.
 */
export async function insertHiddenEntryReports(client: Database, contributorId: string): Promise<void> {
  await client.query(
    `INSERT INTO reports (target_type, target_id, reason, status)
     SELECT 'entry', id, 'other', 'actioned' FROM archive_entries
     WHERE contributor_id = $1 AND is_contributor_hidden AND NOT is_hidden`,
    [contributorId],
  );
}

export async function insertModerationAction(
  client: Database,
  moderatorId: string,
  action: ModerationAction,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  await client.query(
    'INSERT INTO moderation_actions (moderator_id, action, target_type, target_id) VALUES ($1, $2, $3, $4)',
    [moderatorId, action, targetType, targetId],
  );
}

export function setModeratorFlag(database: Database, handle: string, isModerator: boolean) {
  return queryOptionalRow<{ handle: string }>(
    database,
    'UPDATE users SET is_moderator = $2 WHERE lower(handle) = $1 RETURNING handle',
    [handle.toLowerCase(), isModerator],
  );
}

export function listModerators(database: Database) {
  return queryRows<{ handle: string }>(database, 'SELECT handle FROM users WHERE is_moderator ORDER BY lower(handle)');
}
