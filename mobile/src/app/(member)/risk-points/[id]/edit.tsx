import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RiskPointFormScreen } from '../../../../features/risk-points/risk-point-form-screen';

export default function RiskPointFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RiskPointFormScreen riskPointId={id} />;
}
