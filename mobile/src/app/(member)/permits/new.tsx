import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PermitFormScreen } from '../../../features/permits/form/permit-form-screen';
import type { PermitPrefill } from '../../../features/permits/permit-navigation';

export default function PermitFormRoute(): ReactElement {
  return <PermitFormScreen prefill={useLocalSearchParams<PermitPrefill>()} />;
}
