import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { UNFIXED_STATES } from '@plant-safety/domain/hazards/hazard-status';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { ListCard } from '../../ui/card';
import { AddRecordRow } from '../../ui/records/add-record-row';
import { EquipmentLinkRow } from '../equipment/equipment-rows';
import { RiskPointLinkRow } from '../risk-points/risk-point-rows';
import { RoundLinkRow } from '../rounds/round-rows';
import { openWorkOrderForm } from '../work-orders/work-order-navigation';
import { WorkOrderLinkRow } from '../work-orders/work-order-rows';

/** The records that the hazard is linked to. */
export function HazardLinks({ hazard, workOrders }: { hazard: Hazard; workOrders: WorkOrder[] }): ReactElement {
  const t = useTranslate();
  return (
    <ListCard>
      {hazard.equipmentId !== null && <EquipmentLinkRow equipmentId={hazard.equipmentId} />}
      {hazard.riskPointId !== null && <RiskPointLinkRow riskPointId={hazard.riskPointId} />}
      {hazard.roundId !== null && <RoundLinkRow roundId={hazard.roundId} />}
      {workOrders.map((workOrder) => (
        <WorkOrderLinkRow key={workOrder.id} workOrder={workOrder} />
      ))}
      {UNFIXED_STATES.includes(hazard.state) && (
        <AddRecordRow label={t('workOrders.create')} onPress={() => openWorkOrderForm({ hazardId: hazard.id })} />
      )}
    </ListCard>
  );
}
