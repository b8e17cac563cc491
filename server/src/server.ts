import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrator';
import { registerAuthenticationRoutes } from './features/accounts/authentication-routes';
import { FEATURES } from './features/feature-list';
import { createHttpApp } from './http/http-app';
import type { HttpApp } from './http/route-types';
import { runJobs, scheduleJobs } from './jobs/job-runner';
import type { ServerDependencies } from './server-dependencies';
import { ChangeListener } from './sync/change-listener';
import { registerSyncRoutes } from './sync/sync-routes';

export interface ServerOptions extends ServerDependencies {
  host: string;
  port: number;
  /** A cron pattern, or null to run jobs only through `runJobs`. */
  jobSchedule?: string | null;
  /** Lets an entry point add Fastify plugins before the routes. */
  registerPlugins?: (app: HttpApp) => Promise<void>;
}

export interface RunningServer {
  url: string;
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

const DEFAULT_JOB_SCHEDULE = '*/15 * * * * *';

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, logger, jobSchedule = DEFAULT_JOB_SCHEDULE } = options;
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  const changeListener = new ChangeListener(databaseUrl, logger);
  await changeListener.start();

  const app = await createHttpApp(database, options, options.registerPlugins);
  registerAuthenticationRoutes(app, { ...options, database });
  registerSyncRoutes(app, changeListener);
  for (const feature of FEATURES) feature.registerRoutes(app, options);
  const url = await app.listen({ host: options.host, port: options.port });

  const runAllJobs = (): Promise<void> => runJobs(database, options);
  const scheduler = jobSchedule === null ? null : scheduleJobs(jobSchedule, runAllJobs, logger);

  return {
    url,
    runJobs: runAllJobs,
    async stop() {
      await Promise.all([app.close(), scheduler?.stop(), changeListener.stop()]);
      await database.destroy();
      logger.info('server stopped');
    },
  };
}

/** Finishes the running requests and jobs before the process exits. */
export function stopOnSignals(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().then(() => process.exit(0)));
  }
}
