import type { TrainingState } from '@plant-safety/domain/training/training-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

export const TRAINING_TONES: Record<TrainingState, Tone> = {
  expired: 'danger',
  overdue: 'danger',
  due: 'info',
  expiring: 'warning',
  passed: 'success',
};

export function TrainingStateBadge({ state }: { state: TrainingState }): ReactElement {
  const t = useTranslate();
  return <Badge tone={TRAINING_TONES[state]} label={t(`training.states.${state}`)} />;
}

export function OutcomeBadge({ passed }: { passed: boolean }): ReactElement {
  const t = useTranslate();
  return passed ? <TrainingStateBadge state="passed" /> : <Badge tone="danger" label={t('training.result.failed')} />;
}
