import type { PushProvider, PushToken } from '@plant-safety/domain/accounts/account-schema';
import type { PushMessage, PushResult } from '@plant-safety/domain/push/push-schema';
import type { Clock } from '@plant-safety/domain/time/instant';
import type { Logger } from 'pino';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}

export interface PushSender {
  sendPush(token: PushToken['token'], message: PushMessage): Promise<PushResult>;
  close(): Promise<void>;
}

export interface FileStore {
  writeFile(storageKey: string, content: Buffer): Promise<void>;
  readFile(storageKey: string): Promise<Buffer>;
}

/** Everything that differs between production, development and tests. */
export interface ServerDependencies {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  fileStore: FileStore;
  /** Null when mail is not configured. */
  mailSender: MailSender | null;
  /** Contains the configured providers only. */
  pushSenders: Partial<Record<PushProvider, PushSender>>;
}
