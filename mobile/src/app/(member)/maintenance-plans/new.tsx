import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MaintenancePlanFormScreen } from '../../../features/maintenance-plans/maintenance-plan-form-screen';

export default function MaintenancePlanFormRoute(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId?: string }>();
  return <MaintenancePlanFormScreen equipmentId={equipmentId} />;
}
