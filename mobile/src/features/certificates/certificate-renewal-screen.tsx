import { canEditCertificates } from '@plant-safety/domain/certificates/certificate-permissions';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { RecordLoader } from '../../ui/records/record-loader';
import { RoleGuard } from '../../ui/screens/role-guard';
import { CertificateForm } from './certificate-form';

/** Creates a certificate with the holder, kind and number of `certificateId`, which stays on record. */
export function CertificateRenewalScreen({ certificateId }: { certificateId: string }): ReactElement {
  const title = useTranslate()('certificates.renew');
  return (
    <RoleGuard title={title} isAllowed={canEditCertificates}>
      <RecordLoader title={title} recordType="certificate" recordId={certificateId}>
        {({ holderId, kind, kindName, number }) => (
          <CertificateForm
            title={title}
            draftKey={`certificate-renewal:${certificateId}`}
            initialFields={{ holderId, kind, kindName, number }}
          />
        )}
      </RecordLoader>
    </RoleGuard>
  );
}
