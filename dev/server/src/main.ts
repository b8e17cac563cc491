import { createDiskFileStore } from '@plant-safety/server/src/adapters/disk-file-store';
import { startServer, stopOnSignals } from '@plant-safety/server/src/server';
import { pino } from 'pino';
import { DATABASE_URL } from './database-admin';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/demo-accounts';
import { FILE_DIRECTORY, HOST, PORT } from './dev-settings';
import { FakeMailSender } from './fakes/fake-mail-sender';
import { FakePushSender } from './fakes/fake-push-sender';
import { registerPreviewPlugins } from './preview-plugins';

function printInstructions(): void {
  const accountLines = Object.values(DEMO_ACCOUNTS).map(
    ({ email, roles }) => `  ${email.padEnd(26)}${roles.join(', ')}`,
  );
  console.log(`
API              http://localhost:${PORT}
Browser preview  http://localhost:8082 (the first load builds the app and can take a few minutes)
Metro for phones http://localhost:8081

Demo accounts, password ${DEMO_PASSWORD} (all people and data are fictional):
${accountLines.join('\n')}
`);
}

async function main(): Promise<void> {
  const pushSender = new FakePushSender();
  const server = await startServer({
    host: HOST,
    port: PORT,
    databaseUrl: DATABASE_URL,
    clock: { getTime: () => new Date().toISOString() },
    logger: pino({ level: 'warn' }),
    fileStore: createDiskFileStore(FILE_DIRECTORY),
    mailSender: new FakeMailSender(({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`)),
    pushSenders: { apns: pushSender, fcm: pushSender },
    registerPlugins: (app) => registerPreviewPlugins(app, pushSender),
  });
  stopOnSignals(server);
  printInstructions();
}

void main();
