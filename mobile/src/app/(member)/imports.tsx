import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportScreen } from '../../features/imports/import-screen';

export default function ImportRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <ImportScreen kindName={kind} />;
}
