import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { isHazardOpen } from '@plant-safety/domain/hazards/hazard-status';
import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

/** Newest first. */
export function useOpenHazards(): Hazard[] {
  const hazards = useStoredRecords('hazard');
  return useMemo(() => hazards.filter(isHazardOpen).sort(compareNewestFirst), [hazards]);
}
