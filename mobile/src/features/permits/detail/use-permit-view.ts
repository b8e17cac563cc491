import type { PermitGroup } from '@plant-safety/domain/permits/permit-group';
import type { Permit, PermitState } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState } from '@plant-safety/domain/permits/permit-status';
import { listStartBlockers, type StartBlocker, type StartFacts } from '@plant-safety/domain/permits/start-blockers';
import type { Instant } from '@plant-safety/domain/time/instant';
import { usePermitGroup, usePermitTime, useStartFacts } from '../use-permits';

/** A permit and its linked permit at the current time. Every part of the detail screen reads the same one. */
export interface PermitView extends PermitGroup {
  now: Instant;
  state: PermitState;
  facts: StartFacts;
  blockers: StartBlocker[];
}

export function usePermitView(permit: Permit): PermitView {
  const group = usePermitGroup(permit);
  const now = usePermitTime(permit);
  const facts = useStartFacts(now);
  return { ...group, now, state: getEffectiveState(permit, now), facts, blockers: listStartBlockers(group, facts) };
}
