import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { getHazardDeadline, isHazardOverdue, needsAssignment } from '@plant-safety/domain/hazards/hazard-status';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Notice } from '../../ui/notice';

/** What blocks or delays the hazard's progress. */
export function HazardNotices({ hazard }: { hazard: Hazard }): ReactElement {
  const t = useTranslate();
  const { now, formatDateTime } = useTimeFormatter();
  const deadline = getHazardDeadline(hazard);
  const lastEvent = hazard.history.at(-1);
  return (
    <>
      {hazard.grade === 'major' && hazard.number === null && (
        <Notice tone="danger" icon={PhoneCall} title={t('hazards.detail.majorUnsent')} />
      )}
      {deadline !== null && isHazardOverdue(hazard, now) && (
        <Notice tone="danger" icon={ClockAlert} title={t('common.overdue')} text={formatDateTime(deadline)} />
      )}
      {hazard.state !== 'reported' && needsAssignment(hazard) && (
        <Notice tone="warning" icon={ShieldAlert} title={t('hazards.detail.needsInterimControl')} />
      )}
      {lastEvent?.action === 'verification_failed' && (
        <Notice tone="warning" icon={Undo2} title={t('hazards.detail.sentBack')} text={lastEvent.note} />
      )}
    </>
  );
}
