import { z } from 'zod';
import { createIssueOptions } from './field-schemas';

function hasDistinctIds(items: { id?: string }[]): boolean {
  const ids = items.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

/** A record's non-empty list of child items. An item without an `id` is new. */
export function createItemListSchema<ItemSchema extends z.ZodType<{ id?: string }>>(
  itemSchema: ItemSchema,
  maxItemCount: number,
): z.ZodArray<ItemSchema> {
  return z
    .array(itemSchema)
    .min(1)
    .max(maxItemCount)
    .refine(hasDistinctIds, createIssueOptions('invalid_input', 'item ids are not distinct'));
}
