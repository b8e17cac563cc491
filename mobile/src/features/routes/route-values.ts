import type { Route } from '@plant-safety/domain/routes/route-schema';

export type RouteValues = Pick<
  Route,
  'name' | 'frequency' | 'intervalHours' | 'dueTime' | 'dueWeekday' | 'assigneeIds' | 'checkpoints'
> & {
  areaId: string | null;
};
