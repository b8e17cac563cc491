import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundRunScreen } from '../../../../features/rounds/run/round-run-screen';

export default function RoundRunRoute(): ReactElement {
  const { id, code } = useLocalSearchParams<{ id: string; code?: string }>();
  return <RoundRunScreen roundId={id} scannedCode={code} />;
}
