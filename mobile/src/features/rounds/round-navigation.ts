import { router } from 'expo-router';

/** With `scannedCode`, the run opens at that code's checkpoint and counts it as scanned. */
export function openRoundRun(roundId: string, scannedCode?: string): void {
  router.push({ pathname: `/rounds/${roundId}/run`, params: scannedCode ? { code: scannedCode } : {} });
}
