import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { isWorkOrderOverdue, listBlockingPermits } from '@plant-safety/domain/work-orders/work-order-status';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { openRecord } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { RECORD_ICONS } from '../../ui/records/record-icons';

/** One notice for each permit that prevents verification. */
export function BlockingPermitNotices({ workOrder }: { workOrder: WorkOrder }): ReactElement[] {
  const t = useTranslate();
  const permits = listBlockingPermits(workOrder, useStoredRecords('permit'), useNow());
  return permits.map(({ id, number }) => (
    <Notice
      key={id}
      tone="warning"
      icon={RECORD_ICONS.permit}
      title={t('workOrders.detail.unclosedPermit', { number })}
      onPress={() => openRecord('permit', id)}
    />
  ));
}

/** What blocks or delays the order's progress. */
export function WorkOrderNotices({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useTranslate();
  const { now, formatDueDay } = useTimeFormatter();
  const lastEvent = workOrder.history.at(-1);
  return (
    <>
      {workOrder.state === 'done' && <BlockingPermitNotices workOrder={workOrder} />}
      {workOrder.dueAt !== null && isWorkOrderOverdue(workOrder, now) && (
        <Notice tone="danger" icon={ClockAlert} title={t('common.overdue')} text={formatDueDay(workOrder.dueAt)} />
      )}
      {lastEvent?.action === 'verification_failed' && (
        <Notice tone="warning" icon={Undo2} title={t('workOrders.detail.sentBack')} text={lastEvent.note} />
      )}
    </>
  );
}
