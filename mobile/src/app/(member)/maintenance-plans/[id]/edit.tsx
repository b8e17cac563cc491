import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MaintenancePlanFormScreen } from '../../../../features/maintenance-plans/maintenance-plan-form-screen';

export default function MaintenancePlanFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MaintenancePlanFormScreen planId={id} />;
}
