import { PERMIT_ENDING_HOURS, type Figure } from '@plant-safety/domain/dashboard/dashboard-figures';
import type { FigureFilter, FigureItem } from '@plant-safety/domain/dashboard/dashboard-schema';
import { FIX_STATES } from '@plant-safety/domain/hazards/hazard-status';
import { addDuration, HOUR_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { UNFINISHED_STATES } from '@plant-safety/domain/work-orders/work-order-status';
import { sql, type RawBuilder } from 'kysely';
import { getRetentionStart } from '../../sync/working-set';

/** Whole days of the plant. It includes `startAt` and excludes `endAt`. */
export interface Period {
  timeZone: string;
  dates: LocalDate[];
  startAt: Instant;
  endAt: Instant;
}

export interface FigureScope extends Period, FigureFilter {
  now: Instant;
}

export interface FigureRow {
  recordType: FigureItem['recordType'];
  id: string;
  areaId: string;
  equipmentId: string | null;
  /** The sort key of the list, and the time that assigns the record to a day. */
  at: Instant;
}

type Condition = RawBuilder<boolean>;
type FigureQuery = RawBuilder<FigureRow>;

function selectRows(recordType: FigureRow['recordType'], timeColumn: string, ...conditions: Condition[]): FigureQuery {
  const equipmentId = recordType === 'round' ? sql`null::uuid` : sql`equipment_id`;
  return sql`
    select ${sql.lit(recordType)}::text as record_type, id, area_id, ${equipmentId} as equipment_id, ${sql.ref(timeColumn)} as at
    from ${sql.table(`${recordType}s`)}
    where (${sql.join(conditions, sql`) and (`)})`;
}

function matchPeriod(timeColumn: string, { startAt, endAt }: FigureScope): Condition {
  return sql`${sql.ref(timeColumn)} >= ${startAt} and ${sql.ref(timeColumn)} < ${endAt}`;
}

function selectOpenHazards(...conditions: Condition[]): FigureQuery {
  return selectRows('hazard', 'created_at', sql`closed_at is null`, ...conditions);
}

function selectClosedHazards(scope: FigureScope, ...conditions: Condition[]): FigureQuery {
  return selectRows('hazard', 'closed_at', sql`state = 'closed'`, matchPeriod('closed_at', scope), ...conditions);
}

function selectActivePermits({ now }: FigureScope, ...conditions: Condition[]): FigureQuery {
  return selectRows(
    'permit',
    'started_at',
    sql`closed_at is null and state = 'active' and end_at > ${now}`,
    ...conditions,
  );
}

function matchOverdueRound({ now }: FigureScope): Condition {
  return sql`state in ('pending', 'in_progress', 'overdue') and overdue_at < ${now}`;
}

/** As on Home, a route contributes only its latest overdue round of the working set. */
function matchLatestOverdueRound(scope: FigureScope): Condition {
  return sql`id = any(array(
    select distinct on (route_id) id from rounds
    where ${matchOverdueRound(scope)} and due_at >= ${getRetentionStart(scope.now)}
    order by route_id, due_at desc
  ))`;
}

/** The end of the accepted fix. A late verification does not make the fix late. */
const fixedAt = sql`(select max(at) from hazard_events where record_id = hazards.id and action in ('completed', 'repaired'))`;

// Deadlines are compared with `now`, so that no figure depends on a scheduled job.
const FIGURE_QUERIES: Record<Figure, (scope: FigureScope) => FigureQuery> = {
  completedRounds: (scope) => selectRows('round', 'due_at', sql`state = 'done'`, matchPeriod('due_at', scope)),
  missedRounds: (scope) => selectRows('round', 'due_at', matchOverdueRound(scope), matchPeriod('due_at', scope)),

  openHazards: () => selectOpenHazards(),
  openMajorHazards: () => selectOpenHazards(sql`grade = 'major'`),
  openGeneralHazards: () => selectOpenHazards(sql`grade = 'general'`),
  reportedHazards: (scope) =>
    selectRows('hazard', 'created_at', sql`state <> 'rejected'`, matchPeriod('created_at', scope)),
  closedHazards: (scope) => selectClosedHazards(scope),
  onTimeFixes: (scope) => selectClosedHazards(scope, sql`${fixedAt} <= due_at`),
  lateFixes: (scope) => selectClosedHazards(scope, sql`${fixedAt} > due_at`),

  startedPermits: (scope) => selectRows('permit', 'started_at', matchPeriod('started_at', scope)),
  activePermits: (scope) => selectActivePermits(scope),
  endingPermits: (scope) =>
    selectActivePermits(scope, sql`end_at <= ${addDuration(scope.now, PERMIT_ENDING_HOURS * HOUR_MS)}`),

  overdueRounds: (scope) => selectRows('round', 'due_at', matchLatestOverdueRound(scope)),
  overdueHazards: ({ now }) =>
    selectOpenHazards(
      sql`(state = 'reported' and escalates_at < ${now}) or (state = any(${FIX_STATES}) and due_at < ${now})`,
    ),
  overdueWorkOrders: ({ now }) =>
    selectRows(
      'work_order',
      'created_at',
      sql`closed_at is null and state = any(${UNFINISHED_STATES}) and due_at < ${now}`,
    ),
  overdueItems: (scope) => sql`
    ${FIGURE_QUERIES.overdueRounds(scope)}
    union all ${FIGURE_QUERIES.overdueHazards(scope)}
    union all ${FIGURE_QUERIES.overdueWorkOrders(scope)}`,
};

/** The subquery for the records behind `figure`. Every count and list reads it, so they cannot differ. */
export function selectFigureRows(figure: Figure, scope: FigureScope): FigureQuery {
  const matchesArea = scope.areaId ? sql`area_id = ${scope.areaId}` : sql`true`;
  const matchesEquipment = scope.equipmentId ? sql`equipment_id = ${scope.equipmentId}` : sql`true`;
  return sql`(select * from (${FIGURE_QUERIES[figure](scope)}) as figure where ${matchesArea} and ${matchesEquipment})`;
}
