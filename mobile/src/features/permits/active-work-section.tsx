import { canClosePermit } from '@plant-safety/domain/permits/permit-permissions';
import { getEffectiveState, listCrewIds, STARTED_STATES } from '@plant-safety/domain/permits/permit-status';
import { compareInstants } from '@plant-safety/domain/time/instant';
import { coversArea } from '@plant-safety/domain/users/user-roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser, useStoredRecords } from '../../session/use-records';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { ActiveWorkRow } from './permit-rows';

const MAX_ROW_COUNT = 4;

/** Home's list of unclosed work: the user's own permits and those of their areas, earliest end first. */
export function ActiveWorkSection(): ReactElement | null {
  const t = useTranslate();
  const user = useCurrentUser();
  const now = useNow();
  const permits = useStoredRecords('permit')
    .filter((permit) => coversArea(user, permit.areaId) || listCrewIds(permit).includes(user.id))
    .filter((permit) => STARTED_STATES.includes(getEffectiveState(permit, now)) || canClosePermit(user, permit, now))
    .sort((first, second) => compareInstants(first.endAt, second.endAt));
  if (permits.length === 0) return null;
  return (
    <Section
      title={t('permits.list.activeWork')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/permits?view=active') }}
    >
      <ListCard>
        {permits.slice(0, MAX_ROW_COUNT).map((permit) => (
          <ActiveWorkRow key={permit.id} permit={permit} />
        ))}
      </ListCard>
    </Section>
  );
}
