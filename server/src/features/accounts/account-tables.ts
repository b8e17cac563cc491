import type { PushProvider } from '@plant-safety/domain/accounts/account-schema';
import type { Instant } from '@plant-safety/domain/time/instant';

export interface AccountTables {
  credentials: { userId: string; passwordHash: string };
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: Instant;
    pushProvider: PushProvider | null;
    pushToken: string | null;
  };
  passwordResets: { userId: string; codeHash: string; attemptCount: number; expiresAt: Instant };
  attemptCounters: { key: string; attemptCount: number; expiresAt: Instant };
}
