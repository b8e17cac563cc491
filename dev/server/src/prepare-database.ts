import { createDatabase, DATABASE_URL, listDatabaseNames } from './database-admin';
import { seedDemoPlant } from './demo/demo-seed';
import { FILE_DIRECTORY } from './dev-settings';

async function main(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  if (!(await listDatabaseNames(databaseName)).includes(databaseName)) await createDatabase(databaseName);
  console.log(`Preparing database ${databaseName}`);
  await seedDemoPlant(DATABASE_URL, FILE_DIRECTORY, new Date().toISOString());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
