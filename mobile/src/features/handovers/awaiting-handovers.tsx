import { isHandoverAwaitingUser } from '@plant-safety/domain/handovers/handover-permissions';
import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecords } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { HandoverRow } from './handover-rows';

const MAX_ROW_COUNT = 3;

/** Home's section of the handovers that await the user. It renders nothing when there is none. */
export function AwaitingHandovers(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const handovers = useStoredRecords('handover')
    .filter((handover) => isHandoverAwaitingUser(user, handover))
    .sort(compareNewestFirst);
  return (
    <ListSection
      title={t('handovers.toAccept')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/handovers?view=awaiting') }}
    >
      {handovers.slice(0, MAX_ROW_COUNT).map((handover) => (
        <HandoverRow key={handover.id} handover={handover} />
      ))}
    </ListSection>
  );
}
