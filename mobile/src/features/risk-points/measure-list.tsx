import { measureSchema } from '@plant-safety/domain/risk-points/risk-point-schema';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FieldFrame, type FieldBinding } from '../../ui/forms/field-frame';
import { TextEntrySheet } from '../../ui/forms/text-entry-sheet';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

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

export function MeasureListField({ value: measures, onChange, error }: FieldBinding<string[]>): ReactElement {
  const t = useTranslate();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isNewMeasure = editedIndex === measures.length;

  function removeMeasure(index: number): void {
    onChange(measures.toSpliced(index, 1));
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
        <TextEntrySheet
          title={t(isNewMeasure ? 'riskPoints.addMeasure' : 'riskPoints.editMeasure')}
          label={t('riskPoints.measure')}
          submitLabel={t('common.done')}
          defaultText={measures[editedIndex]}
          multiline
          schema={measureSchema}
          onSubmit={(measure) => onChange(measures.toSpliced(editedIndex, 1, measure))}
          onClose={() => setEditedIndex(null)}
        >
          {!isNewMeasure && (
            <Button
              compact
              variant="dangerTinted"
              label={t('common.remove')}
              onPress={() => removeMeasure(editedIndex)}
            />
          )}
        </TextEntrySheet>
      )}
    </FieldFrame>
  );
}
