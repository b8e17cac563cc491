import type { WorkOrderPriority, WorkOrderState } from '@plant-safety/domain/work-orders/work-order-schema';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

const STATE_TONES: Record<WorkOrderState, Tone> = {
  open: 'neutral',
  assigned: 'info',
  in_progress: 'info',
  done: 'warning',
  verified: 'success',
  cancelled: 'neutral',
};

export function WorkOrderStateBadge({ state }: { state: WorkOrderState }): ReactElement {
  const t = useTranslate();
  return <Badge tone={STATE_TONES[state]} label={t(`workOrders.states.${state}`)} />;
}

/** The priority `normal` has no badge. */
export function WorkOrderPriorityBadge({ priority }: { priority: WorkOrderPriority }): ReactElement | null {
  const t = useTranslate();
  if (priority === 'normal') return null;
  if (priority === 'low') return <Badge label={t('workOrders.lowPriority')} />;
  return <Badge tone="danger" icon={ChevronsUp} label={t('workOrders.priorities.urgent')} />;
}
