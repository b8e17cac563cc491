import type { Session } from '@plant-safety/domain/accounts/account-schema';
import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { NetworkError } from '../../api/api-errors';
import { useAccount, useAccountApi } from '../../session/use-account';

/** Returns a function that posts credentials and starts the session that the server returns. */
export function useAuthentication(path: string): (body: object) => Promise<void> {
  const api = useAccountApi();
  const startSession = useAccount((account) => account.startSession);
  return async (body) => {
    try {
      await startSession(await api.requestJson<Session>({ method: 'POST', path, body }));
    } catch (error) {
      throw error instanceof NetworkError ? new DomainError(0, 'sign_in_unreachable', error.message) : error;
    }
  };
}
