import type { HazardGrade, HazardState } from '@plant-safety/domain/hazards/hazard-schema';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

const STATE_TONES: Record<HazardState, Tone> = {
  reported: 'neutral',
  assigned: 'info',
  fixing: 'info',
  awaiting_verify: 'warning',
  closed: 'success',
  rejected: 'neutral',
};

export function HazardStateBadge({ state }: { state: HazardState }): ReactElement {
  const t = useTranslate();
  return <Badge tone={STATE_TONES[state]} label={t(`hazards.states.${state}`)} />;
}

export function HazardGradeBadge({ grade }: { grade: HazardGrade }): ReactElement {
  const label = useTranslate()(`hazards.grades.${grade}`);
  return grade === 'major' ? <Badge tone="danger" icon={TriangleAlert} label={label} /> : <Badge label={label} />;
}
