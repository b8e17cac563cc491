import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LedgerExportScreen } from '../../../features/exports/ledger-export-screen';

export default function LedgerExportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LedgerExportScreen resourceName={id} />;
}
