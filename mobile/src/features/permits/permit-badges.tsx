import type { Permit, PermitState, PermitType } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState, needsCloseOut } from '@plant-safety/domain/permits/permit-status';
import type { Instant } from '@plant-safety/domain/time/instant';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Disc from 'lucide-react-native/icons/disc';
import Flame from 'lucide-react-native/icons/flame';
import Shovel from 'lucide-react-native/icons/shovel';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import type { IconComponent } from '../../ui/icon';
import { joinFacts } from '../../ui/text';
import type { Tone } from '../../ui/theme';

export const PERMIT_TYPE_ICONS: Record<PermitType, IconComponent> = {
  hot_work: Flame,
  confined_space: Cylinder,
  work_at_height: ArrowUpFromLine,
  lifting: Weight,
  electrical: Zap,
  excavation: Shovel,
  blinding: Disc,
  road_closure: TrafficCone,
};

const STATE_TONES: Record<PermitState, Tone> = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'info',
  active: 'success',
  suspended: 'danger',
  closed: 'neutral',
  rejected: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

/** Suspended, or expired without a close-out. Badges and rows show both in red. */
export function isWorkStopped(permit: Permit, now: Instant): boolean {
  return getEffectiveState(permit, now) === 'suspended' || needsCloseOut(permit, now);
}

export function PermitStateBadge({ permit, now }: { permit: Permit; now: Instant }): ReactElement {
  const t = useTranslate();
  const state = getEffectiveState(permit, now);
  return (
    <Badge tone={isWorkStopped(permit, now) ? 'danger' : STATE_TONES[state]} label={t(`permits.states.${state}`)} />
  );
}

export function PermitTypeBadge({ permit: { type, grade } }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const label = joinFacts(t(`permits.types.${type}`), grade && t(`permits.grade.names.${grade}`));
  return <Badge tone="warning" icon={PERMIT_TYPE_ICONS[type]} label={label} />;
}
