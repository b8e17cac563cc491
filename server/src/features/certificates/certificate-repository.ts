import type { Certificate, CertificateFilter } from '@plant-safety/domain/certificates/certificate-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

const holderName = sql`(select name from users where users.id = holder_id)`;

function selectUnarchivedCertificates(
  transaction: Transaction,
): SelectQueryBuilder<Tables, 'certificates', Certificate> {
  return transaction.selectFrom('certificates').selectAll().where('archivedAt', 'is', null);
}

export async function getCertificate(transaction: Transaction, certificateId: string): Promise<Certificate> {
  const certificate = await transaction
    .selectFrom('certificates')
    .selectAll()
    .where('id', '=', certificateId)
    .executeTakeFirst();
  return requireRow(certificate, 'certificate', certificateId);
}

export async function getCertificateForUpdate(transaction: Transaction, certificateId: string): Promise<Certificate> {
  await lockRows(transaction, 'certificates', [certificateId]);
  return getCertificate(transaction, certificateId);
}

export function listCertificates(transaction: Transaction, filter: CertificateFilter): Promise<Page<Certificate>> {
  return selectPage(selectUnarchivedCertificates(transaction), filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['number', 'kindName', holderName],
  });
}

/** The unarchived certificates of `holderIds`, superseded ones included; see `getCertificateStatus`. */
export function listHolderCertificates(transaction: Transaction, holderIds: string[]): Promise<Certificate[]> {
  return selectUnarchivedCertificates(transaction)
    .where(sql<boolean>`holder_id = any(${holderIds})`)
    .execute();
}

export function listWorkingSetCertificates(
  { transaction }: RequestContext,
  changedIds: ChangedIds,
): Promise<Certificate[]> {
  return selectUnarchivedCertificates(transaction).where(matchChangedIds(changedIds)).execute();
}

/** The certificates of active members that expire on or before `lastDate` and have had no reminder. */
export function listCertificatesToRemindForUpdate(
  transaction: Transaction,
  lastDate: LocalDate,
): Promise<Certificate[]> {
  return selectUnarchivedCertificates(transaction)
    .where('remindedAt', 'is', null)
    .where('expiresOn', '<=', lastDate)
    .where(sql<boolean>`(select active from users where users.id = holder_id)`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function insertCertificate(transaction: Transaction, certificate: Certificate): Promise<void> {
  await transaction.insertInto('certificates').values(certificate).execute();
}

export async function updateCertificateRow(transaction: Transaction, { id, ...columns }: Certificate): Promise<void> {
  assertOneRowUpdated(
    await transaction.updateTable('certificates').set(columns).where('id', '=', id).executeTakeFirst(),
  );
}
