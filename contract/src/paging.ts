import { z } from 'zod';
import { DEFAULT_DELTA_PAGE_SIZE, DEFAULT_PAGE_SIZE, MAX_DELTA_PAGE_SIZE, MAX_PAGE_SIZE } from './limits.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `cursor` holds the owner's `change_sequence` and the database's sync epoch. Absent or empty, it reads everything. */
export const deltaQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}(\.[\da-f]{12})?$/, 'cursor must be a nextCursor value')
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_DELTA_PAGE_SIZE).default(DEFAULT_DELTA_PAGE_SIZE),
});
export type DeltaQuery = z.output<typeof deltaQuerySchema>;

export interface Delta<Item> {
  items: Item[];
  deletedIds: string[];
  nextCursor: string;
  hasMore: boolean;
  /** Set when the database was restored after `cursor` was issued. The client discards the records that it holds. */
  isReset?: true;
}

export function createDeltaSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({
    items: z.array(itemSchema),
    deletedIds: z.array(z.uuid()),
    nextCursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.literal(true).optional(),
  });
}
