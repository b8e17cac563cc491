import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabases } from '@plant-safety/dev-server/src/database-admin';
import { pino } from 'pino';
import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrator';

function generateSuffix() {
  return randomBytes(5).toString('hex');
}

export function getTestFileDirectory() {
  return path.join(tmpdir(), process.env.TEST_TEMPLATE_NAME);
}

/** Creates the template of this test run. Worker processes inherit its name through the environment. */
export async function createMigratedTemplate() {
  process.env.TEST_TEMPLATE_NAME = `plant_safety_test_${generateSuffix()}`;
  const databaseUrl = await createDatabase(process.env.TEST_TEMPLATE_NAME);
  const database = connectDatabase(databaseUrl, pino({ level: 'error' }));
  await migrateDatabase(database);
  await database.destroy();
  return databaseUrl;
}

export function cloneTemplate() {
  const templateName = process.env.TEST_TEMPLATE_NAME;
  return createDatabase(`${templateName}_${generateSuffix()}`, templateName);
}

export async function removeTestData() {
  await dropDatabases(process.env.TEST_TEMPLATE_NAME);
  await rm(getTestFileDirectory(), { recursive: true, force: true });
}
