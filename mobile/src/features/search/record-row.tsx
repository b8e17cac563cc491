import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import type { ReactElement } from 'react';
import { EquipmentRow } from '../equipment/equipment-rows';
import { HazardRow } from '../hazards/hazard-rows';
import { PermitRow } from '../permits/permit-rows';
import { RiskPointLinkRow } from '../risk-points/risk-point-rows';
import { RoundRow } from '../rounds/round-rows';
import { WorkOrderRow } from '../work-orders/work-order-rows';
import type { SearchItem } from './search-index';

/** The row of a list that mixes record types. */
export function RecordRow({
  item,
}: {
  item: SearchItem | { recordType: 'round'; record: RecordsByType['round'] };
}): ReactElement {
  switch (item.recordType) {
    case 'equipment':
      return <EquipmentRow equipment={item.record} />;
    case 'hazard':
      return <HazardRow hazard={item.record} />;
    case 'permit':
      return <PermitRow permit={item.record} />;
    case 'risk_point':
      return <RiskPointLinkRow riskPointId={item.record.id} />;
    case 'round':
      return <RoundRow round={item.record} />;
    case 'work_order':
      return <WorkOrderRow workOrder={item.record} />;
  }
}
