import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { WorkOrder, WorkOrderEntry } from '@plant-safety/domain/work-orders/work-order-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { joinFacts, Text } from '../../ui/text';

function EntryRow({ entry }: { entry: WorkOrderEntry }): ReactElement {
  const t = useTranslate();
  const { formatDateTime } = useTimeFormatter();
  const author = useStoredRecord('user', entry.userId);
  const hoursText = entry.labourHours > 0 && t('time.hours', { hours: formatDecimal(entry.labourHours) });
  return (
    <ListRow title={joinFacts(author?.name, hoursText)}>
      {entry.parts.map((part, index) => (
        <Text key={index}>{t('workOrders.log.part', part)}</Text>
      ))}
      <Text variant="secondary">{formatDateTime(entry.at)}</Text>
    </ListRow>
  );
}

export function WorkOrderEntries({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useTranslate();
  return (
    <ListSection
      title={t('workOrders.log.title')}
      detail={t('time.hours', { hours: formatDecimal(workOrder.labourHours) })}
    >
      {workOrder.entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </ListSection>
  );
}
