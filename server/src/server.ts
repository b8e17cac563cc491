import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrator';
import { registerAuthenticationRoutes } from './features/accounts/authentication-routes';
import { FEATURES } from './features/feature-list';
import { PushDispatcher } from './features/push/push-dispatcher';
import { createHttpApp, type HttpOptions } from './http/http-app';
import { runJobs, scheduleJobs } from './jobs/job-runner';
import { ChangeListener } from './sync/change-listener';
import { registerSyncRoutes } from './sync/sync-routes';

export interface ServerOptions extends HttpOptions {
  host: string;
  port: number;
  /** A cron pattern, or null to run jobs only through `runJobs`. */
  jobSchedule?: string | null;
}

export interface RunningServer {
  url: string;
  /** Runs every job, then sends the due pushes. */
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

  const app = await createHttpApp(database, options);
  registerAuthenticationRoutes(app, { ...options, database });
  registerSyncRoutes(app, changeListener);
  for (const feature of FEATURES) feature.registerRoutes(app, options);
  const url = await app.listen({ host: options.host, port: options.port });

  const pushDispatcher = new PushDispatcher({ ...options, database });
  const dispatchPushes = (): Promise<void> => pushDispatcher.dispatchPushes();
  const runFeatureJobs = (): Promise<void> => runJobs(database, options);
  changeListener.subscribe(() => void dispatchPushes());
  // Two schedules, so that a slow push provider never delays a job such as permit expiry.
  const schedulers =
    jobSchedule === null ? [] : [runFeatureJobs, dispatchPushes].map((run) => scheduleJobs(jobSchedule, run, logger));

  return {
    url,
    runJobs: () => runFeatureJobs().finally(dispatchPushes),
    async stop() {
      const components = [...schedulers, pushDispatcher, changeListener];
      await Promise.all([app.close(), ...components.map((component) => component.stop())]);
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
