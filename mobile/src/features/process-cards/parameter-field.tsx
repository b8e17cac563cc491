import { listActiveParameters } from '@plant-safety/domain/process-cards/parameter-links';
import { formatLimits } from '@plant-safety/locales/reading-formatter';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecordTable, useStoredRecords } from '../../session/use-records';
import { compareNames } from '../../ui/compare-text';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { joinFacts } from '../../ui/text';

export function ParameterField(binding: FieldBinding<string | null>): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  const cards = [...useStoredRecords('process_card')].sort(compareNames);
  const options = cards.flatMap((card) =>
    listActiveParameters(card).map((parameter) => ({
      value: parameter.id,
      label: parameter.name,
      description: joinFacts(
        equipmentTable.get(parameter.equipmentId ?? '')?.tag,
        formatLimits(parameter, t),
        card.name,
      ),
    })),
  );
  return (
    <SelectField
      label={t('processCards.parameter.title')}
      icon={RECORD_ICONS.process_card}
      placeholder={t('processCards.parameter.ownLimits')}
      options={options}
      isOptional
      {...binding}
    />
  );
}
