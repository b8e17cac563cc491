import { ValidationError } from '../errors/domain-errors';
import type { ActionContext } from '../records/action-context';
import { assertNotArchived } from '../records/record-archival';
import { assertCurrentVersion } from '../records/record-assertions';
import {
  hasRequiredKindName,
  type Certificate,
  type CertificateInput,
  type CertificateUpdate,
} from './certificate-schema';

function getStoredKindName(fields: Pick<CertificateInput, 'kind' | 'kindName'>): string | null {
  if (!hasRequiredKindName(fields)) {
    throw new ValidationError('kind_name_required', 'kind other requires kindName', 'kindName');
  }
  return fields.kind === 'other' ? (fields.kindName ?? null) : null;
}

export function createCertificate(input: CertificateInput, context: ActionContext & { plantId: string }): Certificate {
  return {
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
}

/** Returns the certificate's next version. */
export function reviseCertificate(certificate: Certificate, input: CertificateUpdate): Certificate {
  assertNotArchived(certificate);
  assertCurrentVersion(certificate, input.version);

  const fields = { ...certificate, ...input };
  const needsNewReminder = fields.holderId !== certificate.holderId || fields.expiresOn !== certificate.expiresOn;
  return {
    ...fields,
    kindName: getStoredKindName(fields),
    remindedAt: needsNewReminder ? null : certificate.remindedAt,
    version: certificate.version + 1,
  };
}
