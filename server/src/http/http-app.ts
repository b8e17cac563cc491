import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { NotFoundError } from '@plant-safety/domain/errors/domain-errors';
import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '@plant-safety/domain/sync/sync-protocol';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { ZodType } from 'zod';
import type { Database } from '../database/tables';
import type { ServerDependencies } from '../server-dependencies';
import { rateLimitSettingsSchema, type RateLimitSettings } from '../settings';
import { getBearerToken } from './bearer-token';
import { handleError } from './error-handler';
import { getIdempotencyKey } from './idempotency';
import { addRateLimits } from './rate-limits';
import { drainRequestsOnClose } from './request-draining';
import { decorateRequests } from './request-transactions';
import type { HttpApp } from './route-types';

export interface HttpOptions extends ServerDependencies {
  /** An omitted setting has its default. */
  rateLimits?: Partial<RateLimitSettings>;
  /** Lets an entry point add Fastify plugins before the routes. */
  registerPlugins?: (app: HttpApp) => Promise<void>;
}

const MIN_COMPRESSED_BYTE_COUNT = 64 * 1024;

function getApiHeaders({ clock }: ServerDependencies): Record<string, string> {
  // Android caches every response that does not say no-store.
  return { [SERVER_TIME_HEADER]: clock.getTime(), 'cache-control': 'no-store' };
}

/** A command without parameters may omit its body, with or without a Content-Type header. */
function acceptEmptyBodies(app: HttpApp): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
  });
}

const describeRoute: typeof jsonSchemaTransform = (options) => {
  const { schema, url } = jsonSchemaTransform(options);
  return { url, schema: options.route.config?.isPublic ? { ...schema, security: [] } : schema };
};

function addRequestHooks(app: HttpApp, dependencies: ServerDependencies): void {
  app.addHook('onRequest', async (request, reply) => {
    void reply.headers(getApiHeaders(dependencies));
    if (getIdempotencyKey(request)) void reply.header(IDEMPOTENCY_KEY_HEADER, request.headers[IDEMPOTENCY_KEY_HEADER]);
    if (!request.is404 && !request.routeOptions.config.isPublic) getBearerToken(request);
  });

  // The query string is omitted because it contains users' search text.
  app.addHook('onResponse', async (request, reply) => {
    const [path] = request.url.split('?');
    request.log.info({ method: request.method, path, status: reply.statusCode, durationMs: reply.elapsedTime });
  });
}

export async function createHttpApp(
  database: Database,
  { rateLimits = {}, registerPlugins, ...dependencies }: HttpOptions,
): Promise<HttpApp> {
  const rateLimitSettings = rateLimitSettingsSchema.parse(rateLimits);
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    forceCloseConnections: true,
    trustProxy: rateLimitSettings.TRUSTED_PROXIES,
    // These errors precede the request hooks.
    frameworkErrors: (error, request, reply) => handleError(error, request, reply.headers(getApiHeaders(dependencies))),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Response schemas type the handlers and document the API. Parsing each response would double a list's CPU time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new NotFoundError('route', `${request.method} ${request.url}`);
  });

  await registerPlugins?.(app);
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: MIN_COMPRESSED_BYTE_COUNT,
    globalDecompression: false,
  });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Plant Safety API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: describeRoute,
  });
  drainRequestsOnClose(app);
  acceptEmptyBodies(app);
  addRequestHooks(app, dependencies);
  await addRateLimits(app, rateLimitSettings);
  decorateRequests(app, database, dependencies.clock);

  app.get('/openapi.json', { config: { isPublic: true } }, async () => app.swagger());
  app.get('/health', { config: { isPublic: true } }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
  return app;
}
