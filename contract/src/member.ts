import { z } from 'zod';
import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from './limits.ts';
import { normalizeText } from './text.ts';

const HANDLE_LENGTH_MESSAGE = `Use ${MIN_HANDLE_LENGTH}–${MAX_HANDLE_LENGTH} characters.`;

/** Keeps the typed case and drops a leading `@`. Handles compare without case. */
export const handleSchema = z
  .string()
  .overwrite((text) => normalizeText(text).replace(/^@/, ''))
  .regex(/^\w*$/, 'Use only letters, digits and _.')
  .min(MIN_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE)
  .max(MAX_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE);

/** The fields of a member that other members may see beside their content. */
export const memberSummarySchema = z.object({
  id: z.uuid(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type MemberSummary = z.output<typeof memberSummarySchema>;
