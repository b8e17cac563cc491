import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProcessCardDetailScreen } from '../../../../features/process-cards/process-card-detail-screen';

export default function ProcessCardDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProcessCardDetailScreen cardId={id} />;
}
