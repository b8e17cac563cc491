import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { getHazardDeadline, isHazardOverdue, needsAssignment } from '@plant-safety/domain/hazards/hazard-status';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Notice } from '../../ui/notice';
import { OverdueNotice, SentBackNotice } from '../../ui/records/record-notices';

/** What blocks or delays the hazard's progress. */
export function HazardNotices({ hazard }: { hazard: Hazard }): ReactElement {
  const t = useTranslate();
  const { now, formatDateTime } = useTimeFormatter();
  const deadline = getHazardDeadline(hazard);
  return (
    <>
      {hazard.grade === 'major' && hazard.number === null && (
        <Notice tone="danger" icon={PhoneCall} title={t('hazards.detail.majorUnsent')} />
      )}
      {deadline !== null && isHazardOverdue(hazard, now) && <OverdueNotice deadlineText={formatDateTime(deadline)} />}
      {hazard.state !== 'reported' && needsAssignment(hazard) && (
        <Notice tone="warning" icon={ShieldAlert} title={t('hazards.detail.needsInterimControl')} />
      )}
      <SentBackNotice title={t('hazards.detail.sentBack')} history={hazard.history} />
    </>
  );
}
