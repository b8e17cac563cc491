import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';
import type { Translate } from '@plant-safety/locales/translator';

export function formatCertificateKind({ kind, kindName }: Certificate, t: Translate): string {
  return kindName ?? t(`certificates.kinds.${kind}`);
}
