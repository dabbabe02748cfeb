import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { MAX_REPORT_NOTE_LENGTH } from './limits.ts';
import { photoReferenceSchema } from './media.ts';
import { memberSummarySchema } from './member.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';
import { idParamsSchema, idSchema } from './primitives.ts';
import { createNullableTextSchema, normalizeMultilineText } from './text.ts';

const REPORT_TARGET_TYPES = ['entry', 'profile', 'piece'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['spam', 'offensive', 'wrong_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

const MODERATION_ACTIONS = ['hide', 'dismiss', 'restore'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

const reportTargetSchema = z.object({ targetType: z.enum(REPORT_TARGET_TYPES), targetId: idSchema });
export type ReportTarget = z.output<typeof reportTargetSchema>;

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: createNullableTextSchema(MAX_REPORT_NOTE_LENGTH, normalizeMultilineText).optional(),
});
export type ReportFields = z.output<typeof reportFieldsSchema>;

const createReportBodySchema = reportTargetSchema.extend(reportFieldsSchema.shape);
export type CreateReportBody = z.output<typeof createReportBodySchema>;

const reportSchema = createReportBodySchema.extend({
  id: z.uuid(),
  /** `null` after the reporter deletes their account, and for a moderator who owns the target. */
  reporterId: z.uuid().nullable(),
  note: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  createdAt: z.iso.datetime(),
});
export type Report = z.output<typeof reportSchema>;

/** The reports that share a target and a status. The report fields are those of the group's first report. */
export const reportGroupSchema = reportSchema.extend({
  reportCount: z.int(),
  reasonCounts: z.partialRecord(z.enum(REPORT_REASONS), z.int()),
  /** The newest notes, at most MAX_REPORT_GROUP_NOTE_COUNT. */
  notes: z.array(z.object({ reportId: z.uuid(), reporterHandle: z.string().nullable(), text: z.string() })),
  /** `null` for an archive entry whose contributor deleted their account. */
  owner: memberSummarySchema.nullable(),
  /** `null` when the caller may not see the target, such as a piece that has become private. */
  preview: z.object({ title: z.string(), description: z.string(), photo: photoReferenceSchema.nullable() }).nullable(),
  lastAction: z
    .object({ action: z.enum(MODERATION_ACTIONS), moderatorHandle: z.string().nullable(), createdAt: z.iso.datetime() })
    .nullable(),
});
export type ReportGroup = z.output<typeof reportGroupSchema>;

const moderationActionEndpoint = { method: 'POST', access: 'moderator', params: idParamsSchema } as const;

export const reportEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report an archive entry, profile or piece; a repeat updates the caller’s open report',
    body: createReportBodySchema,
    response: reportSchema,
    successStatus: 201,
  },
  listReportGroups: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'List reports grouped by target: open groups oldest first, resolved groups newest first',
    access: 'moderator',
    query: pageQuerySchema.extend({ status: z.enum(REPORT_STATUSES).default('open') }),
    response: createPageSchema(reportGroupSchema),
  },
  hideReportTarget: {
    ...moderationActionEndpoint,
    path: '/moderation/reports/:id/hide',
    summary: 'Hide a report’s target and mark its open reports as actioned',
  },
  dismissReports: {
    ...moderationActionEndpoint,
    path: '/moderation/reports/:id/dismiss',
    summary: 'Dismiss every open report on a report’s target',
  },
  restoreReportTarget: {
    ...moderationActionEndpoint,
    path: '/moderation/reports/:id/restore',
    summary: 'Restore a report’s hidden target and dismiss its actioned reports',
  },
} as const satisfies EndpointTable;
