import { reasonInputSchema, type ReasonInput } from '@plant-safety/domain/records/field-schemas';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Chip } from '../chips';
import { Row } from '../layout';
import { Text } from '../text';
import { bindField } from './field-frame';
import { FormSheet, type FormSheetProps } from './form-sheet';
import { TextField } from './text-field';
import { useSchemaForm } from './use-schema-form';

interface ReasonSheetProps extends Omit<FormSheetProps, 'controller'> {
  text?: string;
  /** Common reasons, which spare typing in gloves. */
  suggestions?: string[];
  /** The sheet closes when it resolves. */
  onSubmit(input: ReasonInput): Promise<unknown>;
}

export function ReasonSheet({ text, suggestions = [], onSubmit, ...sheetProps }: ReasonSheetProps): ReactElement {
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: { note: '' },
    schema: reasonInputSchema,
    async onSubmit(input) {
      await onSubmit(input);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet controller={controller} {...sheetProps}>
      {text ? <Text color="textSecondary">{text}</Text> : null}
      <form.Field name="note">
        {(field) => (
          <>
            {suggestions.length > 0 && (
              <Row wrap style={{ rowGap: 0 }}>
                {suggestions.map((suggestion) => (
                  <Chip
                    key={suggestion}
                    label={suggestion}
                    isSelected={field.state.value === suggestion}
                    onPress={() => field.handleChange(suggestion)}
                  />
                ))}
              </Row>
            )}
            <TextField label={t('common.reason')} multiline {...bindField(field)} />
          </>
        )}
      </form.Field>
    </FormSheet>
  );
}
