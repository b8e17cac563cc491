import { randomUUID } from 'node:crypto';
import type { Instant } from '@plant-safety/domain/time/instant';
import { Cron } from 'croner';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../database/tables';
import { enterPlantScope, type PlantContext } from '../database/transaction-context';
import { deleteExpiredAccountRows } from '../features/accounts/session-service';
import { FEATURES } from '../features/feature-list';
import type { Job } from '../features/feature-types';
import type { ServerDependencies } from '../server-dependencies';

export const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);

/** Returns false while another process runs the same job for the same plant. */
async function tryLockJob({ transaction, plantId }: PlantContext, job: Job): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtextextended(${`${job.name} ${plantId}`}, 0)) as is_locked
  `.execute(transaction);
  return rows[0]?.isLocked === true;
}

export function runJob(database: Database, job: Job, plantId: string, now: Instant): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const context = { transaction, plantId, actor: null, now, commandId: randomUUID() };
    await enterPlantScope(context);
    if (await tryLockJob(context, job)) await job(context);
  });
}

/** Runs each job for each plant in its own transaction. A failed job does not prevent the others. */
export async function runJobs(database: Database, { clock }: Pick<ServerDependencies, 'clock'>): Promise<void> {
  const plants = await database.selectFrom('plants').select('id').execute();
  const failureMessages: string[] = [];
  for (const { id: plantId } of plants) {
    for (const job of JOBS) {
      await runJob(database, job, plantId, clock.getTime()).catch((error: unknown) =>
        failureMessages.push(`job ${job.name} failed for plant ${plantId}: ${String(error)}`),
      );
    }
  }
  await deleteExpiredAccountRows(database, clock.getTime());
  if (failureMessages.length > 0) throw new Error(failureMessages.join('\n'));
}

/** Calls `run` now and then on `cronPattern`, never concurrently. */
export function scheduleJobs(cronPattern: string, run: () => Promise<void>, logger: Logger): { stop(): Promise<void> } {
  let currentRun = Promise.resolve();
  const cron = new Cron(cronPattern, { protect: true }, () => {
    currentRun = run().catch((error: unknown) => logger.error(String(error)));
    return currentRun;
  });
  void cron.trigger();
  return {
    async stop() {
      cron.stop();
      await currentRun;
    },
  };
}
