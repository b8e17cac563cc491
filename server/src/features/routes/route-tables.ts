import type { Checkpoint, Route } from '@plant-safety/domain/routes/route-schema';
import type { Generated } from 'kysely';

export interface RouteTables {
  routes: Omit<Route, 'assigneeIds' | 'checkpoints'>;
  routeAssignees: { plantId: Generated<string>; routeId: string; userId: string };
  routeCheckpoints: Checkpoint & {
    plantId: Generated<string>;
    routeId: string;
    routeVersion: number;
    checkpointIndex: number;
  };
}
