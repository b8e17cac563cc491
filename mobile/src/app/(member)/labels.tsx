import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LabelScreen } from '../../features/exports/label-screen';

export default function LabelRoute(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  return <LabelScreen routeId={routeId} />;
}
