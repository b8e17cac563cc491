import { canEditCertificates } from '@plant-safety/domain/certificates/certificate-permissions';
import {
  hasRequiredKindName,
  type Certificate,
  type CertificateInput,
  type CertificateUpdate,
} from '@plant-safety/domain/certificates/certificate-schema';
import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { assertAllowed, assertCurrentVersion } from '@plant-safety/domain/records/record-assertions';
import type { RequestContext } from '../../database/transaction-context';
import { assertNotArchived } from '../archive-assertions';
import { assertActiveUsers } from '../users/user-service';
import { getCertificateForUpdate, insertCertificate, updateCertificateRow } from './certificate-repository';

function assertCanEditCertificates({ actor }: RequestContext): void {
  assertAllowed(canEditCertificates(actor), actor, 'edit certificates');
}

function getStoredKindName(fields: Pick<CertificateInput, 'kind' | 'kindName'>): string | null {
  if (!hasRequiredKindName(fields)) {
    throw new ValidationError('kind_name_required', 'kind other requires kindName', 'kindName');
  }
  return fields.kind === 'other' ? (fields.kindName ?? null) : null;
}

export async function createCertificate(context: RequestContext, input: CertificateInput): Promise<Certificate> {
  assertCanEditCertificates(context);
  await assertActiveUsers(context.transaction, [input.holderId], 'holderId');
  const certificate: Certificate = {
    ...input,
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    kindName: getStoredKindName(input),
    photoUrl: input.photoUrl ?? null,
    remindedAt: null,
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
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
  assertNotArchived(previousCertificate);
  assertCurrentVersion(previousCertificate, input.version);
  const fields = { ...previousCertificate, ...input };
  const hasNewHolder = fields.holderId !== previousCertificate.holderId;
  if (hasNewHolder) await assertActiveUsers(context.transaction, [fields.holderId], 'holderId');

  const needsNewReminder = hasNewHolder || fields.expiresOn !== previousCertificate.expiresOn;
  const certificate = {
    ...fields,
    kindName: getStoredKindName(fields),
    remindedAt: needsNewReminder ? null : previousCertificate.remindedAt,
    version: previousCertificate.version + 1,
  };
  await updateCertificateRow(context.transaction, certificate);
  return certificate;
}

export async function archiveCertificate(context: RequestContext, certificateId: string): Promise<Certificate> {
  assertCanEditCertificates(context);
  const previousCertificate = await getCertificateForUpdate(context.transaction, certificateId);
  const archivedAt = previousCertificate.archivedAt ?? context.now;
  const certificate = { ...previousCertificate, archivedAt, version: previousCertificate.version + 1 };
  await updateCertificateRow(context.transaction, certificate);
  return certificate;
}
