import type { PlantContext } from '../database/transaction-context';
import type { HttpApp } from '../http/route-types';
import type { ServerDependencies } from '../server-dependencies';
import type { WorkingSetQueries } from '../sync/working-set';

/** Selects what is due by state and time, so that it is idempotent and catches up after downtime. */
export type Job = (context: PlantContext) => Promise<void>;

export interface Feature {
  registerRoutes(app: HttpApp, dependencies: ServerDependencies): void;
  workingSet?: WorkingSetQueries;
  jobs?: Job[];
}
