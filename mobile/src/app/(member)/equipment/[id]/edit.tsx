import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EquipmentFormScreen } from '../../../../features/equipment/equipment-form-screen';

export default function EquipmentFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EquipmentFormScreen equipmentId={id} />;
}
