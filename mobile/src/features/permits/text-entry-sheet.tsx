import type { ReactElement } from 'react';
import { z } from 'zod';
import { useTranslate } from '../../session/use-account';
import { bindField } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';

interface TextEntrySheetProps {
  title: string;
  label: string;
  schema: z.ZodString;
  /** The sheet closes when it resolves. */
  onSubmit(text: string): Promise<unknown> | void;
  onClose(): void;
}

/** Adds one line of text to a list. */
export function TextEntrySheet({ title, label, schema, onSubmit, onClose }: TextEntrySheetProps): ReactElement {
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: { text: '' },
    schema: z.object({ text: schema }),
    async onSubmit({ text }) {
      await onSubmit(text);
      onClose();
    },
  });
  return (
    <FormSheet title={title} submitLabel={t('common.add')} controller={controller} onClose={onClose}>
      <form.Field name="text">{(field) => <TextField autoFocus label={label} {...bindField(field)} />}</form.Field>
    </FormSheet>
  );
}
