import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { isWorkOrderOverdue } from '@plant-safety/domain/work-orders/work-order-status';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Notice } from '../../ui/notice';

/** What blocks or delays the order's progress. */
export function WorkOrderNotices({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useTranslate();
  const { now, formatDueDay } = useTimeFormatter();
  const lastEvent = workOrder.history.at(-1);
  return (
    <>
      {workOrder.dueAt !== null && isWorkOrderOverdue(workOrder, now) && (
        <Notice tone="danger" icon={ClockAlert} title={t('common.overdue')} text={formatDueDay(workOrder.dueAt)} />
      )}
      {lastEvent?.action === 'verification_failed' && (
        <Notice tone="warning" icon={Undo2} title={t('workOrders.detail.sentBack')} text={lastEvent.note} />
      )}
    </>
  );
}
