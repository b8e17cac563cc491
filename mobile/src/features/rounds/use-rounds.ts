import { canRunRound, listInspectorIds } from '@plant-safety/domain/rounds/round-permissions';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { listDueRounds, listEmptyCheckpoints } from '@plant-safety/domain/rounds/round-status';
import { isRouteActive } from '@plant-safety/domain/routes/route-schedule';
import { useMemo } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser, useRecordTable, useStoredRecord, useStoredRecords } from '../../session/use-records';

/** The due rounds of the routes that the user is expected to run, and those that the user has started. */
export function useMyDueRounds(): Round[] {
  const { id: userId } = useCurrentUser();
  const routes = useRecordTable('route');
  const rounds = useStoredRecords('round');
  const users = useStoredRecords('user');
  const now = useNow();
  return useMemo(() => {
    const myRoutes = [...routes.values()].filter(
      (route) => isRouteActive(route) && listInspectorIds(route, users).includes(userId),
    );
    const myRouteIds = new Set(myRoutes.map(({ id }) => id));
    return listDueRounds(
      rounds.filter(({ routeId, assigneeId }) => myRouteIds.has(routeId) || assigneeId === userId),
      now,
    );
  }, [routes, rounds, users, userId, now]);
}

export function useCanRunRound(round: Round): boolean {
  const user = useCurrentUser();
  const route = useStoredRecord('route', round.routeId);
  const isStored = useStoredRecord('round', round.id) !== undefined;
  return isStored && route !== undefined && canRunRound(user, round, route);
}

/** "3 of 8 checked", or "8 checkpoints" before the first result. */
export function useProgressText(round: Round): string {
  const t = useTranslate();
  const checkpoints = useStoredRecord('route', round.routeId)?.checkpoints ?? [];
  const total = checkpoints.length;
  const done = total - listEmptyCheckpoints(round, checkpoints).length;
  return done === 0 ? t('routes.checkpointCount', { count: total }) : t('rounds.progress', { done, total });
}
