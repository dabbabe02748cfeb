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

/** `cursor` is the owner's `change_sequence` at the previous read; absent or empty reads from the start. */
export const deltaQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'cursor must be a nextCursor value')
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_DELTA_PAGE_SIZE).default(DEFAULT_DELTA_PAGE_SIZE),
});
export type DeltaQuery = z.output<typeof deltaQuerySchema>;

export interface Delta<Item> {
  items: Item[];
  deletedIds: string[];
  nextCursor: string;
  hasMore: boolean;
}

export function createDeltaSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({
    items: z.array(itemSchema),
    deletedIds: z.array(z.uuid()),
    nextCursor: z.string(),
    hasMore: z.boolean(),
  });
}
