import { endpoints } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../../http/cursor.ts';
import type { EndpointRouter } from '../../http/endpointRouter.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { listReportGroupRows, toReportGroup } from './reportGroupRepository.ts';
import { applyModerationAction, createReport } from './service.ts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'report', maxCount: 60, windowSeconds: 60 * 60 };

export function registerModerationRoutes(router: EndpointRouter, { config, pool, rateLimiter }: Dependencies): void {
  router.handle(endpoints.createReport, async ({ body, viewer }) => {
    await rateLimiter.consume(REPORT_RATE_LIMIT, viewer.id);
    return createReport(pool, viewer.id, body);
  });

  router.handle(endpoints.listReportGroups, async ({ query, viewer }) => {
    const cursor = decodeCursor(query.cursor, timeAndIdCursorSchema);
    return createPage(
      await listReportGroupRows(pool, viewer.id, query.status, query.limit + 1, cursor),
      query.limit,
      (row) => [row.cursorTime, row.reportId],
      (row) => toReportGroup(config.publicUrl, row),
    );
  });

  router.handle(endpoints.hideReportTarget, ({ params, viewer }) =>
    applyModerationAction(pool, viewer.id, params.id, 'hide'),
  );

  router.handle(endpoints.dismissReports, ({ params, viewer }) =>
    applyModerationAction(pool, viewer.id, params.id, 'dismiss'),
  );

  router.handle(endpoints.restoreReportTarget, ({ params, viewer }) =>
    applyModerationAction(pool, viewer.id, params.id, 'restore'),
  );
}
