import { canRunRound } from '@plant-safety/domain/rounds/round-permissions';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import type { ReactElement } from 'react';
import { useServices } from '../../../services/services-context';
import { useNow } from '../../../session/use-now';
import { useCurrentUser, useStoredRecord } from '../../../session/use-records';
import { RoundDetailScreen } from '../round-detail-screen';
import { CameraDeniedStep } from './camera-denied-step';
import type { StepProps } from './checkpoint-heading';
import { EntryStep } from './entry-step';
import { RoundOverview } from './round-overview';
import { ScanStep } from './scan-step';
import { useRoundRun } from './use-round-run';

function ArrivalStep(props: StepProps): ReactElement {
  const { camera } = useServices();
  return camera.usePermission().status === 'denied' ? <CameraDeniedStep {...props} /> : <ScanStep {...props} />;
}

function RoundSteps({ round, route, scannedCode }: { round: Round; route: Route; scannedCode?: string }): ReactElement {
  const run = useRoundRun(round, route, scannedCode);
  const { checkpoint, arrivals } = run;
  if (!checkpoint) return <RoundOverview run={run} />;
  if (arrivals.has(checkpoint.qrCode)) return <EntryStep key={checkpoint.id} run={run} checkpoint={checkpoint} />;
  return <ArrivalStep key={checkpoint.id} run={run} checkpoint={checkpoint} />;
}

export function RoundRunScreen({ roundId, scannedCode }: { roundId: string; scannedCode?: string }): ReactElement {
  const user = useCurrentUser();
  const now = useNow();
  const round = useStoredRecord('round', roundId);
  const route = useStoredRecord('route', round?.routeId);
  if (!round || !route || !canRunRound(user, round, route) || round.opensAt > now)
    return <RoundDetailScreen roundId={roundId} />;
  return <RoundSteps round={round} route={route} scannedCode={scannedCode} />;
}
