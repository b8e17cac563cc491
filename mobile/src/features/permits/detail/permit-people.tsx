import { listApproverRoles } from '@plant-safety/domain/permits/permit-approvers';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState, getWorkerKey, isPermitOpen } from '@plant-safety/domain/permits/permit-status';
import { getWorkerCertificateStatus } from '@plant-safety/domain/permits/start-blockers';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { usePlant, useStoredRecord } from '../../../session/use-records';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Avatar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { IconTile } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { joinFacts } from '../../../ui/text';
import { useUserNameFormatter } from '../../users/use-user-name-formatter';
import { formatApproverRoles } from '../permit-text';
import { WorkerRow } from '../worker-row';
import type { PermitView } from './use-permit-view';

function ApproverRow({ permit, approverId }: { permit: Permit; approverId: string }): ReactElement | null {
  const t = useTranslate();
  const { plantManagerId } = usePlant();
  const { now, formatShortDateTime } = useTimeFormatter();
  const approver = useStoredRecord('user', approverId);
  if (!approver) return null;
  const approval = permit.approvals.find(({ userId }) => userId === approverId);
  const roleText = formatApproverRoles(listApproverRoles(approver, plantManagerId), t);
  const undecidedBadge = getEffectiveState(permit, now) === 'pending' && (
    <Badge label={t('permits.people.undecided')} />
  );
  return (
    <ListRow
      title={approver.name}
      subtitle={joinFacts(roleText, approval && formatShortDateTime(approval.at), approval?.note)}
      leading={<Avatar name={approver.name} />}
      trailing={
        approval ? (
          <Badge
            tone={approval.decision === 'approved' ? 'success' : 'danger'}
            label={t(`permits.states.${approval.decision}`)}
          />
        ) : (
          undecidedBadge
        )
      }
    />
  );
}

export function PermitApprovals({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  return (
    <ListSection title={t('permits.people.approvals')}>
      {permit.approverIds.map((approverId) => (
        <ApproverRow key={approverId} permit={permit} approverId={approverId} />
      ))}
      {permit.unfilledRoles.map((role) => (
        <ListRow
          key={role}
          title={formatApproverRoles([role], t)}
          subtitle={t('permits.people.unfilledText')}
          leading={<IconTile icon={UserX} size={36} />}
          trailing={<Badge tone="warning" label={t('permits.people.unfilled')} />}
        />
      ))}
    </ListSection>
  );
}

/** Certificates are judged today, so a finished permit does not show their status. */
export function PermitCrew({ view: { permit, facts, now } }: { view: PermitView }): ReactElement {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const requesterName = formatNames(permit.requesterId);
  const attendantName = formatNames(permit.attendantId);
  return (
    <ListSection title={t('permits.people.title')}>
      <ListRow
        title={requesterName}
        subtitle={t('permits.people.requester')}
        leading={<Avatar name={requesterName} />}
      />
      {attendantName !== '' && (
        <ListRow
          title={attendantName}
          subtitle={t('permits.people.attendant')}
          leading={<Avatar name={attendantName} />}
        />
      )}
      {permit.workers.map((worker) => (
        <WorkerRow
          key={getWorkerKey(worker)}
          worker={worker}
          status={isPermitOpen(permit, now) ? getWorkerCertificateStatus(worker, facts) : null}
        />
      ))}
    </ListSection>
  );
}
