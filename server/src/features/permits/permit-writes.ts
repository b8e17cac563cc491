import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { InsertObject } from 'kysely';
import { assertOneRowUpdated } from '../../database/row-assertions';
import type { Tables, Transaction } from '../../database/tables';
import type { PermitTables } from './permit-tables';

type PermitLogs = Pick<Permit, 'approvals' | 'gasTests' | 'entries' | 'history'>;

const EMPTY_LOGS: PermitLogs = { approvals: [], gasTests: [], entries: [], history: [] };

function toPermitRow(permit: Permit): PermitTables['permits'] {
  const { approverIds, approvals, workers, measures, gasTests, entries, history, ...row } = permit;
  return row;
}

function toChildRows<Item>(permitId: string, items: Item[]): (Item & { permitId: string; rowIndex: number })[] {
  return items.map((item, rowIndex) => ({ ...item, permitId, rowIndex }));
}

async function insertRows<Table extends keyof PermitTables>(
  transaction: Transaction,
  table: Table,
  rows: InsertObject<Tables, Table>[],
): Promise<void> {
  if (rows.length > 0) await transaction.insertInto(table).values(rows).execute();
}

async function replaceApprovers(transaction: Transaction, { id, approverIds, requesterId }: Permit): Promise<void> {
  const approvers = approverIds.map((userId) => ({ userId, requesterId }));
  await transaction.deleteFrom('permitApprovers').where('permitId', '=', id).execute();
  await insertRows(transaction, 'permitApprovers', toChildRows(id, approvers));
}

async function replaceWorkers(transaction: Transaction, { id, workers }: Permit): Promise<void> {
  await transaction.deleteFrom('permitWorkers').where('permitId', '=', id).execute();
  await insertRows(transaction, 'permitWorkers', toChildRows(id, workers));
}

async function replaceMeasures(transaction: Transaction, { id, measures }: Permit): Promise<void> {
  await transaction.deleteFrom('permitMeasures').where('permitId', '=', id).execute();
  await insertRows(transaction, 'permitMeasures', toChildRows(id, measures));
}

/** The list of a draft is replaced. After submission it is frozen, and only its checks are updated. */
async function saveMeasures(transaction: Transaction, previousPermit: Permit, permit: Permit): Promise<void> {
  if (permit.state === 'draft') return replaceMeasures(transaction, permit);
  const changedMeasures = permit.measures.filter((measure) => !previousPermit.measures.includes(measure));
  for (const { id, key, text, ...check } of changedMeasures) {
    const query = transaction.updateTable('permitMeasures').set(check).where('permitId', '=', permit.id);
    assertOneRowUpdated(await query.where('id', '=', id).executeTakeFirst());
  }
}

async function insertAppendedRows(transaction: Transaction, storedLogs: PermitLogs, permit: Permit): Promise<void> {
  const { id, approvals, entries } = permit;
  // pg would send an array parameter as a PostgreSQL array, not as JSON.
  const gasTests = permit.gasTests.map((test) => ({ ...test, toxicReadings: JSON.stringify(test.toxicReadings) }));
  const events = permit.history.map((event, eventIndex) => ({ ...event, recordId: id, eventIndex }));
  await insertRows(transaction, 'permitApprovals', toChildRows(id, approvals).slice(storedLogs.approvals.length));
  await insertRows(transaction, 'permitGasTests', toChildRows(id, gasTests).slice(storedLogs.gasTests.length));
  await insertRows(transaction, 'permitEntries', toChildRows(id, entries).slice(storedLogs.entries.length));
  await insertRows(transaction, 'permitEvents', events.slice(storedLogs.history.length));
}

export async function insertPermit(transaction: Transaction, permit: Permit): Promise<void> {
  await transaction.insertInto('permits').values(toPermitRow(permit)).execute();
  await replaceApprovers(transaction, permit);
  await replaceWorkers(transaction, permit);
  await replaceMeasures(transaction, permit);
  await insertAppendedRows(transaction, EMPTY_LOGS, permit);
}

/** Stores the result of a transition, which keeps the identity of every permit and list that it does not change. */
export async function savePermit(transaction: Transaction, previousPermit: Permit, permit: Permit): Promise<void> {
  if (permit === previousPermit) return;
  const { id, ...columns } = toPermitRow(permit);
  assertOneRowUpdated(await transaction.updateTable('permits').set(columns).where('id', '=', id).executeTakeFirst());
  if (permit.approverIds !== previousPermit.approverIds) await replaceApprovers(transaction, permit);
  if (permit.workers !== previousPermit.workers) await replaceWorkers(transaction, permit);
  if (permit.measures !== previousPermit.measures) await saveMeasures(transaction, previousPermit, permit);
  await insertAppendedRows(transaction, previousPermit, permit);
}
