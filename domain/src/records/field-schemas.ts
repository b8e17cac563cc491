import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_PHOTO_COUNT = 10;
const MAX_ID_COUNT = 1000;

/** Options of a zod refinement whose failure has its own error code, which the phone translates. */
export function createIssueOptions(
  code: string,
  message: string,
  path?: PropertyKey[],
): { message: string; params: { code: string }; path?: PropertyKey[] } {
  return { message, params: { code }, path };
}

export const idSchema = z.uuid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_COUNT)
  .overwrite((ids) => [...new Set(ids)]);

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;

/** Accepts any UTC offset and outputs an `Instant`. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, { abort: true })
  .overwrite((text) => new Date(text).toISOString());

export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
export const localTimeSchema = z.iso.time({ precision: -1 });

// PostgreSQL stores neither NUL nor an unpaired surrogate.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, createIssueOptions('invalid_character', 'text contains NUL or an unpaired surrogate'));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1);

export const fileUrlSchema = z.string().regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const photoUrlsSchema = z.array(fileUrlSchema).max(MAX_PHOTO_COUNT);

/** Spread into the input of a create. */
export const createFields = { id: idSchema.optional() };
/** Spread into the input of a command that the phone can queue. */
export const queuedFields = { capturedAt: instantSchema.optional() };
/** Spread into the input of a PATCH; see `assertCurrentVersion`. */
export const versionFields = { version: z.int32().optional() };

export const queuedInputSchema = z.object(queuedFields);
export const reasonInputSchema = z.object({ note: requiredTextSchema });

export type QueuedInput = z.infer<typeof queuedInputSchema>;
export type ReasonInput = z.infer<typeof reasonInputSchema>;
