import { canManageHazard, canVerifyHazard } from '@plant-safety/domain/hazards/hazard-permissions';
import { needsAssignment } from '@plant-safety/domain/hazards/hazard-status';
import { coversArea } from '@plant-safety/domain/users/user-roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { HazardRow } from '../hazards/hazard-rows';
import { useOpenHazards } from '../hazards/use-hazards';

const MAX_ROW_COUNT = 3;

/** The hazards that the user can assign or verify, major ones first. */
export function HazardDecisions(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const hazards = useOpenHazards()
    .filter((hazard) => coversArea(user, hazard.areaId) || hazard.reporterId === user.id)
    .filter((hazard) => canVerifyHazard(user, hazard) || (needsAssignment(hazard) && canManageHazard(user, hazard)))
    .sort((first, second) => Number(second.grade === 'major') - Number(first.grade === 'major'));
  return (
    <ListSection
      title={t('home.hazardsNeedingMe')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/hazards') }}
    >
      {hazards.slice(0, MAX_ROW_COUNT).map((hazard) => (
        <HazardRow key={hazard.id} hazard={hazard} />
      ))}
    </ListSection>
  );
}
