import { normalizeSearchText } from '../search/search-text';
import { compareInstants } from '../time/instant';
import { countDays, type LocalDate } from '../time/plant-time';
import type { Certificate } from './certificate-schema';

export const EXPIRY_WARNING_DAY_COUNT = 60;

export type ExpiryState = 'valid' | 'expiring' | 'expired';

/** `expiresOn` is the earliest expiry date among the member's current certificates. */
export type CertificateStatus = { state: 'none'; expiresOn: null } | { state: ExpiryState; expiresOn: LocalDate };

/** A certificate is valid through its printed expiry date. */
export function getExpiryState(expiresOn: LocalDate, date: LocalDate): ExpiryState {
  if (expiresOn < date) return 'expired';
  return countDays(date, expiresOn) <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'valid';
}

export function compareExpiryDates(first: Certificate, second: Certificate): number {
  return countDays(second.expiresOn, first.expiresOn) || compareInstants(first.createdAt, second.createdAt);
}

function getRenewalKey({ holderId, kind, kindName }: Certificate): string {
  return `${holderId} ${kind} ${normalizeSearchText(kindName ?? '')}`;
}

/** For each holder and kind, the unarchived certificate that expires last. Sorted by ascending expiry date. */
export function listCurrentCertificates(certificates: readonly Certificate[]): Certificate[] {
  const sortedCertificates = certificates.filter(({ archivedAt }) => archivedAt === null).sort(compareExpiryDates);
  const latestByKey = new Map(sortedCertificates.map((certificate) => [getRenewalKey(certificate), certificate]));
  return [...latestByKey.values()].sort(compareExpiryDates);
}

/** The current certificate that supersedes `certificate`. */
export function findRenewal(certificates: readonly Certificate[], certificate: Certificate): Certificate | undefined {
  const renewalKey = getRenewalKey(certificate);
  const [current] = listCurrentCertificates(certificates.filter((item) => getRenewalKey(item) === renewalKey));
  return current && current.id !== certificate.id && current.expiresOn >= certificate.expiresOn ? current : undefined;
}

/** The status of `holderId` on the plant date `date`. `certificates` may include those of other holders. */
export function getCertificateStatus(
  certificates: readonly Certificate[],
  holderId: string,
  date: LocalDate,
): CertificateStatus {
  const [firstToExpire] = listCurrentCertificates(certificates.filter((item) => item.holderId === holderId));
  if (!firstToExpire) return { state: 'none', expiresOn: null };
  return { state: getExpiryState(firstToExpire.expiresOn, date), expiresOn: firstToExpire.expiresOn };
}
