import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CertificateRenewalScreen } from '../../../../features/certificates/certificate-renewal-screen';

export default function CertificateRenewalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CertificateRenewalScreen certificateId={id} />;
}
