import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import type { Credentials } from '../../session/plant-session';
import { useAccount } from '../../session/use-account';
import { useOpenSession } from '../../session/use-open-session';
import { SessionContext, usePlantState, useSession } from '../../session/use-session';
import { ScreenBannerContext } from '../../ui/screens/screen';
import { useLanguageSync } from '../accounts/use-language-sync';
import { SyncBanner } from '../outbox/sync-banner';
import { PushProvider } from '../push/push-provider';
import { FirstDownloadScreen } from './first-download-screen';

const syncBanner = <SyncBanner />;

function MemberStack(): ReactElement {
  useLanguageSync();
  return (
    <ScreenBannerContext value={syncBanner}>
      <PushProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </PushProvider>
    </ScreenBannerContext>
  );
}

function FirstDownloadGate(): ReactElement {
  const { engine } = useSession();
  const step = usePlantState((state) => (state.syncState ? null : state.firstDownloadStep));
  return step ? <FirstDownloadScreen step={step} onRetry={() => engine.synchronize()} /> : <MemberStack />;
}

function SessionProvider(credentials: Credentials): ReactElement | null {
  const { session, hasFailed, retry } = useOpenSession(credentials);
  if (!session) return hasFailed ? <FirstDownloadScreen step="failed" onRetry={retry} /> : null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <FirstDownloadGate />
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Wraps every screen of a signed-in plant member. */
export function MemberLayout(): ReactElement | null {
  const serverUrl = useAccount((account) => account.serverUrl);
  const session = useAccount((account) => account.session);
  return (
    session && (
      <SessionProvider key={session.token} serverUrl={serverUrl} token={session.token} userId={session.userId} />
    )
  );
}
