import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import type { OnlineList } from '../../session/use-online-query';
import { OnlineListCard } from '../../ui/records/online-list-card';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Section } from '../../ui/section';
import { WorkOrderRow } from './work-order-rows';

interface WorkOrderSectionProps {
  workOrders: OnlineList<WorkOrder>;
  emptyText: string;
}

/** The orders of an equipment item or a maintenance plan. */
export function WorkOrderSection({ workOrders, emptyText }: WorkOrderSectionProps): ReactElement {
  const t = useTranslate();
  return (
    <Section title={t('workOrders.title')}>
      <OnlineListCard
        list={workOrders}
        renderRow={(workOrder) => <WorkOrderRow workOrder={workOrder} />}
        emptyIcon={RECORD_ICONS.work_order}
        emptyText={emptyText}
      />
    </Section>
  );
}
