import type { Checkpoint, Route } from '../routes/route-schema';
import type { Parameter, ProcessCard } from './process-card-schema';

/** The parameters that a checkpoint can take its limits from. */
export function listActiveParameters(card: ProcessCard): Parameter[] {
  return card.archivedAt === null ? card.parameters : [];
}

export function linkCheckpoint(checkpoint: Checkpoint, { id, unit, min, max }: Parameter): Checkpoint {
  return { ...checkpoint, parameterId: id, unit, min, max };
}

/** The checkpoint retains its last limits, so that the removal of a parameter never stops its alerts. */
export function unlinkCheckpoint(checkpoint: Checkpoint): Checkpoint {
  return { ...checkpoint, parameterId: null };
}

/** The unarchived routes with a checkpoint that takes its limits from one of `parameters`. */
export function filterLinkedRoutes(routes: Route[], parameters: Parameter[]): Route[] {
  const isLinked = ({ parameterId }: Checkpoint): boolean => parameters.some(({ id }) => id === parameterId);
  return routes.filter((route) => route.archivedAt === null && route.checkpoints.some(isLinked));
}
