import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser } from '../../session/use-records';
import { usePlantState } from '../../session/use-session';
import { TaskCard } from '../../ui/task-card';
import { openRoundRun } from '../rounds/round-navigation';
import { findDueCheckpoint } from './scan-target';

/** On a screen that a scan opened, leads to the unchecked checkpoint that has the same code. */
export function DueCheckpointCard(): ReactElement | null {
  const t = useTranslate();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const context = { records: usePlantState((state) => state.records), user: useCurrentUser(), now: useNow() };
  const dueCheckpoint = code ? findDueCheckpoint(code, context) : undefined;
  if (!dueCheckpoint || dueCheckpoint.hasResult) return null;
  const { round, checkpoint } = dueCheckpoint;
  return (
    <TaskCard
      title={checkpoint.name}
      overline={t('scan.dueCheckpoint', { routeName: round.routeName })}
      actionLabel={t('scan.openCheckpoint')}
      onPress={() => openRoundRun(round.id, code)}
    />
  );
}
