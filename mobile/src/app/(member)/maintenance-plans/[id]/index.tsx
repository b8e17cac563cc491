import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MaintenancePlanDetailScreen } from '../../../../features/maintenance-plans/maintenance-plan-detail-screen';

export default function MaintenancePlanDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MaintenancePlanDetailScreen planId={id} />;
}
