import { createDatabase, DATABASE_URL, dropDatabase, listDatabaseNames, renameDatabase } from './database-admin';
import { seedDemoPlant } from './demo/demo-seed';
import { FILE_DIRECTORY } from './dev-settings';

/** Seeds under a temporary name, so that an interrupted run leaves no incomplete plant in `databaseName`. */
async function createDemoDatabase(databaseName: string): Promise<void> {
  const temporaryName = `seeding_${databaseName}`;
  await dropDatabase(temporaryName);
  await seedDemoPlant(await createDatabase(temporaryName), FILE_DIRECTORY, new Date().toISOString());
  await renameDatabase(temporaryName, databaseName);
}

async function main(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  if ((await listDatabaseNames(databaseName)).includes(databaseName)) {
    console.log(`Using database ${databaseName}.`);
    await seedDemoPlant(DATABASE_URL, FILE_DIRECTORY, new Date().toISOString());
  } else {
    console.log(`Creating database ${databaseName} with the demo plant. This runs once and can take a minute.`);
    await createDemoDatabase(databaseName);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
