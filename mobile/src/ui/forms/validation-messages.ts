import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import type { Language } from '@plant-safety/domain/users/user-schema';
import { getTranslator, translateErrorCode } from '@plant-safety/locales/translator';
import { z } from 'zod';

/** Translated messages by field name, such as `checkpoints[0].max`. */
export type FieldMessages = Record<string, string>;

const fieldErrorsSchema = z.array(z.object({ path: z.string().min(1), code: z.string() }));

function toFieldName(dottedPath: string): string {
  return dottedPath.replace(/\.(\d+)/g, '[$1]');
}

function translateIssue(issue: z.core.$ZodIssue, language: Language): string {
  const t = getTranslator(language);
  if (issue.code === 'custom') return translateErrorCode(String(issue.params?.code ?? 'invalid_input'), language);
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('validation.required');
  if (Number.isNaN(issue.input)) return t('validation.number');
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return t('validation.minItems', { limit });
      return t(issue.origin === 'string' ? 'validation.minLength' : 'validation.min', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return t('validation.maxItems', { limit });
      return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.max', { limit });
    }
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'validation.integer' : 'validation.invalid');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}

export function getSchemaMessages(schema: z.ZodType, input: unknown, language: Language): FieldMessages {
  const messages: FieldMessages = {};
  for (const issue of schema.safeParse(input, { reportInput: true }).error?.issues ?? []) {
    messages[toFieldName(issue.path.join('.'))] ??= translateIssue(issue, language);
  }
  return messages;
}

/** The fields that a failed submission names, in its `details` or through `fieldsByErrorCode`. */
export function getErrorMessages(
  error: unknown,
  fieldsByErrorCode: Record<string, string>,
  language: Language,
): FieldMessages {
  if (!(error instanceof DomainError)) return {};
  const mappedField = fieldsByErrorCode[error.code];
  const fieldErrors = mappedField
    ? [{ path: mappedField, code: error.code }]
    : (fieldErrorsSchema.safeParse(error.details).data ?? []);
  return Object.fromEntries(
    fieldErrors.map(({ path, code }) => [toFieldName(path), translateErrorCode(code, language)]),
  );
}
