import { isWorkOrderAwaitingUser } from '@plant-safety/domain/work-orders/work-order-permissions';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import {
  compareWorkOrders,
  isWorkOrderOpen,
  isWorkOrderOverdue,
} from '@plant-safety/domain/work-orders/work-order-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import type { ListView } from '../../ui/records/use-record-list';
import { openWorkOrderForm } from './work-order-navigation';
import { WorkOrderRow } from './work-order-rows';

function useWorkOrderViews(): ListView<WorkOrder>[] {
  const t = useTranslate();
  const user = useCurrentUser();
  const now = useNow();
  return [
    { key: 'open', label: t('workOrders.list.open'), matches: isWorkOrderOpen },
    { key: 'mine', label: t('workOrders.list.mine'), matches: (workOrder) => isWorkOrderAwaitingUser(user, workOrder) },
    { key: 'overdue', label: t('common.overdue'), matches: (workOrder) => isWorkOrderOverdue(workOrder, now) },
    {
      key: 'closed',
      label: t('workOrders.list.closed'),
      matches: (workOrder) => !isWorkOrderOpen(workOrder),
      historyQuery: { state: 'verified,cancelled' },
    },
  ];
}

export function WorkOrderListScreen(): ReactElement {
  const t = useTranslate();
  const equipmentTable = useRecordTable('equipment');
  return (
    <RecordListScreen
      title={t('workOrders.title')}
      recordType="work_order"
      views={useWorkOrderViews()}
      compareRecords={compareWorkOrders}
      searchPlaceholder={t('workOrders.list.searchPlaceholder')}
      getSearchTexts={(workOrder) => [
        workOrder.number,
        workOrder.title,
        workOrder.description,
        equipmentTable.get(workOrder.equipmentId)?.tag,
      ]}
      getAreaId={(workOrder) => workOrder.areaId}
      getTime={(workOrder) => workOrder.createdAt}
      renderRow={(workOrder) => <WorkOrderRow workOrder={workOrder} />}
      emptyIcon={RECORD_ICONS.work_order}
      emptyText={t('workOrders.list.emptyText')}
      createAction={{ label: t('workOrders.create'), onPress: () => openWorkOrderForm() }}
    />
  );
}
