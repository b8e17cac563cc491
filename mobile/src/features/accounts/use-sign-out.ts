import { useServices } from '../../services/services-context';
import { useAccount } from '../../session/use-account';
import { addPendingLogout } from '../push/pending-logouts';

/** Signing out works offline and keeps the local database, with its outbox. `usePendingLogouts` tells the server. */
export function useSignOut(): () => Promise<void> {
  const { push, secureStore } = useServices();
  const { serverUrl, session, updateAccount } = useAccount((account) => account);
  return async () => {
    if (session) await addPendingLogout(secureStore, { serverUrl, token: session.token }).catch(console.warn);
    // The next user of a shared phone must see none of this user's alerts. `deleteToken` can fail or hang offline.
    void Promise.allSettled([push.replaceReminders([]), push.dismissNotifications(), push.deleteToken()]);
    await updateAccount({ session: null, email: '', isSessionExpired: false });
  };
}
