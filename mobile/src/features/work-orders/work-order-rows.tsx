import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { getWorkOrderDeadline, isWorkOrderOpen } from '@plant-safety/domain/work-orders/work-order-status';
import { memo, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { TagBadge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { BadgeLine } from '../../ui/records/badge-line';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RowThumbnail } from '../../ui/records/row-thumbnail';
import { SendStatusBadge } from '../../ui/records/send-status-badge';
import { StatusLine, type StatusDetail } from '../../ui/records/status-line';
import { Text } from '../../ui/text';
import { WorkOrderPriorityBadge, WorkOrderStateBadge } from './work-order-badges';

function useDeadlineDetail(workOrder: WorkOrder): StatusDetail {
  const t = useTranslate();
  const { now, formatAge, formatDueDay } = useTimeFormatter();
  const deadline = getWorkOrderDeadline(workOrder);
  if (deadline === null) return { detail: formatAge(workOrder.history.at(-1)?.at ?? workOrder.createdAt) };
  return deadline < now ? { detail: t('common.overdue'), isUrgent: true } : { detail: formatDueDay(deadline) };
}

export const WorkOrderRow = memo(function WorkOrderRow({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const equipment = useStoredRecord('equipment', workOrder.equipmentId);
  const assignee = useStoredRecord('user', workOrder.assigneeId);
  const icon = RECORD_ICONS[workOrder.maintenancePlanId === null ? 'work_order' : 'maintenance_plan'];
  return (
    <ListRow
      title={workOrder.title}
      leading={<RowThumbnail photoUrl={workOrder.photoUrls[0]} icon={icon} />}
      hasChevron={false}
      onPress={() => openRecord('work_order', workOrder.id)}
    >
      <Row>
        {equipment && <TagBadge tag={equipment.tag} />}
        <Text variant="secondary" numberOfLines={1}>
          {assignee?.name ?? equipment?.name}
        </Text>
      </Row>
      <StatusLine {...useDeadlineDetail(workOrder)}>
        {workOrder.priority === 'urgent' && isWorkOrderOpen(workOrder) && <WorkOrderPriorityBadge priority="urgent" />}
        <WorkOrderStateBadge state={workOrder.state} />
        <SendStatusBadge recordId={workOrder.id} />
      </StatusLine>
    </ListRow>
  );
});

/** Links to the work order from another record's detail screen. */
export function WorkOrderLinkRow({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={workOrder.title}
      leading={<IconTile icon={RECORD_ICONS.work_order} tone={isWorkOrderOpen(workOrder) ? 'info' : 'neutral'} />}
      onPress={() => openRecord('work_order', workOrder.id)}
    >
      <BadgeLine text={workOrder.number ?? t('workOrders.workOrder')}>
        <WorkOrderStateBadge state={workOrder.state} />
      </BadgeLine>
    </ListRow>
  );
}
