import { canEditCertificates } from '@plant-safety/domain/certificates/certificate-permissions';
import type {
  Certificate,
  CertificateInput,
  CertificateUpdate,
} from '@plant-safety/domain/certificates/certificate-schema';
import * as transitions from '@plant-safety/domain/certificates/certificate-transitions';
import { archiveRecord } from '@plant-safety/domain/records/record-archival';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import type { RequestContext } from '../../database/transaction-context';
import { assertActiveUsers } from '../users/user-service';
import { getCertificateForUpdate, insertCertificate, updateCertificateRow } from './certificate-repository';

function assertCanEditCertificates({ actor }: RequestContext): void {
  assertAllowed(canEditCertificates(actor), actor, 'edit certificates');
}

export async function createCertificate(context: RequestContext, input: CertificateInput): Promise<Certificate> {
  assertCanEditCertificates(context);
  await assertActiveUsers(context.transaction, [input.holderId], 'holderId');
  const certificate = transitions.createCertificate(input, context);
  await insertCertificate(context.transaction, certificate);
  return certificate;
}

export async function updateCertificate(
  context: RequestContext,
  certificateId: string,
  input: CertificateUpdate,
): Promise<Certificate> {
  assertCanEditCertificates(context);
  const previousCertificate = await getCertificateForUpdate(context.transaction, certificateId);
  const certificate = transitions.reviseCertificate(previousCertificate, input);
  if (certificate.holderId !== previousCertificate.holderId) {
    await assertActiveUsers(context.transaction, [certificate.holderId], 'holderId');
  }
  await updateCertificateRow(context.transaction, certificate);
  return certificate;
}

export async function archiveCertificate(context: RequestContext, certificateId: string): Promise<Certificate> {
  assertCanEditCertificates(context);
  const previousCertificate = await getCertificateForUpdate(context.transaction, certificateId);
  const certificate = archiveRecord(previousCertificate, context.now);
  await updateCertificateRow(context.transaction, certificate);
  return certificate;
}
