import { z } from 'zod';
import { MAX_FILTER_VALUE_COUNT } from './limits.ts';

/** PostgreSQL has no year 0, and the Unix epoch precedes every event that the app records. */
const isAfterEpoch = (isoText: string) => isoText >= '1970';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 instant with any offset, normalized to UTC with milliseconds. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => isAfterEpoch(text) && text < '9999', 'timestamp must be between 1970 and 9998')
  .transform((text) => new Date(text).toISOString());

/** A calendar date (`YYYY-MM-DD`) in the user's local time. */
export const localDateSchema = z.iso.date().refine(isAfterEpoch, 'date must not precede 1970');

/** Parses a query parameter that may repeat (`?colour=red&colour=blue`) as an array. `?colour=` is empty. */
export function createQueryListSchema<Value extends string>(valueSchema: z.ZodType<Value, Value>) {
  return z
    .union([z.literal(''), valueSchema, z.array(valueSchema).max(MAX_FILTER_VALUE_COUNT)])
    .transform((values): Value[] => (Array.isArray(values) ? values : values === '' ? [] : [values]));
}
