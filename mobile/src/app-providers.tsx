import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppServices } from './services/app-services';
import { ServicesContext } from './services/services-context';
import { loadAccountStore, type AccountStore } from './session/account-store';
import { AccountContext } from './session/use-account';
import { RetryLoop } from './sync/retry-loop';

/** The keychain is unreadable until the phone's first unlock, so loading retries while the splash screen shows. */
function useLoadedAccountStore(services: AppServices): AccountStore | null {
  const [accountStore, setAccountStore] = useState<AccountStore | null>(null);
  useEffect(() => {
    const loop = new RetryLoop(async () => {
      setAccountStore(await loadAccountStore(services));
      loop.stop();
      return true;
    }, 0);
    void loop.requestRun();
    return () => loop.stop();
  }, [services]);
  return accountStore;
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement | null {
  const accountStore = useLoadedAccountStore(services);
  if (!accountStore) return null;
  return (
    <ServicesContext value={services}>
      <AccountContext value={accountStore}>
        <GestureHandlerRootView>
          <services.keyboard.Provider>{children}</services.keyboard.Provider>
        </GestureHandlerRootView>
      </AccountContext>
    </ServicesContext>
  );
}
