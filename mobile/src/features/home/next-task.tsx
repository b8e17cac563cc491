import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { getLatestResults, getRoundState } from '@plant-safety/domain/rounds/round-status';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { openRecord } from '../../ui/navigation';
import { SegmentedProgress } from '../../ui/segmented-progress';
import { TaskCard } from '../../ui/task-card';
import { joinFacts, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { openRoundRun } from '../rounds/round-navigation';
import { useProgressText } from '../rounds/use-rounds';
import { useHazardDecisions } from './use-hazard-decisions';
import type { Tasks } from './use-tasks';

interface RecordTask {
  recordType: Extract<RecordType, 'permit' | 'hazard' | 'work_order' | 'course'>;
  id: string;
  title: string;
  number?: string | null;
  typeName?: string;
  areaId?: string;
  dueAt?: Instant | LocalDate | null;
}

function NextRound({ round }: { round: Round }): ReactElement {
  const t = useTranslate();
  const { now, formatShortDateTime } = useTimeFormatter();
  const checkpoints = useStoredRecord('route', round.routeId)?.checkpoints ?? [];
  const latestResults = getLatestResults(round);
  const deadlineText =
    getRoundState(round, now) === 'overdue'
      ? t('common.overdue')
      : t('rounds.due', { time: formatShortDateTime(round.dueAt) });
  return (
    <TaskCard
      title={round.routeName}
      overline={joinFacts(t('home.nextUp'), deadlineText)}
      detail={useProgressText(round)}
      actionLabel={t(round.startedAt ? 'rounds.continue' : 'rounds.start')}
      onPress={() => openRoundRun(round.id)}
    >
      <SegmentedProgress
        segmentColors={checkpoints.map(({ id }) => (latestResults.has(id) ? 'heroAccent' : 'heroTrack'))}
      />
    </TaskCard>
  );
}

function NextRecord({ recordType, id, title, number, typeName, areaId, dueAt }: RecordTask): ReactElement {
  const t = useTranslate();
  const { formatDueDay } = useTimeFormatter();
  const subtitle = joinFacts(typeName, useStoredRecord('area', areaId)?.name);
  return (
    <TaskCard
      title={title}
      overline={joinFacts(t('home.nextUp'), dueAt && formatDueDay(dueAt))}
      detail={number}
      actionLabel={t(`home.open.${recordType}`)}
      onPress={() => openRecord(recordType, id)}
    >
      {subtitle !== '' && (
        <Text color="onHeroSecondary" numberOfLines={2} style={{ marginTop: -spacing.sm }}>
          {subtitle}
        </Text>
      )}
    </TaskCard>
  );
}

/** A permit comes first because a crew is waiting for it, then a major hazard to fix, assign or verify. */
export function NextTask({ tasks }: { tasks: Tasks }): ReactElement | null {
  const t = useTranslate();
  const hazards = [...tasks.hazards, ...useHazardDecisions()];
  const [permit] = tasks.permits;
  if (permit) {
    const typeName = t(`permits.types.${permit.type}`);
    return <NextRecord recordType="permit" {...permit} title={permit.description} typeName={typeName} />;
  }
  const majorHazard = hazards.find(({ grade }) => grade === 'major');
  if (majorHazard) return <NextRecord recordType="hazard" {...majorHazard} typeName={t('hazards.grades.major')} />;
  const [round] = tasks.rounds;
  if (round) return <NextRound round={round} />;
  const [hazard] = hazards;
  if (hazard) return <NextRecord recordType="hazard" {...hazard} />;
  const [workOrder] = tasks.workOrders;
  if (workOrder) return <NextRecord recordType="work_order" {...workOrder} />;
  const [myCourse] = tasks.courses;
  return myCourse ? <NextRecord recordType="course" {...myCourse.course} dueAt={myCourse.dueOn} /> : null;
}
