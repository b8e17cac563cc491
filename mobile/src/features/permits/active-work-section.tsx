import { canClosePermit } from '@plant-safety/domain/permits/permit-permissions';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import {
  getEffectiveState,
  listCrewIds,
  STARTED_STATES,
  UNSTARTED_STATES,
} from '@plant-safety/domain/permits/permit-status';
import { compareInstants } from '@plant-safety/domain/time/instant';
import { coversArea } from '@plant-safety/domain/users/user-roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser, useStoredRecords } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { ActiveWorkRow, PermitLinkRow } from './permit-rows';

const MAX_ROW_COUNT = 4;

/** Unclosed work: the user's own permits and those of their areas, suspended ones first. */
function StartedPermits(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const now = useNow();
  const isSuspended = (permit: Permit): boolean => getEffectiveState(permit, now) === 'suspended';
  const permits = useStoredRecords('permit')
    .filter((permit) => coversArea(user, permit.areaId) || listCrewIds(permit).includes(user.id))
    .filter((permit) => STARTED_STATES.includes(getEffectiveState(permit, now)) || canClosePermit(user, permit, now))
    .sort(
      (first, second) =>
        Number(isSuspended(second)) - Number(isSuspended(first)) || compareInstants(first.endAt, second.endAt),
    );
  return (
    <ListSection
      title={t('permits.list.activeWork')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/permits?view=active') }}
    >
      {permits.slice(0, MAX_ROW_COUNT).map((permit) => (
        <ActiveWorkRow key={permit.id} permit={permit} />
      ))}
    </ListSection>
  );
}

/** The permits that the user requested and can still start, earliest start first. */
function UnstartedPermits(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const now = useNow();
  const permits = useStoredRecords('permit')
    .filter(
      ({ requesterId, state, endAt }) => requesterId === user.id && UNSTARTED_STATES.includes(state) && endAt > now,
    )
    .sort((first, second) => compareInstants(first.startAt, second.startAt));
  return (
    <ListSection
      title={t('permits.list.unstarted')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/permits?view=mine') }}
    >
      {permits.slice(0, MAX_ROW_COUNT).map((permit) => (
        <PermitLinkRow key={permit.id} permit={permit} />
      ))}
    </ListSection>
  );
}

/** The permits on Home. */
export function ActiveWorkSection(): ReactElement {
  return (
    <>
      <StartedPermits />
      <UnstartedPermits />
    </>
  );
}
