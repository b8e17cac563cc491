import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CertificateFormScreen } from '../../../../features/certificates/certificate-form-screen';

export default function CertificateFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CertificateFormScreen certificateId={id} />;
}
