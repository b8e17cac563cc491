import type { Parameter, ParameterChange } from '@plant-safety/domain/process-cards/process-card-schema';
import { formatLimits } from '@plant-safety/locales/reading-formatter';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';

const KIND_TONES: Record<ParameterChange['kind'], Tone> = { added: 'success', changed: 'info', removed: 'danger' };

function ChangedValues({
  parameter,
  previousParameter,
}: {
  parameter: Parameter;
  previousParameter: Parameter;
}): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');

  function listTexts({ name, equipmentId, consequence, response, ...limits }: Parameter): string[] {
    const texts = [formatLimits(limits, t), name, equipmentTable.get(equipmentId ?? '')?.tag, consequence, response];
    return texts.map((text) => text || t('processCards.revisions.noValue'));
  }

  const previousTexts = listTexts(previousParameter);
  return (
    <Column gap="xs">
      {listTexts(parameter).map(
        (text, index) =>
          text !== previousTexts[index] && (
            <Column key={index} gap="none">
              <Text>{text}</Text>
              <Text variant="secondary">
                {t('processCards.revisions.previousValue', { value: previousTexts[index] ?? '' })}
              </Text>
            </Column>
          ),
      )}
    </Column>
  );
}

export function ParameterChangeRow({
  change: { kind, parameter, previousParameter },
}: {
  change: ParameterChange;
}): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={parameter.name}
      subtitle={previousParameter ? null : formatLimits(parameter, t)}
      trailing={<Badge tone={KIND_TONES[kind]} label={t(`processCards.revisions.kinds.${kind}`)} />}
    >
      {previousParameter && <ChangedValues parameter={parameter} previousParameter={previousParameter} />}
    </ListRow>
  );
}
