import { createParameterTrend, listParameterReadings } from '@plant-safety/domain/process-cards/parameter-trend';
import type { ProcessCard } from '@plant-safety/domain/process-cards/process-card-schema';
import { useMemo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord, useStoredRecords } from '../../session/use-records';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { StatusLine } from '../../ui/records/status-line';

export function ProcessCardRow({ card }: { card: ProcessCard }): ReactElement {
  const t = useTranslate();
  const area = useStoredRecord('area', card.areaId);
  const rounds = useStoredRecords('round');
  const abnormalCount = useMemo(() => {
    const trends = card.parameters.map((parameter) =>
      createParameterTrend(parameter, listParameterReadings(rounds, parameter)),
    );
    return trends.filter(({ abnormal }) => abnormal).length;
  }, [card, rounds]);
  return (
    <ListRow
      title={card.name}
      subtitle={area?.name}
      leading={<IconTile icon={RECORD_ICONS.process_card} tone={abnormalCount > 0 ? 'danger' : 'brand'} size={48} />}
      hasChevron={false}
      onPress={() => openRecord('process_card', card.id)}
    >
      <StatusLine detail={t('processCards.revisions.number', { version: card.version })}>
        <Badge label={t('processCards.parameterCount', { count: card.parameters.length })} />
        {abnormalCount > 0 && (
          <Badge tone="danger" label={t('processCards.outOfRangeCount', { total: abnormalCount })} />
        )}
      </StatusLine>
    </ListRow>
  );
}

/** Links to the card from another record's detail screen. */
export function ProcessCardLinkRow({ card }: { card: ProcessCard }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={card.name}
      subtitle={t('processCards.parameterCount', { count: card.parameters.length })}
      leading={<IconTile icon={RECORD_ICONS.process_card} />}
      onPress={() => openRecord('process_card', card.id)}
    />
  );
}
