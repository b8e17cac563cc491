import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

/** Compares code units, because a collator is too slow for thousands of items on Hermes. */
export function compareTags(first: Equipment, second: Equipment): number {
  return first.tag < second.tag ? -1 : 1;
}

export function useActiveEquipment(): Equipment[] {
  const equipmentItems = useStoredRecords('equipment');
  return useMemo(
    () => equipmentItems.filter(({ archivedAt }) => archivedAt === null).sort(compareTags),
    [equipmentItems],
  );
}
