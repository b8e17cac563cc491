import { z } from 'zod';
import { createTextSchema, instantSchema, localDateSchema, MAX_NAME_LENGTH } from './field-schemas';

const periodBoundSchema = z.union([localDateSchema, instantSchema]);

/** `from` and `to` are inclusive. A date without a time means that whole day in the plant's time zone. */
export const listFilterSchema = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(50),
  cursor: z.string().max(200).optional(),
  from: periodBoundSchema.optional(),
  to: periodBoundSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});

export type ListFilter = z.infer<typeof listFilterSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A query parameter with comma-separated values, such as `state=closed,rejected`. */
export function createValueListSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((text): unknown => text.split(','))
    .pipe(z.array(z.literal(values)));
}
