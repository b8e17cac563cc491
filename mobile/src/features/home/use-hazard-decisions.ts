import { canManageHazard, canVerifyHazard } from '@plant-safety/domain/hazards/hazard-permissions';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { needsAssignment } from '@plant-safety/domain/hazards/hazard-status';
import { coversArea } from '@plant-safety/domain/users/user-roles';
import { useCurrentUser } from '../../session/use-records';
import { useOpenHazards } from '../hazards/use-hazards';

/** The hazards that the user can assign or verify, major ones first. */
export function useHazardDecisions(): Hazard[] {
  const user = useCurrentUser();
  return useOpenHazards()
    .filter((hazard) => coversArea(user, hazard.areaId) || hazard.reporterId === user.id)
    .filter((hazard) => canVerifyHazard(user, hazard) || (needsAssignment(hazard) && canManageHazard(user, hazard)))
    .sort((first, second) => Number(second.grade === 'major') - Number(first.grade === 'major'));
}
