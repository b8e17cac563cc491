import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RiskPointDetailScreen } from '../../../../features/risk-points/risk-point-detail-screen';

export default function RiskPointDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RiskPointDetailScreen riskPointId={id} />;
}
