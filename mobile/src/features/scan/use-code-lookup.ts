import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import { getRecordPath, RESOURCE_PATHS, type RecordReference } from '@plant-safety/domain/records/resource-paths';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useCurrentUser } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { playHaptic } from '../../ui/haptics';
import { openRoundRun } from '../rounds/round-navigation';
import { findScanTarget } from './scan-target';

export type LookupStatus = 'idle' | 'unknownCode' | 'loadingPermit' | 'permitUnavailable';

const PERMIT_NUMBER_PATTERN = /^PTW-\d{4,10}$/;
/** The search also matches permits that mention the number. */
const PERMIT_SEARCH_LIMIT = 200;

function openTarget({ recordType, recordId }: RecordReference, code: string): void {
  playHaptic('success');
  if (recordType === 'round') openRoundRun(recordId, code);
  else router.push({ pathname: getRecordPath(recordType, recordId), params: { code } });
}

/** Opens the record behind a code. Only a permit outside the working set needs a connection. */
export function useCodeLookup(): { status: LookupStatus; openCode(code: string): void } {
  const { api, store, clock } = useSession();
  const user = useCurrentUser();
  const [status, setStatus] = useState<LookupStatus>('idle');
  // A response that arrives after another scan, or after the user has left, must not navigate.
  const currentCodeRef = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      setStatus('idle');
      return () => {
        currentCodeRef.current = null;
      };
    }, []),
  );

  function reportFailure(failureStatus: LookupStatus): void {
    playHaptic('error');
    setStatus(failureStatus);
  }

  async function openOlderPermit(code: string): Promise<void> {
    setStatus('loadingPermit');
    const page = await api
      .requestJson<Page<Permit>>({ path: RESOURCE_PATHS.permit, query: { search: code, limit: PERMIT_SEARCH_LIMIT } })
      .catch(() => null);
    if (currentCodeRef.current !== code) return;
    const permit = page?.items.find(({ number }) => number === code);
    if (permit) openTarget({ recordType: 'permit', recordId: permit.id }, code);
    else reportFailure(page ? 'unknownCode' : 'permitUnavailable');
  }

  function openCode(code: string): void {
    currentCodeRef.current = code;
    const target = findScanTarget(code, { records: store.getState().records, user, now: clock.getTime() });
    if (target) openTarget(target, code);
    else if (PERMIT_NUMBER_PATTERN.test(code)) void openOlderPermit(code);
    else reportFailure('unknownCode');
  }

  return { status, openCode };
}
