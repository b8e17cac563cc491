import { ConflictError, DomainError } from '../errors/domain-errors';

/** A month of a large plant's results is 250,000 rows. The phone holds the whole file in memory. */
export const MAX_LEDGER_ROW_COUNT = 300_000;
export const MAX_PRINTED_PERMIT_COUNT = 500;
export const MAX_LABEL_COUNT = 3000;

export function assertLedgerRowCount(rowCount: number): void {
  const limit = MAX_LEDGER_ROW_COUNT;
  if (rowCount > limit)
    throw new DomainError(413, 'too_many_ledger_rows', `row count exceeds limit ${limit}`, { limit });
}

export function assertPrintedPermitCount(permitCount: number): void {
  if (permitCount === 0) throw new ConflictError('no_permits', 'no permit matches the filter');
  const limit = MAX_PRINTED_PERMIT_COUNT;
  if (permitCount > limit)
    throw new DomainError(413, 'too_many_permits', `permit count exceeds limit ${limit}`, { limit });
}

export function assertLabelCount(labelCount: number): void {
  if (labelCount === 0) throw new ConflictError('no_labels', 'no equipment matches the filter');
  const limit = MAX_LABEL_COUNT;
  if (labelCount > limit)
    throw new DomainError(413, 'too_many_labels', `label count exceeds limit ${limit}`, { limit });
}
