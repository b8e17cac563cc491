import type { CertificateStatus } from '@plant-safety/domain/certificates/certificate-status';
import type { PermitWorker } from '@plant-safety/domain/permits/permit-schema';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '../../session/use-account';
import { Avatar } from '../../ui/avatar';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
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
      <Row wrap>
        <Text variant="secondary">{t(userId ? 'permits.people.worker' : 'permits.people.contractor')}</Text>
        {status && <CertificateStatusBadge status={status} />}
      </Row>
    </ListRow>
  );
}
