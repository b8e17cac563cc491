import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HazardFormScreen } from '../../../features/hazards/hazard-form-screen';
import type { HazardPrefill } from '../../../features/hazards/hazard-navigation';

export default function HazardFormRoute(): ReactElement {
  return <HazardFormScreen prefill={useLocalSearchParams<HazardPrefill>()} />;
}
