import { useAccount, useAccountApi } from '../../session/use-account';

const LOGOUT_TIMEOUT_MS = 3000;

/** Signing out works offline and keeps the local database, with its outbox. */
export function useSignOut(): () => Promise<void> {
  const api = useAccountApi();
  const updateAccount = useAccount((account) => account.updateAccount);
  return async () => {
    await updateAccount({ session: null, email: '', isSessionExpired: false });
    await api
      .requestJson({ method: 'POST', path: '/auth/logout', timeoutMs: LOGOUT_TIMEOUT_MS })
      .catch(() => undefined);
  };
}
