import { seedDemoPlant } from '@plant-safety/dev-server/src/demo/demo-seed';
import {
  createMigratedTemplate,
  getTestFileDirectory,
  removeTestData,
} from '@plant-safety/server/test/support/test-databases';

/** Tuesday 09:41 in the demo plant. */
export const DEMO_TIME = '2027-01-12T01:41:00.000Z';

export default async function createDemoTemplate() {
  await seedDemoPlant(await createMigratedTemplate(), getTestFileDirectory(), DEMO_TIME);
  return removeTestData;
}
