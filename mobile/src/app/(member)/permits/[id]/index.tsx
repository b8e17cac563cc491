import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermitDetailScreen } from '../../../../features/permits/detail/permit-detail-screen';

export default function PermitDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PermitDetailScreen permitId={id} />;
}
