import { pino } from 'pino';
import { z } from 'zod';
import { createDiskFileStore } from './adapters/disk-file-store';
import { createPushSenders } from './adapters/push-senders';
import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { startServer, stopOnSignals } from './server';
import { settingsSchema } from './settings';

const logger = pino();

async function main(): Promise<void> {
  const { data: settings, error } = settingsSchema.safeParse(process.env);
  if (error) throw new Error(`invalid environment:\n${z.prettifyError(error)}`);
  logger.level = settings.LOG_LEVEL;
  if (!settings.SMTP_URL) logger.warn('mail is off: SMTP_URL is not set');

  const server = await startServer({
    host: settings.HOST,
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    clock: { getTime: () => new Date().toISOString() },
    logger,
    fileStore: createDiskFileStore(settings.FILE_DIRECTORY),
    mailSender: settings.SMTP_URL ? createSmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM) : null,
    pushSenders: createPushSenders(settings, logger),
    rateLimits: settings,
  });
  stopOnSignals(server);
}

main().catch((error: unknown) => {
  // Only the stack: the other fields of an error can contain a URL with its password.
  logger.fatal(error instanceof Error ? error.stack : String(error));
  process.exit(1);
});
