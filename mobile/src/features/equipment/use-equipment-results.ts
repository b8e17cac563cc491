import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { compareInstants } from '@plant-safety/domain/time/instant';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

export function sortNewestResultFirst(results: Result[]): Result[] {
  return results.sort((first, second) => compareInstants(second.at, first.at));
}

/** The equipment's results in the stored rounds, newest first. */
export function useStoredResults(equipmentId: string): Result[] {
  const rounds = useStoredRecords('round');
  return useMemo(
    () =>
      sortNewestResultFirst(
        rounds.flatMap((round) => round.results.filter((result) => result.equipmentId === equipmentId)).reverse(),
      ),
    [rounds, equipmentId],
  );
}
