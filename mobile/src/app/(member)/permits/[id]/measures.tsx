import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermitMeasuresScreen } from '../../../../features/permits/permit-measures-screen';

export default function PermitMeasuresRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PermitMeasuresScreen permitId={id} />;
}
