import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';
import { getCertificateStatus } from '@plant-safety/domain/certificates/certificate-status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { StatusLine } from '../../ui/records/status-line';
import { joinFacts } from '../../ui/text';
import { CERTIFICATE_TONES, CertificateStatusBadge } from './certificate-badges';
import { formatCertificateKind } from './certificate-text';
import { useCurrentCertificates, useExpiryStatus } from './use-certificates';

export function CertificateRow({
  certificate,
  isSuperseded,
}: {
  certificate: Certificate;
  isSuperseded?: boolean;
}): ReactElement {
  const t = useTranslate();
  const holder = useStoredRecord('user', certificate.holderId);
  const status = useExpiryStatus(certificate);
  const tone = isSuperseded ? 'neutral' : CERTIFICATE_TONES[status.state];
  return (
    <ListRow
      title={formatCertificateKind(certificate, t)}
      subtitle={joinFacts(holder?.name, certificate.number)}
      leading={<IconTile icon={RECORD_ICONS.certificate} tone={tone} size={48} />}
      hasChevron={false}
      onPress={() => openRecord('certificate', certificate.id)}
    >
      <StatusLine>
        {isSuperseded ? <Badge label={t('certificates.superseded')} /> : <CertificateStatusBadge status={status} />}
      </StatusLine>
    </ListRow>
  );
}

/** The current certificates of one member. It renders nothing when there are none. */
export function HolderCertificateSection({ holderId }: { holderId: string }): ReactElement {
  const t = useTranslate();
  const certificates = useCurrentCertificates().filter((certificate) => certificate.holderId === holderId);
  return (
    <ListSection title={t('certificates.title')}>
      {certificates.map((certificate) => (
        <CertificateRow key={certificate.id} certificate={certificate} />
      ))}
    </ListSection>
  );
}

export function MyCertificatesRow(): ReactElement {
  const t = useTranslate();
  const status = getCertificateStatus(useCurrentCertificates(), useCurrentUser().id, useTimeFormatter().today);
  return (
    <ListRow
      title={t('certificates.mine')}
      leading={<IconTile icon={RECORD_ICONS.certificate} />}
      onPress={() => router.push('/certificates?view=mine')}
    >
      <StatusLine>
        <CertificateStatusBadge status={status} />
      </StatusLine>
    </ListRow>
  );
}
