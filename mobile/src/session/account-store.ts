import type { Session } from '@plant-safety/domain/accounts/account-schema';
import type { Language } from '@plant-safety/domain/users/user-schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/app-services';

export type ThemeMode = 'system' | 'light' | 'dark';

/** A stored format. It contains no list, because the secure store limits the size of a value. */
export interface StoredAccount {
  serverUrl: string;
  language: Language;
  themeMode: ThemeMode;
  /** The email of the last sign-in. */
  email: string;
  /** Null when signed out. */
  session: { token: string; userId: string; plantId: string | null } | null;
  /** True after the server has ended the session. */
  isSessionExpired: boolean;
  /** From an invite QR code that was scanned before sign-in. */
  inviteCode: string;
}

export interface AccountState extends StoredAccount {
  updateAccount(changes: Partial<StoredAccount>): Promise<void>;
  startSession(session: Session): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

export const ACCOUNT_STORAGE_KEY = 'account';

/** Rejects when the secure store is unreadable, which is not a sign-out. */
export async function loadAccountStore({
  secureStore,
  defaultServerUrl,
  deviceLanguage,
}: Pick<AppServices, 'secureStore' | 'defaultServerUrl' | 'deviceLanguage'>): Promise<AccountStore> {
  const storedAccount: Partial<StoredAccount> = JSON.parse((await secureStore.getItem(ACCOUNT_STORAGE_KEY)) ?? '{}');
  return createStore<AccountState>((set, get) => ({
    serverUrl: defaultServerUrl,
    language: deviceLanguage,
    themeMode: 'system',
    email: '',
    session: null,
    isSessionExpired: false,
    inviteCode: '',
    ...storedAccount,
    async updateAccount(changes) {
      set(changes);
      await secureStore.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(get()));
    },
    startSession: ({ token, user }) =>
      get().updateAccount({
        session: { token, userId: user.id, plantId: user.plantId },
        email: user.email,
        language: user.language,
        isSessionExpired: false,
      }),
  }));
}
