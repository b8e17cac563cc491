import { getEffectiveState } from '@plant-safety/domain/permits/permit-status';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import {
  isWorkOrderOverdue,
  listBlockingPermits,
  UNFINISHED_STATES,
} from '@plant-safety/domain/work-orders/work-order-status';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { openRecord } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { OverdueNotice, SentBackNotice } from '../../ui/records/record-notices';
import { joinFacts } from '../../ui/text';
import { isWorkStopped } from '../permits/permit-badges';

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

/** The order stays in progress when its permit is suspended or expires, so it repeats the permit's warning. */
function StoppedPermitNotices({ workOrder }: { workOrder: WorkOrder }): ReactElement[] {
  const t = useTranslate();
  const now = useNow();
  const permits = useStoredRecords('permit').filter(
    (permit) => permit.workOrderId === workOrder.id && isWorkStopped(permit, now),
  );
  return permits.map((permit) => (
    <Notice
      key={permit.id}
      tone="danger"
      icon={OctagonX}
      title={t('permits.notices.stopWork')}
      text={joinFacts(permit.number, t(`permits.states.${getEffectiveState(permit, now)}`))}
      onPress={() => openRecord('permit', permit.id)}
    />
  ));
}

/** What blocks or delays the order's progress. */
export function WorkOrderNotices({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useTranslate();
  const { now, formatDueDay } = useTimeFormatter();
  return (
    <>
      {UNFINISHED_STATES.includes(workOrder.state) && <StoppedPermitNotices workOrder={workOrder} />}
      {workOrder.state === 'done' && <BlockingPermitNotices workOrder={workOrder} />}
      {workOrder.dueAt !== null && isWorkOrderOverdue(workOrder, now) && (
        <OverdueNotice deadlineText={formatDueDay(workOrder.dueAt)} />
      )}
      <SentBackNotice title={t('workOrders.detail.sentBack')} history={workOrder.history} />
    </>
  );
}
