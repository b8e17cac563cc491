import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HazardDetailScreen } from '../../../features/hazards/hazard-detail-screen';

export default function HazardDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HazardDetailScreen hazardId={id} />;
}
