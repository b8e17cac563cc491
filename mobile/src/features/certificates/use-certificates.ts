import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';
import {
  getExpiryState,
  listCurrentCertificates,
  type CertificateStatus,
} from '@plant-safety/domain/certificates/certificate-status';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';

/** The certificates that no renewal supersedes, by ascending expiry date. */
export function useCurrentCertificates(): Certificate[] {
  const certificates = useStoredRecords('certificate');
  return useMemo(() => listCurrentCertificates(certificates), [certificates]);
}

export function useExpiryStatus({ expiresOn }: Certificate): CertificateStatus {
  return { state: getExpiryState(expiresOn, useTimeFormatter().today), expiresOn };
}
