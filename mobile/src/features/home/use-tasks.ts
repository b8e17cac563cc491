import { canFixHazard } from '@plant-safety/domain/hazards/hazard-permissions';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { compareInstants } from '@plant-safety/domain/time/instant';
import { isTrainingDue } from '@plant-safety/domain/training/training-status';
import { isWorkOrderAwaitingUser } from '@plant-safety/domain/work-orders/work-order-permissions';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { useCurrentUser } from '../../session/use-records';
import { useOpenHazards } from '../hazards/use-hazards';
import { usePermitsAwaitingMe } from '../permits/use-permits';
import { useMyCourses, type MyCourse } from '../training/use-training';
import { useMyDueRounds } from '../rounds/use-rounds';
import { useOpenWorkOrders } from '../work-orders/use-work-orders';

/** The user's to-dos by module, each most urgent first. */
export interface Tasks {
  rounds: Round[];
  permits: Permit[];
  hazards: Hazard[];
  workOrders: WorkOrder[];
  courses: MyCourse[];
}

export function useTasks(): Tasks {
  const user = useCurrentUser();
  return {
    rounds: useMyDueRounds(),
    permits: usePermitsAwaitingMe(),
    hazards: useOpenHazards()
      .filter((hazard) => canFixHazard(user, hazard))
      .sort((first, second) => compareInstants(first.dueAt ?? '', second.dueAt ?? '')),
    workOrders: useOpenWorkOrders().filter((workOrder) => isWorkOrderAwaitingUser(user, workOrder)),
    courses: useMyCourses().filter(isTrainingDue),
  };
}
