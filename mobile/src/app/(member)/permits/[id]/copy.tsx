import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermitCopyScreen } from '../../../../features/permits/form/permit-copy-screen';

export default function PermitCopyRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PermitCopyScreen permitId={id} />;
}
