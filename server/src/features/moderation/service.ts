import type { CreateReportBody, ModerationAction, Report, ReportStatus } from '@hemlore/contract';
import type pg from 'pg';
import { withTransaction, type Database } from '../../database/pool.ts';
import { ApiError, createFieldError, requireFound } from '../../http/apiError.ts';
import { lockUsers } from '../account/repository.ts';
import { markRecordsChanged } from '../sync/changeLog.ts';
import {
  findLastHideAction,
  findReport,
  insertModerationAction,
  lockTargetReports,
  updateReportGroupStatus,
  upsertReport,
} from './repository.ts';
import { findTarget, setTargetHidden } from './targetRepository.ts';

/** `isHidden` is the target's new state; a transition without it leaves the target unchanged. */
const TRANSITIONS: Record<ModerationAction, { from: ReportStatus; to: ReportStatus; isHidden?: boolean }> = {
  hide: { from: 'open', to: 'actioned', isHidden: true },
  dismiss: { from: 'open', to: 'dismissed' },
  restore: { from: 'actioned', to: 'dismissed', isHidden: false },
};

export async function createReport(database: Database, reporterId: string, body: CreateReportBody): Promise<Report> {
  const target = await findTarget(database, reporterId, body);
  if (target?.ownerId === reporterId) throw createFieldError('targetId', 'You can’t report your own content.');
  return requireFound(target?.isVisible ? await upsertReport(database, reporterId, body) : undefined, body.targetType);
}

/** Repeating an action changes nothing. An action that contradicts an earlier decision throws `report_resolved`. */
export function applyModerationAction(pool: pg.Pool, moderatorId: string, reportId: string, action: ModerationAction) {
  const { from, to, isHidden } = TRANSITIONS[action];
  return withTransaction(pool, async (client) => {
    const target = requireFound(await findReport(client, reportId), 'report');
    await lockTargetReports(client, target);
    const { ownerId } = requireFound(await findTarget(client, moderatorId, target), 'report');
    if (ownerId) await lockUsers(client, [ownerId]);

    const report = requireFound(await findReport(client, reportId), 'report');
    if (report.status === to) return;
    if (report.status !== from) {
      throw new ApiError('report_resolved', `${action} requires report status ${from}, but it is ${report.status}`);
    }

    if (action === 'restore' && ownerId === moderatorId) {
      const hideAction = await findLastHideAction(client, target);
      if (hideAction?.moderatorId !== moderatorId) {
        throw new ApiError('forbidden', 'the owner of a target cannot restore it after another moderator hid it');
      }
    }
    if (isHidden !== undefined) {
      await setTargetHidden(client, target, isHidden);
      if (ownerId && target.targetType === 'piece')
        await markRecordsChanged(client, 'piece', ownerId, [target.targetId]);
    }
    await updateReportGroupStatus(client, report, to);
    await insertModerationAction(client, moderatorId, action, target);
  });
}
