import type { ResultInput, Round } from '@plant-safety/domain/rounds/round-schema';
import { findCheckpointByCode, listEmptyCheckpoints } from '@plant-safety/domain/rounds/round-status';
import type { Checkpoint, Route } from '@plant-safety/domain/routes/route-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import { useState } from 'react';
import { useSession } from '../../../session/use-session';
import { roundCommands } from '../round-commands';

/** For each QR code that the inspector has reached: the time of its scan, or null without a scan. */
type Arrivals = Map<string, Instant | null>;

export type ResultEntry = Pick<ResultInput, 'value' | 'skipReason' | 'photoUrls'>;

export interface RoundRun {
  round: Round;
  route: Route;
  /** Undefined while the overview shows. */
  checkpoint: Checkpoint | undefined;
  arrivals: Arrivals;
  recordArrivals(qrCodes: string[], isScanned: boolean): void;
  showCheckpoint(checkpoint: Checkpoint): void;
  showOverview(): void;
  /** Shows the next checkpoint without a result, or the overview when none follows. */
  showNext(): void;
  saveResult(checkpoint: Checkpoint, entry: ResultEntry): Promise<void>;
}

/** One scan covers all checkpoints that share its code, also after an app restart. */
function getInitialArrivals(round: Round, route: Route, userId: string): Arrivals {
  const arrivals: Arrivals = new Map();
  for (const { id, qrCode } of route.checkpoints) {
    const result = round.results.find(
      (candidate) => candidate.checkpointId === id && candidate.scanned && candidate.userId === userId,
    );
    if (result) arrivals.set(qrCode, result.at);
  }
  return arrivals;
}

export function useRoundRun(round: Round, route: Route, scannedCode: string | undefined): RoundRun {
  const { queueCommand, clock, userId } = useSession();
  const [checkpointId, setCheckpointId] = useState(() => {
    const scannedCheckpoint = scannedCode ? findCheckpointByCode(round, route.checkpoints, scannedCode) : undefined;
    return (scannedCheckpoint ?? listEmptyCheckpoints(round, route.checkpoints)[0])?.id;
  });
  const [arrivals, setArrivals] = useState(() => {
    const initialArrivals = getInitialArrivals(round, route, userId);
    return scannedCode ? initialArrivals.set(scannedCode, clock.getTime()) : initialArrivals;
  });
  const index = route.checkpoints.findIndex(({ id }) => id === checkpointId);

  return {
    round,
    route,
    checkpoint: route.checkpoints[index],
    arrivals,
    recordArrivals(qrCodes, isScanned) {
      const updatedArrivals = new Map(arrivals);
      for (const qrCode of qrCodes)
        updatedArrivals.set(qrCode, isScanned ? clock.getTime() : (arrivals.get(qrCode) ?? null));
      setArrivals(updatedArrivals);
    },
    showCheckpoint: ({ id }) => setCheckpointId(id),
    showOverview: () => setCheckpointId(undefined),
    showNext: () => setCheckpointId(listEmptyCheckpoints(round, route.checkpoints.slice(index + 1))[0]?.id),
    saveResult: ({ id, qrCode }, entry) =>
      queueCommand(roundCommands.recordResult, round.id, {
        ...entry,
        checkpointId: id,
        scanned: Boolean(arrivals.get(qrCode)),
        routeVersion: route.version,
      }),
  };
}
