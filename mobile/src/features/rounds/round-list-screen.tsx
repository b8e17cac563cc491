import { getShift } from '@plant-safety/domain/plants/plant-shifts';
import type { Round, RoundState } from '@plant-safety/domain/rounds/round-schema';
import { getRoundState, listDueRounds } from '@plant-safety/domain/rounds/round-status';
import { canEditRoutes } from '@plant-safety/domain/routes/route-permissions';
import { compareInstants } from '@plant-safety/domain/time/instant';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, usePlant, useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { RoundRow } from './round-rows';
import { useMyDueRounds } from './use-rounds';

type RoundGroup = RoundState | 'upcoming';

const GROUP_ORDER: RoundGroup[] = ['overdue', 'in_progress', 'pending', 'upcoming', 'done', 'cancelled'];

export function RoundListScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const plant = usePlant();
  const { now, today, formatDay } = useTimeFormatter();
  const myDueRounds = new Set(useMyDueRounds());
  const dueRounds = new Set(listDueRounds(useStoredRecords('round'), now));
  const shift = getShift(plant, now);

  /** A night shift's list spans midnight. */
  function isToday(round: Round): boolean {
    if (round.state === 'cancelled') return false;
    const isInShift = round.dueAt > shift.startAt && round.dueAt <= shift.endAt;
    return isInShift || dueRounds.has(round) || toLocalDate(round.completedAt ?? round.dueAt, plant.timeZone) === today;
  }

  function getGroup(round: Round): RoundGroup {
    return round.opensAt > now ? 'upcoming' : getRoundState(round, now);
  }

  function compareRounds(first: Round, second: Round): number {
    const group = getGroup(first);
    const direction = group === 'done' || group === 'overdue' ? -1 : 1;
    return (
      GROUP_ORDER.indexOf(group) - GROUP_ORDER.indexOf(getGroup(second)) ||
      direction * compareInstants(first.dueAt, second.dueAt)
    );
  }

  return (
    <RecordListScreen
      title={t('rounds.title')}
      recordType="round"
      views={[
        {
          key: 'today',
          label: t('time.today'),
          matches: isToday,
          getSectionTitle: (round) => t(`rounds.states.${getGroup(round)}`),
        },
        { key: 'mine', label: t('common.mine'), matches: (round) => myDueRounds.has(round) },
        { key: 'overdue', label: t('common.overdue'), matches: (round) => getRoundState(round, now) === 'overdue' },
        {
          key: 'history',
          label: t('rounds.list.history'),
          matches: ({ state }) => state === 'done' || state === 'overdue',
          historyQuery: { state: 'done,overdue' },
          compareRecords: (first, second) => compareInstants(second.dueAt, first.dueAt),
          getSectionTitle: (round) => formatDay(round.dueAt),
        },
      ]}
      compareRecords={compareRounds}
      searchPlaceholder={t('rounds.list.searchPlaceholder')}
      getSearchTexts={(round) => [round.routeName]}
      getAreaId={(round) => round.areaId}
      getTime={(round) => round.dueAt}
      renderRow={(round) => <RoundRow round={round} />}
      emptyIcon={RECORD_ICONS.round}
      emptyText={t('rounds.list.emptyText')}
      emptyAction={
        canEditRoutes(user) && { label: t('routes.add'), variant: 'primary', onPress: () => router.push('/routes/new') }
      }
    />
  );
}
