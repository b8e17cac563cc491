import type { LabelFilter } from '@plant-safety/domain/exports/export-schema';
import { getEquipmentLabel, listRouteLabels, type Label } from '@plant-safety/domain/exports/qr-labels';
import { useRecordTable, useStoredRecord } from '../../session/use-records';
import { useActiveEquipment } from '../equipment/use-equipment';

interface LabelSelection {
  /** The name of the area or route, or the item's tag. */
  name: string;
  labels: Label[];
}

/** The labels that the server prints for `filter`, from the stored records. Null when it names no record. */
export function useLabels({ areaId, routeId, equipmentId }: LabelFilter): LabelSelection | null {
  const activeEquipment = useActiveEquipment();
  const equipmentTable = useRecordTable('equipment');
  const area = useStoredRecord('area', areaId);
  const route = useStoredRecord('route', routeId);
  const equipment = useStoredRecord('equipment', equipmentId);
  if (equipment) return { name: equipment.tag, labels: [getEquipmentLabel(equipment)] };
  if (route) return { name: route.name, labels: listRouteLabels(route, (id) => equipmentTable.get(id)?.name) };
  if (!area) return null;
  return { name: area.name, labels: activeEquipment.filter((item) => item.areaId === area.id).map(getEquipmentLabel) };
}
