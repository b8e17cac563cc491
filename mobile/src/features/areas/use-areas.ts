import type { Area } from '@plant-safety/domain/areas/area-schema';
import { coversArea } from '@plant-safety/domain/users/user-roles';
import { useMemo } from 'react';
import { useCurrentUser, useStoredRecords } from '../../session/use-records';
import { compareNames } from '../../ui/compare-text';

export function useActiveAreas(): Area[] {
  const areas = useStoredRecords('area');
  return useMemo(() => areas.filter((area) => area.archivedAt === null).sort(compareNames), [areas]);
}

/** The user's area when they have exactly one. */
export function useDefaultAreaId(): string | null {
  const user = useCurrentUser();
  const [firstArea, secondArea] = useActiveAreas().filter((area) => coversArea(user, area.id));
  return firstArea && !secondArea ? firstArea.id : null;
}
