import type { CertificateStatus } from '@plant-safety/domain/certificates/certificate-status';
import type { PermitWorker } from '@plant-safety/domain/permits/permit-schema';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '../../session/use-account';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { BadgeLine } from '../../ui/records/badge-line';
import { CertificateStatusBadge } from '../certificates/certificate-badges';

interface WorkerRowProps {
  worker: PermitWorker;
  status: CertificateStatus | null;
  action?: ReactNode;
}

export function WorkerRow({ worker: { name, userId }, status, action }: WorkerRowProps): ReactElement {
  const t = useTranslate();
  return (
    <ListRow title={name} leading={<Avatar name={name} />} action={action}>
      <BadgeLine text={t(userId ? 'permits.people.worker' : 'permits.people.contractor')}>
        {status && <CertificateStatusBadge status={status} />}
      </BadgeLine>
    </ListRow>
  );
}
