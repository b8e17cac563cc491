import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HandoverDetailScreen } from '../../../features/handovers/handover-detail-screen';

export default function HandoverDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HandoverDetailScreen handoverId={id} />;
}
