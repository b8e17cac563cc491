import type { Parameter } from '@plant-safety/domain/process-cards/process-card-schema';
import { createParameter } from '@plant-safety/domain/process-cards/process-card-transitions';
import { formatLimits } from '@plant-safety/locales/reading-formatter';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FieldError, type FieldBinding } from '../../ui/forms/field-frame';
import { useItemEditor } from '../../ui/forms/use-item-editor';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { joinFacts } from '../../ui/text';
import { ParameterSheet } from './parameter-sheet';

export function ParameterListField({
  value: parameters,
  onChange,
  error,
  areaId,
}: FieldBinding<Parameter[]> & { areaId: string | null }): ReactElement {
  const t = useTranslate();
  const { generateId } = useServices();
  const equipmentTable = useRecordTable('equipment');
  const { editItem, sheetProps } = useItemEditor(parameters, onChange);
  return (
    <Section title={t('processCards.parameters')}>
      <ListCard>
        {parameters.map((parameter) => (
          <ListRow
            key={parameter.id}
            title={parameter.name}
            subtitle={joinFacts(equipmentTable.get(parameter.equipmentId ?? '')?.tag, formatLimits(parameter, t))}
            onPress={() => editItem(parameter)}
          />
        ))}
      </ListCard>
      <Button
        compact
        variant="tinted"
        icon={Plus}
        label={t('processCards.parameter.add')}
        onPress={() => editItem(createParameter({ id: generateId(), name: '', response: '' }))}
      />
      <FieldError error={error} />
      {sheetProps && <ParameterSheet areaId={areaId} {...sheetProps} />}
    </Section>
  );
}
