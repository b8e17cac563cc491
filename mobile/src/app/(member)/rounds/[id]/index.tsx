import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundDetailScreen } from '../../../../features/rounds/round-detail-screen';

export default function RoundDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoundDetailScreen roundId={id} />;
}
