import type { Equipment } from '../equipment/equipment-schema';
import type { Route } from '../routes/route-schema';

export const LABELS_PER_SHEET = 10;

export interface Label {
  /** The text of the QR code. */
  code: string;
  name: string;
  areaId: string;
}

export function getEquipmentLabel({ tag, name, areaId }: Equipment): Label {
  return { code: tag, name, areaId };
}

/** One label for each distinct code, in walking order. Its first checkpoint names it. */
export function listRouteLabels(
  { checkpoints, areaId }: Route,
  getEquipmentName: (equipmentId: string) => string | undefined,
): Label[] {
  return checkpoints
    .filter(({ qrCode }, index) => checkpoints.findIndex((other) => other.qrCode === qrCode) === index)
    .map(({ qrCode, name, equipmentId }) => ({
      code: qrCode,
      name: (equipmentId && getEquipmentName(equipmentId)) || name,
      areaId,
    }));
}
