import type { Report, ReportFields, ReportTargetType } from '@hemlore/contract';
import type { ApiClient } from './apiClient.ts';

export async function sendReport(
  reporter: ApiClient,
  targetType: ReportTargetType,
  targetId: string,
  fields: Partial<ReportFields> = {},
): Promise<Report> {
  return (await reporter.post('/reports', { targetType, targetId, reason: 'spam', ...fields }).expect(201)).body;
}

/** Reports and hides a target as `moderator`, and returns the report's id. */
export async function hideTarget(moderator: ApiClient, targetType: ReportTargetType, targetId: string) {
  const report = await sendReport(moderator, targetType, targetId);
  await moderator.post(`/moderation/reports/${report.id}/hide`).expect(204);
  return report.id;
}
