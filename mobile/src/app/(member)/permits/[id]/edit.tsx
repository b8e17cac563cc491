import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermitEditScreen } from '../../../../features/permits/form/permit-edit-screen';

export default function PermitEditRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PermitEditScreen permitId={id} />;
}
