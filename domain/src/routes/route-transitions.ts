import type { ActionContext } from '../records/action-context';
import { assertNotArchived } from '../records/record-archival';
import { assertCurrentVersion } from '../records/record-assertions';
import {
  DEFAULT_SCHEDULE,
  type Checkpoint,
  type CheckpointInput,
  type Route,
  type RouteInput,
  type RouteUpdate,
} from './route-schema';

/** The QR code defaults to the equipment's tag, so that one label serves all checkpoints on that equipment. */
export function createCheckpoint(
  input: CheckpointInput & { id: string },
  equipmentTag: string | undefined,
): Checkpoint {
  const numericInput: Partial<CheckpointInput> = input.kind === 'numeric' ? input : {};
  return {
    id: input.id,
    name: input.name,
    kind: input.kind,
    unit: numericInput.unit || null,
    min: numericInput.min ?? null,
    max: numericInput.max ?? null,
    qrCode: input.qrCode || equipmentTag || `CP-${input.id.slice(-8).toUpperCase()}`,
    equipmentId: input.equipmentId ?? null,
    riskPointId: input.riskPointId ?? null,
    parameterId: numericInput.parameterId ?? null,
  };
}

export function createRoute(
  input: RouteInput,
  checkpoints: Checkpoint[],
  context: ActionContext & { plantId: string },
): Route {
  return {
    ...DEFAULT_SCHEDULE,
    paused: false,
    ...input,
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    checkpoints,
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
}

/** Returns the route's next version. */
export function reviseRoute(route: Route, input: RouteUpdate, checkpoints: Checkpoint[]): Route {
  assertNotArchived(route);
  assertCurrentVersion(route, input.version);
  return { ...route, ...input, checkpoints, version: route.version + 1 };
}
