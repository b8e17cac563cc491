import { canEditCertificates } from '@plant-safety/domain/certificates/certificate-permissions';
import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';
import { findRenewal } from '@plant-safety/domain/certificates/certificate-status';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { countDays } from '@plant-safety/domain/time/plant-time';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useStoredRecord, useStoredRecords } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Badge } from '../../ui/badge';
import type { ButtonProps } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FactList } from '../../ui/fact-list';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PhotoCover } from '../../ui/photos/photo-cover';
import { RecordHeading } from '../../ui/records/record-heading';
import { RecordLoader } from '../../ui/records/record-loader';
import { useArchiveAction } from '../../ui/records/use-archive-action';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { CertificateStatusBadge } from './certificate-badges';
import { CertificateRow } from './certificate-rows';
import { formatCertificateKind } from './certificate-text';
import { useExpiryStatus } from './use-certificates';

function ExpiryNotice({ certificate }: { certificate: Certificate }): ReactElement | null {
  const t = useTranslate();
  const { state } = useExpiryStatus(certificate);
  const dayCount = countDays(useTimeFormatter().today, certificate.expiresOn);
  if (state === 'valid') return null;
  if (state === 'expired') {
    return (
      <Notice
        tone="danger"
        icon={OctagonAlert}
        title={t('certificates.detail.expiredTitle')}
        text={t('certificates.detail.expiredText')}
      />
    );
  }
  const title =
    dayCount === 0 ? t('certificates.detail.lastDay') : t('certificates.detail.expiresIn', { count: dayCount });
  return <Notice tone="warning" icon={CalendarClock} title={title} text={t('certificates.detail.expiringText')} />;
}

function CertificateDetail({ certificate }: { certificate: Certificate }): ReactElement {
  const t = useTranslate();
  const { formatDate } = useTimeFormatter();
  const holder = useStoredRecord('user', certificate.holderId);
  const status = useExpiryStatus(certificate);
  const renewal = findRenewal(useStoredRecords('certificate'), certificate);
  const archiveAction = useArchiveAction({
    recordType: 'certificate',
    recordId: certificate.id,
    title: t('certificates.archive'),
    text: t('certificates.archiveText'),
  });
  const isArchived = certificate.archivedAt !== null;
  const isCurrent = !isArchived && !renewal;
  const canEdit = canEditCertificates(useCurrentUser()) && !isArchived;
  const path = getRecordPath('certificate', certificate.id);
  const renewButton: ButtonProps = {
    label: t('certificates.renew'),
    variant: status.state === 'valid' ? 'secondary' : 'primary',
    onPress: () => router.push(`${path}/renew`),
  };
  return (
    <Screen
      title={t('certificates.certificate')}
      menuItems={[
        canEdit && { label: t('certificates.edit'), icon: Pencil, onPress: () => router.push(`${path}/edit`) },
        canEdit && archiveAction.menuItem,
      ]}
      footer={canEdit && isCurrent && <ActionFooter buttons={[renewButton]} />}
    >
      <RecordHeading title={formatCertificateKind(certificate, t)}>
        {isCurrent ? (
          <CertificateStatusBadge status={status} />
        ) : (
          <Badge label={t(isArchived ? 'common.archived' : 'certificates.superseded')} />
        )}
      </RecordHeading>
      {isCurrent && <ExpiryNotice certificate={certificate} />}
      <FactList
        facts={[
          { label: t('certificates.holder'), value: holder?.name },
          { label: t('certificates.number'), value: certificate.number },
          { label: t('certificates.expiresOn'), value: formatDate(certificate.expiresOn) },
        ]}
      />
      {certificate.photoUrl !== null && (
        <Row>
          <PhotoCover label={t('certificates.photo')} urls={[certificate.photoUrl]} />
        </Row>
      )}
      {renewal && (
        <Section title={t('certificates.detail.renewedBy')}>
          <ListCard>
            <CertificateRow certificate={renewal} />
          </ListCard>
        </Section>
      )}
      {archiveAction.sheet}
    </Screen>
  );
}

export function CertificateDetailScreen({ certificateId }: { certificateId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="certificate" recordId={certificateId} title={t('certificates.certificate')}>
      {(certificate) => <CertificateDetail certificate={certificate} />}
    </RecordLoader>
  );
}
