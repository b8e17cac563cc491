import { addDuration, DAY_MS, type Instant } from '@plant-safety/domain/time/instant';
import { createDiskFileStore } from '@plant-safety/server/src/adapters/disk-file-store';
import { startServer } from '@plant-safety/server/src/server';
import { pino } from 'pino';
import { queryDatabase } from '../database-admin';
import { FakeClock } from '../fakes/fake-clock';
import { listCertificateScenarios } from './demo-certificates';
import { listHandoverScenarios } from './demo-handovers';
import { listHazardScenarios } from './demo-hazards';
import { listMaintenancePlanScenarios } from './demo-maintenance-plans';
import { markOldNotificationsRead } from './demo-notifications';
import { listPermitScenarios } from './demo-permits';
import { createDemoPlant } from './demo-plant';
import { listProcessCardScenarios } from './demo-process-cards';
import { listRiskPointScenarios } from './demo-risk-points';
import { listRoundScenarios } from './demo-rounds';
import { DemoTimeline } from './demo-timeline';
import { listTrainingScenarios } from './demo-training';
import { listWorkOrderScenarios } from './demo-work-orders';

const HISTORY_DURATION_MS = 30 * DAY_MS;

/** A source that creates configuration precedes the sources that read it. */
const SCENARIO_SOURCES = [
  listCertificateScenarios,
  listProcessCardScenarios,
  listRiskPointScenarios,
  listRoundScenarios,
  listMaintenancePlanScenarios,
  listWorkOrderScenarios,
  listPermitScenarios,
  listTrainingScenarios,
  listHandoverScenarios,
  listHazardScenarios,
];

/** Migrates the database and, if it has no user, creates the demo plant through the API with a history up to `endAt`. */
export async function seedDemoPlant(databaseUrl: string, fileDirectory: string, endAt: Instant): Promise<void> {
  const clock = new FakeClock(addDuration(endAt, -HISTORY_DURATION_MS));
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    jobSchedule: null,
    databaseUrl,
    clock,
    logger: pino({ level: 'error' }),
    fileStore: createDiskFileStore(fileDirectory),
    mailSender: null,
    pushSenders: {},
  });
  try {
    if ((await queryDatabase(databaseUrl, 'select from users limit 1')).length > 0) return;
    const plant = await createDemoPlant(server.url);
    const timeline = new DemoTimeline(clock, endAt, server.runJobs);
    await timeline.runScenarios(SCENARIO_SOURCES.flatMap((listScenarios) => listScenarios(plant, timeline)));
    await markOldNotificationsRead(plant);
    await plant.users.admin.post('/plants/renew-invite');
  } finally {
    await server.stop();
  }
}
