import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { UNFINISHED_STATES } from '@plant-safety/domain/work-orders/work-order-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useLinkedRecords, useRecord } from '../../session/use-online-query';
import { ListCard } from '../../ui/card';
import { AddRecordRow } from '../../ui/records/add-record-row';
import { EquipmentLinkRow } from '../equipment/equipment-rows';
import { HazardLinkRow } from '../hazards/hazard-rows';
import { MaintenancePlanLinkRow } from '../maintenance-plans/maintenance-plan-rows';
import { openPermitForm } from '../permits/permit-navigation';
import { PermitLinkRow } from '../permits/permit-rows';

/** The records that the work order is linked to. */
export function WorkOrderLinks({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { id: workOrderId, equipmentId, areaId, title } = workOrder;
  const t = useTranslate();
  const hazard = useRecord('hazard', workOrder.hazardId).record;
  const plan = useRecord('maintenance_plan', workOrder.maintenancePlanId).record;
  const permits = useLinkedRecords('permit', { workOrderId }).items;
  return (
    <ListCard>
      <EquipmentLinkRow equipmentId={equipmentId} hasStatus />
      {hazard && <HazardLinkRow hazard={hazard} />}
      {plan && <MaintenancePlanLinkRow plan={plan} />}
      {permits.map((permit) => (
        <PermitLinkRow key={permit.id} permit={permit} />
      ))}
      {UNFINISHED_STATES.includes(workOrder.state) && (
        <AddRecordRow
          label={t('permits.request')}
          onPress={() => openPermitForm({ workOrderId, equipmentId, areaId, description: title })}
        />
      )}
    </ListCard>
  );
}
