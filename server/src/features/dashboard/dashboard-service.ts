import { FIGURES, getSuccessPct, PERIOD_DAY_COUNT } from '@plant-safety/domain/dashboard/dashboard-figures';
import { canReadDashboard } from '@plant-safety/domain/dashboard/dashboard-permissions';
import type {
  Dashboard,
  DashboardFilter,
  FigureCounts,
  FigureFilter,
  FigureItem,
  FigureListFilter,
} from '@plant-safety/domain/dashboard/dashboard-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { addDays, toInstant, toLocalDate, type LocalDate } from '@plant-safety/domain/time/plant-time';
import type { RequestContext } from '../../database/transaction-context';
import { getPlant } from '../plants/plant-repository';
import {
  countFigureByDate,
  countFigures,
  countOpenHazardsByArea,
  countRepeatedHazards,
  selectFigurePage,
} from './dashboard-repository';
import type { FigureScope, Period } from './figure-queries';
import { countTrainingAssignments } from './training-counts';

function createPeriod(lastDate: LocalDate, timeZone: string): Period {
  const firstDate = addDays(lastDate, 1 - PERIOD_DAY_COUNT);
  return {
    timeZone,
    dates: Array.from({ length: PERIOD_DAY_COUNT }, (_, index) => addDays(firstDate, index)),
    startAt: toInstant({ date: firstDate, time: '00:00' }, timeZone),
    endAt: toInstant({ date: addDays(lastDate, 1), time: '00:00' }, timeZone),
  };
}

function getPreviousPeriod({ startAt, timeZone }: Period): Period {
  return createPeriod(addDays(toLocalDate(startAt, timeZone), -1), timeZone);
}

async function getAuthorizedScope(
  { transaction, plantId, actor, now }: RequestContext,
  filter: FigureFilter,
): Promise<FigureScope> {
  assertAllowed(canReadDashboard(actor), actor, 'read the dashboard');
  const { timeZone } = await getPlant(transaction, plantId);
  return { ...filter, ...createPeriod(toLocalDate(now, timeZone), timeZone), now };
}

export async function getDashboard(context: RequestContext, filter: DashboardFilter): Promise<Dashboard> {
  const { transaction, now } = context;
  const scope = await getAuthorizedScope(context, filter);
  const counts = await countFigures(transaction, FIGURES, scope);
  const previousScope = { ...scope, ...getPreviousPeriod(scope) };
  const previousCounts = await countFigures(transaction, ['completedRounds', 'missedRounds'], previousScope);
  return {
    computedAt: now,
    counts,
    roundsCompletionPct: getSuccessPct(counts.completedRounds, counts.missedRounds),
    previousRoundsCompletionPct: getSuccessPct(previousCounts.completedRounds, previousCounts.missedRounds),
    onTimeFixPct: getSuccessPct(counts.onTimeFixes, counts.lateFixes),
    dates: scope.dates,
    dailyCounts: {
      completedRounds: await countFigureByDate(transaction, 'completedRounds', scope),
      missedRounds: await countFigureByDate(transaction, 'missedRounds', scope),
      reportedHazards: await countFigureByDate(transaction, 'reportedHazards', scope),
      closedHazards: await countFigureByDate(transaction, 'closedHazards', scope),
      startedPermits: await countFigureByDate(transaction, 'startedPermits', scope),
    },
    openHazardsByArea: await countOpenHazardsByArea(transaction, scope),
    repeatedHazards: await countRepeatedHazards(transaction, scope),
    training: await countTrainingAssignments(transaction, scope),
  };
}

export async function getFigureCounts(context: RequestContext, filter: FigureFilter): Promise<FigureCounts> {
  return countFigures(context.transaction, FIGURES, await getAuthorizedScope(context, filter));
}

export async function listFigureItems(
  context: RequestContext,
  { figure, areaId, equipmentId, ...listFilter }: FigureListFilter,
): Promise<Page<FigureItem>> {
  const scope = await getAuthorizedScope(context, { areaId, equipmentId });
  return selectFigurePage(context.transaction, figure, scope, listFilter);
}
