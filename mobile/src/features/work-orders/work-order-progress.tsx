import type { WorkOrderState } from '@plant-safety/domain/work-orders/work-order-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { StageProgress } from '../../ui/stage-progress';

const STAGES = ['requested', 'started', 'completed', 'closed'] as const;
const REACHED_STAGE_COUNTS = { open: 1, assigned: 1, in_progress: 2, done: 3, verified: 4 };

export function WorkOrderProgress({ state }: { state: WorkOrderState }): ReactElement | null {
  const t = useTranslate();
  if (state === 'cancelled') return null;
  const labels = STAGES.map((stage) => t(`workOrders.stages.${stage}`));
  return <StageProgress labels={labels} reachedCount={REACHED_STAGE_COUNTS[state]} />;
}
