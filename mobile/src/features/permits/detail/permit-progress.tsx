import type { PermitState } from '@plant-safety/domain/permits/permit-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { StageProgress } from '../../../ui/stage-progress';

const STAGE_KEYS: MessageKey[] = [
  'permits.notices.requested',
  'permits.states.approved',
  'permits.states.active',
  'permits.states.closed',
];
const REACHED_STAGE_COUNTS: Partial<Record<PermitState, number>> = {
  draft: 0,
  pending: 1,
  approved: 2,
  active: 3,
  closed: 4,
};

/** The four stages of a permit. A state outside that sequence has none. */
export function PermitProgress({ state }: { state: PermitState }): ReactElement | null {
  const t = useTranslate();
  const reachedCount = REACHED_STAGE_COUNTS[state];
  if (reachedCount === undefined) return null;
  return <StageProgress labels={STAGE_KEYS.map((key) => t(key))} reachedCount={reachedCount} />;
}
