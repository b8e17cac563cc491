import { randomUUID } from 'node:crypto';
import { DEFAULT_SCHEDULE, routeInputSchema, routeSchema, type Route } from '@plant-safety/domain/routes/route-schema';
import type { Schedule } from '@plant-safety/domain/routes/route-schedule';
import { createRoute, reviseRoute } from '@plant-safety/domain/routes/route-transitions';
import { listWorkingSetRiskPoints } from '../../risk-points/risk-point-repository';
import { rescheduleRounds } from '../../rounds/round-scheduler';
import { listWorkingSetRoutes } from '../../routes/route-repository';
import { mapInBatches } from '../batch-iterator';
import { createNameIndex, getQualifiedName, isUnarchived, type NameIndex } from '../matching/name-index';
import { loadEquipmentResolver, loadUserResolver, ReferenceResolver } from '../matching/reference-resolver';
import { upsertRoutes } from '../record-writers';
import { parseTime } from '../tables/cell-parsers';
import type { ImportRow } from '../tables/import-row';
import { GROUP_BATCH_SIZE, groupRows, readGroupValue, type RowGroup } from '../tables/row-groups';
import { readCheckpoints, type CheckpointResolvers } from './checkpoint-rows';
import { createPlan, getAction, type PlannedRecord } from './import-plan';
import type { ImportContext, Importer, ImportPlan } from './importer-types';
import {
  parseFrequency,
  parseFrequencyInterval,
  parseIntervalHours,
  parseWeekday,
  ROUTE_COLUMNS,
  type RouteColumn,
} from './route-columns';

interface RouteContext extends ImportContext, CheckpointResolvers {
  users: ReferenceResolver;
  findRoutes: NameIndex<Route>;
}

async function loadRouteContext(context: ImportContext): Promise<RouteContext> {
  const routes = await listWorkingSetRoutes(context, null);
  const riskPoints = await listWorkingSetRiskPoints(context, null);
  const riskCandidates = riskPoints.map((riskPoint) => ({ ...riskPoint, isActive: isUnarchived(riskPoint) }));
  return {
    ...context,
    equipment: await loadEquipmentResolver(context),
    users: await loadUserResolver(context),
    riskPoints: new ReferenceResolver(riskCandidates, { unknown: 'unknown_risk_point', ambiguous: 'ambiguous_record' }),
    findRoutes: createNameIndex(routes.filter(isUnarchived), getQualifiedName),
  };
}

function readIntervalHours(row: ImportRow<RouteColumn>): Route['intervalHours'] | undefined {
  const intervalHours = row.readValue('intervalHours', parseIntervalHours, 'invalid_interval');
  return intervalHours ?? parseFrequencyInterval(row.readText('frequency') ?? '');
}

function readSchedule(group: RowGroup<RouteColumn>, stored: Route | undefined): Schedule | undefined {
  const frequency =
    readGroupValue(group, 'frequency', (row) => row.readValue('frequency', parseFrequency, 'invalid_frequency')) ??
    stored?.frequency;
  const intervalHours = readGroupValue(group, 'intervalHours', readIntervalHours);
  const dueTime = readGroupValue(group, 'dueTime', (row) => row.readValue('dueTime', parseTime, 'invalid_time'));
  const dueWeekday = readGroupValue(group, 'dueWeekday', (row) =>
    row.readValue('dueWeekday', parseWeekday, 'invalid_weekday'),
  );
  if (!frequency) return group[0].addError('frequency', 'required');
  const defaults = stored ?? DEFAULT_SCHEDULE;
  return {
    frequency,
    intervalHours: intervalHours ?? defaults.intervalHours,
    dueTime: dueTime ?? defaults.dueTime,
    dueWeekday: dueWeekday ?? defaults.dueWeekday,
  };
}

function planRoute(context: RouteContext, group: RowGroup<RouteColumn>): PlannedRecord<Route> | undefined {
  const [firstRow] = group;
  const name = firstRow.readRequiredText('route', routeSchema.shape.name);
  const area = context.areas.readArea(firstRow);
  if (!name || !area) return undefined;
  const identity = { name, areaId: area.id };
  const [stored, otherMatch] = context.findRoutes(getQualifiedName(identity));
  if (otherMatch) return firstRow.addError('route', 'ambiguous_record');

  const schedule = readSchedule(group, stored);
  const storedAssigneeIds = stored?.assigneeIds ?? [];
  const assigneeIds =
    readGroupValue(group, 'assignees', (row) => context.users.readIds(row, 'assignees', storedAssigneeIds)) ??
    storedAssigneeIds;
  firstRow.validateValue('assignees', routeSchema.shape.assigneeIds, assigneeIds);
  const checkpoints = readCheckpoints(group, stored?.checkpoints ?? [], context);
  if (!schedule || group.some(({ errors }) => errors.length > 0)) return undefined;
  firstRow.validateValue('checkpoint', routeInputSchema.shape.checkpoints, checkpoints);

  const fields = { ...schedule, assigneeIds, checkpoints };
  const checkpointIds = new Set(checkpoints.map(({ id }) => id));
  return {
    record: stored
      ? reviseRoute(stored, fields, checkpoints)
      : createRoute({ id: randomUUID(), ...identity, ...fields }, checkpoints, context),
    change: {
      action: getAction(stored, fields),
      name,
      areaName: area.name,
      itemCount: checkpoints.length,
      removedItemCount: stored?.checkpoints.filter(({ id }) => !checkpointIds.has(id)).length,
    },
  };
}

async function saveRoutes(context: ImportContext, routes: Route[]): Promise<void> {
  await upsertRoutes(context.transaction, routes);
  await rescheduleRounds(context, routes);
}

async function planImport(importContext: ImportContext, rows: ImportRow<RouteColumn>[]): Promise<ImportPlan> {
  const groups = groupRows(rows, ['route', 'area']);
  const context = await loadRouteContext(importContext);
  const plannedRoutes = await mapInBatches(groups, (group) => planRoute(context, group), GROUP_BATCH_SIZE);
  return createPlan(plannedRoutes, (routes) => saveRoutes(context, routes));
}

export const routeImporter: Importer<RouteColumn> = {
  table: 'routes',
  columns: ROUTE_COLUMNS,
  planImport,
  listExampleRows: (t) => [
    {
      route: t('imports.examples.route'),
      area: t('imports.examples.area'),
      frequency: t('routes.frequencies.daily'),
      dueTime: '16:00',
      checkpoint: t('imports.examples.reading'),
      kind: t('routes.checkpoint.kinds.numeric'),
      unit: 'MPa',
      min: 0.4,
      max: 0.8,
    },
    {
      route: t('imports.examples.route'),
      checkpoint: t('imports.examples.check'),
      kind: t('routes.checkpoint.kinds.boolean'),
    },
  ],
};
