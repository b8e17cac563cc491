import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import type { ExportFilter } from '@plant-safety/domain/exports/export-schema';
import { addDuration, type Instant } from '@plant-safety/domain/time/instant';
import { addDays, toInstant, toLocalDate, type LocalDate } from '@plant-safety/domain/time/plant-time';
import type { Transaction } from '../../database/tables';
import { getArea } from '../areas/area-repository';

/** An `ExportFilter` whose inclusive bounds are instants. */
export interface ResolvedFilter extends ExportFilter {
  from?: Instant;
  to?: Instant;
}

function getFirstInstant(bound: LocalDate | Instant, timeZone: string): Instant {
  return bound.includes('T') ? bound : toInstant({ date: bound, time: '00:00' }, timeZone);
}

function getLastInstant(bound: LocalDate | Instant, timeZone: string): Instant {
  return bound.includes('T') ? bound : addDuration(getFirstInstant(addDays(bound, 1), timeZone), -1);
}

/** Refuses a reversed period and an unknown area, whose empty export would read as "no records". */
export async function resolveFilter(
  transaction: Transaction,
  filter: ExportFilter,
  timeZone: string,
): Promise<ResolvedFilter> {
  const from = filter.from && getFirstInstant(filter.from, timeZone);
  const to = filter.to && getLastInstant(filter.to, timeZone);
  if (from && to && to < from) throw new ValidationError('invalid_input', `to ${to} precedes from ${from}`, 'to');
  if (filter.areaId) await getArea(transaction, filter.areaId);
  return { ...filter, from, to };
}

/** The plant's dates of the bounds that are present. */
export function listPeriodDates({ from, to }: ResolvedFilter, timeZone: string): LocalDate[] {
  return [from, to].flatMap((bound) => (bound ? toLocalDate(bound, timeZone) : []));
}
