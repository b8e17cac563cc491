import { getTranslator, type Translate } from '@plant-safety/locales/translator';
import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { createApiClient, type ApiClient } from '../api/api-client';
import { useRequiredContext, useServices } from '../services/services-context';
import type { AccountState, AccountStore } from './account-store';

export const AccountContext = createContext<AccountStore | null>(null);

export function useAccount<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useRequiredContext(AccountContext, 'AccountContext'), selector);
}

export function useTranslate(): Translate {
  return getTranslator(useAccount((account) => account.language));
}

/** The client for the screens that precede plant membership. Members use `useSession().api`. */
export function useAccountApi(): ApiClient {
  const { fetch } = useServices();
  const serverUrl = useAccount((account) => account.serverUrl);
  const token = useAccount((account) => account.session?.token);
  return useMemo(() => createApiClient({ fetch, serverUrl, token }), [fetch, serverUrl, token]);
}
