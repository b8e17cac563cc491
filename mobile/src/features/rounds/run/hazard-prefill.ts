import { getDeviation } from '@plant-safety/domain/rounds/reading-limits';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { formatLimits, formatReading } from '@plant-safety/locales/reading-formatter';
import type { Translate } from '@plant-safety/locales/translator';
import type { HazardPrefill } from '../../hazards/hazard-navigation';

interface Observation {
  round: Round;
  checkpoint: Checkpoint;
  /** Null for a checkpoint that was marked Abnormal. */
  reading: number | null;
  photoUrls: string[];
  /** Formatted. */
  time: string;
}

function getText({ round, checkpoint, reading, time }: Observation, t: Translate): HazardPrefill {
  const { name, unit } = checkpoint;
  if (reading === null) {
    return {
      title: t('rounds.hazard.abnormal', { name }),
      description: t('rounds.hazard.observation', { time, route: round.routeName }),
    };
  }
  return {
    title: t(getDeviation(reading, checkpoint) > 0 ? 'rounds.hazard.above' : 'rounds.hazard.below', { name }),
    description: t('rounds.hazard.reading', {
      value: formatReading(reading, unit),
      time,
      limits: formatLimits(checkpoint, t),
    }),
  };
}

export function createHazardPrefill(observation: Observation, t: Translate): HazardPrefill {
  const { round, checkpoint, photoUrls } = observation;
  const { id: checkpointId, equipmentId, riskPointId } = checkpoint;
  return {
    ...getText(observation, t),
    areaId: round.areaId,
    roundId: round.id,
    checkpointId,
    photoUrls: photoUrls.join(),
    ...(equipmentId && { equipmentId }),
    ...(riskPointId && { riskPointId }),
  };
}
