import { canEditCertificates } from '@plant-safety/domain/certificates/certificate-permissions';
import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';
import { compareExpiryDates, getExpiryState } from '@plant-safety/domain/certificates/certificate-status';
import { toInstant } from '@plant-safety/domain/time/plant-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, usePlant, useRecordTable } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { RecordListScreen } from '../../ui/records/record-list-screen';
import { CertificateRow } from './certificate-rows';
import { formatCertificateKind } from './certificate-text';
import { useCurrentCertificates } from './use-certificates';

export function CertificateListScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const userTable = useRecordTable('user');
  const { timeZone } = usePlant();
  const { today } = useTimeFormatter();
  const currentIds = new Set(useCurrentCertificates().map(({ id }) => id));
  const isInUse = ({ id, holderId }: Certificate): boolean =>
    currentIds.has(id) && userTable.get(holderId)?.active === true;
  const canEdit = canEditCertificates(user);
  return (
    <RecordListScreen
      title={t('certificates.title')}
      recordType="certificate"
      views={[
        { key: 'all', label: t('common.all'), matches: isInUse },
        {
          key: 'mine',
          label: t('common.mine'),
          matches: (certificate) => isInUse(certificate) && certificate.holderId === user.id,
        },
        {
          key: 'renewal',
          label: t('certificates.list.renewal'),
          matches: (certificate) => isInUse(certificate) && getExpiryState(certificate.expiresOn, today) !== 'valid',
        },
        { key: 'past', label: t('certificates.list.past'), matches: (certificate) => !isInUse(certificate) },
      ]}
      compareRecords={compareExpiryDates}
      searchPlaceholder={t('certificates.list.searchPlaceholder')}
      getSearchTexts={(certificate) => [
        formatCertificateKind(certificate, t),
        certificate.number,
        userTable.get(certificate.holderId)?.name,
      ]}
      getTime={({ expiresOn }) => toInstant({ date: expiresOn, time: '00:00' }, timeZone)}
      timeLabel={t('certificates.list.expiry')}
      renderRow={(certificate) => (
        <CertificateRow certificate={certificate} isSuperseded={!currentIds.has(certificate.id)} />
      )}
      emptyIcon={RECORD_ICONS.certificate}
      emptyText={t(canEdit ? 'certificates.list.editorEmptyText' : 'certificates.list.emptyText')}
      emptyViewTexts={{ mine: t('certificates.list.emptyText') }}
      createAction={canEdit && { label: t('certificates.add'), onPress: () => router.push('/certificates/new') }}
    />
  );
}
