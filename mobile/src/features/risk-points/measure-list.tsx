import { measureSchema } from '@plant-safety/domain/risk-points/risk-point-schema';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { bindField, FieldFrame, type FieldBinding } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

const measureFormSchema = z.object({ measure: measureSchema });

export function MeasureList({
  measures,
  onPress,
}: {
  measures: string[];
  onPress?(index: number): void;
}): ReactElement {
  return (
    <ListCard>
      {measures.map((measure, index) => (
        <ListRow
          key={index}
          title={measure}
          leading={<Icon icon={ShieldCheck} color="brand" />}
          onPress={onPress && (() => onPress(index))}
        />
      ))}
    </ListCard>
  );
}

interface MeasureSheetProps {
  /** Undefined for a new measure. */
  measure: string | undefined;
  onSave(measure: string): void;
  onRemove(): void;
  onClose(): void;
}

function MeasureSheet({ measure, onSave, onRemove, onClose }: MeasureSheetProps): ReactElement {
  const t = useTranslate();
  const { form, controller } = useSchemaForm({
    defaultValues: { measure: measure ?? '' },
    schema: measureFormSchema,
    onSubmit: (input) => Promise.resolve(onSave(input.measure)),
  });
  return (
    <FormSheet
      title={t(measure ? 'riskPoints.editMeasure' : 'riskPoints.addMeasure')}
      controller={controller}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <form.Field name="measure">
        {(field) => <TextField label={t('riskPoints.measure')} multiline autoFocus {...bindField(field)} />}
      </form.Field>
      {measure !== undefined && <Button compact variant="dangerTinted" label={t('common.remove')} onPress={onRemove} />}
    </FormSheet>
  );
}

export function MeasureListField({ value: measures, onChange, error }: FieldBinding<string[]>): ReactElement {
  const t = useTranslate();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function finishEditing(updatedMeasures: string[]): void {
    onChange(updatedMeasures);
    setEditedIndex(null);
  }

  return (
    <FieldFrame label={t('riskPoints.measures')} error={error}>
      <MeasureList measures={measures} onPress={setEditedIndex} />
      <Button
        compact
        variant="tinted"
        icon={Plus}
        label={t('riskPoints.addMeasure')}
        onPress={() => setEditedIndex(measures.length)}
      />
      {editedIndex !== null && (
        <MeasureSheet
          measure={measures[editedIndex]}
          onSave={(measure) => finishEditing(measures.toSpliced(editedIndex, 1, measure))}
          onRemove={() => finishEditing(measures.toSpliced(editedIndex, 1))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldFrame>
  );
}
