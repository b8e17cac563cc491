import type { PropsWithChildren, ReactElement } from 'react';
import { z } from 'zod';
import { useTranslate } from '../../session/use-account';
import { bindField } from './field-frame';
import { FormSheet } from './form-sheet';
import { TextField } from './text-field';
import { useSchemaForm } from './use-schema-form';

interface TextEntrySheetProps {
  title: string;
  label: string;
  /** Defaults to "Add". */
  submitLabel?: string;
  defaultText?: string;
  multiline?: boolean;
  schema: z.ZodString;
  /** The sheet closes when it resolves. */
  onSubmit(text: string): Promise<unknown> | void;
  onClose(): void;
}

/** Adds or edits one text item of a list. `children` follow the field. */
export function TextEntrySheet(props: PropsWithChildren<TextEntrySheetProps>): ReactElement {
  const { title, label, submitLabel, defaultText = '', multiline, schema, onSubmit, onClose, children } = props;
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: { text: defaultText },
    schema: z.object({ text: schema }),
    async onSubmit({ text }) {
      await onSubmit(text);
      onClose();
    },
  });
  return (
    <FormSheet title={title} submitLabel={submitLabel ?? t('common.add')} controller={controller} onClose={onClose}>
      <form.Field name="text">
        {(field) => <TextField autoFocus label={label} multiline={multiline} {...bindField(field)} />}
      </form.Field>
      {children}
    </FormSheet>
  );
}
