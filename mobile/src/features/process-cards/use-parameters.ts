import { listActiveParameters } from '@plant-safety/domain/process-cards/parameter-links';
import type { Parameter } from '@plant-safety/domain/process-cards/process-card-schema';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

/** The parameters of the unarchived cards, by id. */
export function useActiveParameters(): Map<string, Parameter> {
  const cards = useStoredRecords('process_card');
  return useMemo(
    () => new Map(cards.flatMap(listActiveParameters).map((parameter) => [parameter.id, parameter])),
    [cards],
  );
}
