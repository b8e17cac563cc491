import { canEditCertificates } from '@plant-safety/domain/certificates/certificate-permissions';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { RecordEditor } from '../../ui/records/record-editor';
import { CertificateForm } from './certificate-form';

export function CertificateFormScreen({ certificateId }: { certificateId?: string }): ReactElement {
  const t = useTranslate();
  const title = t(certificateId ? 'certificates.edit' : 'certificates.add');
  return (
    <RecordEditor title={title} recordType="certificate" recordId={certificateId} isAllowed={canEditCertificates}>
      {(certificate) => (
        <CertificateForm
          title={title}
          draftKey={`certificate:${certificateId ?? 'new'}`}
          initialFields={certificate ?? {}}
        />
      )}
    </RecordEditor>
  );
}
