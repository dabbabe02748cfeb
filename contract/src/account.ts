import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from './limits.ts';
import { photoKeySchema } from './media.ts';
import { handleSchema } from './member.ts';
import { createRequiredTextSchema, createTextSchema, normalizeMultilineText } from './text.ts';
import { THEME_NAMES, VISIBILITIES } from './vocabulary.ts';

/** The signed-in user. `handle` is `null` until Profile Setup is complete. */
export const accountSchema = z.object({
  id: z.uuid(),
  authId: z.string(),
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string(),
  bio: z.string(),
  avatarUrl: z.string().nullable(),
  defaultVisibility: z.enum(VISIBILITIES),
  theme: z.enum(THEME_NAMES),
  currency: z.string(),
  timeZone: z.string(),
  hasAiConsent: z.boolean(),
  isModerator: z.boolean(),
  isHidden: z.boolean(),
  followerCount: z.int(),
  followingCount: z.int(),
  createdAt: z.iso.datetime(),
});
export type Account = z.output<typeof accountSchema>;

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const accountChangesSchema = z
  .object({
    handle: handleSchema,
    displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter a display name.'),
    bio: createTextSchema(MAX_BIO_LENGTH, normalizeMultilineText),
    avatarKey: photoKeySchema.nullable(),
    theme: z.enum(THEME_NAMES),
    defaultVisibility: z.enum(VISIBILITIES),
    applyVisibilityToAll: z.boolean(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code.'),
    timeZone: z.string().max(64).refine(isValidTimeZone, 'timeZone must be an IANA time zone name'),
    hasAiConsent: z.boolean(),
  })
  .partial();
export type AccountChanges = z.output<typeof accountChangesSchema>;

export const accountEndpoints = {
  getAccount: { method: 'GET', path: '/account', summary: 'Read the signed-in account', response: accountSchema },
  getHandleAvailability: {
    method: 'GET',
    path: '/account/handle-availability',
    summary: 'Check whether the caller can take a handle',
    query: z.object({ handle: handleSchema }),
    response: z.object({ isAvailable: z.boolean() }),
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: 'Change profile fields and settings',
    body: accountChangesSchema,
    response: accountSchema,
  },
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    summary: 'Download the closet as a ZIP of closet.json, pieces.csv and the photos',
    responseContentType: 'application/zip',
  },
} as const satisfies EndpointTable;
