import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Transaction } from '../../database/tables';

const INVALID_PARAMETER_VALUE = '22023';

/** Intl accepts names that PostgreSQL lacks, such as US/Pacific-New, with which every query by local date would fail. */
export async function assertDatabaseTimeZone(transaction: Transaction, timeZone: string): Promise<void> {
  try {
    await sql`select timestamptz 'epoch' at time zone ${timeZone}`.execute(transaction);
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== INVALID_PARAMETER_VALUE) throw error;
    throw new ValidationError('invalid_time_zone', error.message, 'timeZone');
  }
}
