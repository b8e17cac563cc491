import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { getLatestResults, getRoundState } from '@plant-safety/domain/rounds/round-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { openRecord } from '../../ui/navigation';
import { SegmentedProgress } from '../../ui/segmented-progress';
import { openRoundRun } from '../rounds/round-navigation';
import { useProgressText } from '../rounds/use-rounds';
import { NextTaskCard } from './next-task-card';

export function NextRound({ round }: { round: Round }): ReactElement {
  const t = useTranslate();
  const { now, formatShortDateTime } = useTimeFormatter();
  const checkpoints = useStoredRecord('route', round.routeId)?.checkpoints ?? [];
  const latestResults = getLatestResults(round);
  return (
    <NextTaskCard
      title={round.routeName}
      deadlineText={
        getRoundState(round, now) === 'overdue'
          ? t('common.overdue')
          : t('rounds.due', { time: formatShortDateTime(round.dueAt) })
      }
      detail={useProgressText(round)}
      actionLabel={t(round.startedAt ? 'rounds.continue' : 'rounds.start')}
      onPress={() => openRoundRun(round.id)}
    >
      <SegmentedProgress
        segmentColors={checkpoints.map(({ id }) => (latestResults.has(id) ? 'heroAccent' : 'heroTrack'))}
      />
    </NextTaskCard>
  );
}

export function NextHazard({ hazard }: { hazard: Hazard }): ReactElement {
  const t = useTranslate();
  const { formatDueDay } = useTimeFormatter();
  return (
    <NextTaskCard
      title={hazard.title}
      deadlineText={hazard.dueAt && formatDueDay(hazard.dueAt)}
      detail={hazard.number}
      actionLabel={t('home.openHazard')}
      onPress={() => openRecord('hazard', hazard.id)}
    />
  );
}
