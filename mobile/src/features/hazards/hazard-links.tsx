import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { UNFIXED_STATES } from '@plant-safety/domain/hazards/hazard-status';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords } from '../../session/use-online-query';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { EquipmentLinkRow } from '../equipment/equipment-rows';
import { RoundLinkRow } from '../rounds/round-rows';
import { openWorkOrderForm } from '../work-orders/work-order-navigation';
import { WorkOrderLinkRow } from '../work-orders/work-order-rows';

/** The records that the hazard is linked to. */
export function HazardLinks({ hazard }: { hazard: Hazard }): ReactElement {
  const t = useTranslate();
  const workOrders = useLinkedRecords('work_order', { hazardId: hazard.id }).items;
  return (
    <ListCard>
      {hazard.equipmentId !== null && <EquipmentLinkRow equipmentId={hazard.equipmentId} />}
      {hazard.roundId !== null && <RoundLinkRow roundId={hazard.roundId} />}
      {workOrders.map((workOrder) => (
        <WorkOrderLinkRow key={workOrder.id} workOrder={workOrder} />
      ))}
      {UNFIXED_STATES.includes(hazard.state) && (
        <ListRow
          title={t('workOrders.create')}
          titleColor="brand"
          leading={<IconTile icon={Plus} tone="brand" />}
          hasChevron={false}
          onPress={() => openWorkOrderForm({ hazardId: hazard.id })}
        />
      )}
    </ListCard>
  );
}
