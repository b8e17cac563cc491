import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CertificateDetailScreen } from '../../../../features/certificates/certificate-detail-screen';

export default function CertificateDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CertificateDetailScreen certificateId={id} />;
}
