import type { WorkOrderState } from '@plant-safety/domain/work-orders/work-order-schema';
import type { ReactElement } from 'react';
import { SegmentedProgress } from '../../ui/segmented-progress';

const STEPS: WorkOrderState[] = ['open', 'assigned', 'in_progress', 'done', 'verified'];

export function WorkOrderProgress({ state }: { state: WorkOrderState }): ReactElement | null {
  if (state === 'cancelled') return null;
  const currentIndex = STEPS.indexOf(state);
  return (
    <SegmentedProgress segmentColors={STEPS.map((_step, index) => (index <= currentIndex ? 'brand' : 'border'))} />
  );
}
