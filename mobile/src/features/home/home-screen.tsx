import { getShift } from '@plant-safety/domain/plants/plant-shifts';
import type { LocalTime } from '@plant-safety/domain/time/plant-time';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, usePlant } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screens/screen';
import { joinFacts } from '../../ui/text';
import { AwaitingHandovers } from '../handovers/awaiting-handovers';
import { openHazardForm } from '../hazards/hazard-navigation';
import { ActiveWorkSection } from '../permits/active-work-section';
import { openPermitForm } from '../permits/permit-navigation';
import { PushPrompt } from '../push/push-prompt';
import { HazardDecisions } from './hazard-decisions';
import { NextTask } from './next-task';
import { SetupChecklist } from './setup-checklist';
import { TaskCounts } from './task-counts';
import { useTasks } from './use-tasks';

function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

function TaskOverview(): ReactElement {
  const tasks = useTasks();
  return (
    <>
      <NextTask tasks={tasks} />
      <SetupChecklist />
      <TaskCounts tasks={tasks} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const plant = usePlant();
  const { now, formatTime } = useTimeFormatter();
  return (
    <Screen
      headerKind="tab"
      title={t(`home.greetings.${getDayPeriod(formatTime(now))}`, { name: user.name })}
      overline={joinFacts(t(`plants.shifts.${getShift(plant, now).kind}`), plant.name)}
      headerAction={
        <IconButton
          icon={Search}
          label={t('common.search')}
          color="textSecondary"
          background="surfaceMuted"
          onPress={() => router.push('/search')}
        />
      }
    >
      <AwaitingHandovers />
      <TaskOverview />
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          icon={Camera}
          label={t('hazards.report')}
          onPress={() => openHazardForm()}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon={Plus}
          label={t('permits.request')}
          onPress={() => openPermitForm()}
        />
      </Row>
      <ActiveWorkSection />
      <HazardDecisions />
      <PushPrompt />
    </Screen>
  );
}
