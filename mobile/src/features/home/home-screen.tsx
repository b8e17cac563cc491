import { canFixHazard, canManageHazard, canVerifyHazard } from '@plant-safety/domain/hazards/hazard-permissions';
import { needsAssignment } from '@plant-safety/domain/hazards/hazard-status';
import { getShift } from '@plant-safety/domain/plants/plant-shifts';
import type { LocalTime } from '@plant-safety/domain/time/plant-time';
import { canAdministerPlant, coversArea } from '@plant-safety/domain/users/user-roles';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, usePlant } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { joinFacts } from '../../ui/text';
import { openHazardForm } from '../hazards/hazard-navigation';
import { HazardRow } from '../hazards/hazard-rows';
import { useOpenHazards } from '../hazards/use-hazards';
import { useMyDueRounds } from '../rounds/use-rounds';
import { CountTile } from './count-tile';
import { NextRound } from './next-task';
import { SetupChecklist } from './setup-checklist';

const MAX_SECTION_ROW_COUNT = 3;

function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

function HazardDecisions(): ReactElement | null {
  const t = useTranslate();
  const user = useCurrentUser();
  const hazards = useOpenHazards()
    .filter((hazard) => coversArea(user, hazard.areaId) || hazard.reporterId === user.id)
    .filter((hazard) => canVerifyHazard(user, hazard) || (needsAssignment(hazard) && canManageHazard(user, hazard)));
  if (hazards.length === 0) return null;
  return (
    <Section
      title={t('home.hazardsNeedingMe')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/hazards') }}
    >
      <ListCard>
        {hazards.slice(0, MAX_SECTION_ROW_COUNT).map((hazard) => (
          <HazardRow key={hazard.id} hazard={hazard} />
        ))}
      </ListCard>
    </Section>
  );
}

export function HomeScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const plant = usePlant();
  const { now, formatTime } = useTimeFormatter();
  const dueRounds = useMyDueRounds();
  const assignedHazards = useOpenHazards().filter((hazard) => canFixHazard(user, hazard));
  return (
    <Screen
      headerKind="tab"
      title={t(`home.greetings.${getDayPeriod(formatTime(now))}`, { name: user.name })}
      overline={joinFacts(plant.name, t(`plants.shifts.${getShift(plant, now).kind}`))}
    >
      {dueRounds[0] && <NextRound round={dueRounds[0]} />}
      <Row align="stretch">
        <CountTile
          label={t('home.counts.hazards')}
          icon={RECORD_ICONS.hazard}
          count={assignedHazards.length}
          href="/hazards?view=mine"
        />
      </Row>
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          icon={Camera}
          label={t('hazards.report')}
          onPress={() => openHazardForm()}
        />
      </Row>
      {canAdministerPlant(user) && <SetupChecklist />}
      <HazardDecisions />
    </Screen>
  );
}
