import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { sessionSchema } from '@plant-safety/domain/accounts/account-schema';
import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { IMPORT_KINDS } from '@plant-safety/domain/imports/import-schema';
import { HOUR_MS, MINUTE_MS } from '@plant-safety/domain/time/instant';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { RateLimitSettings } from '../settings';
import type { HttpApp } from './route-types';
import { VerifiedTokens } from './verified-tokens';

type Limiter = ReturnType<HttpApp['createRateLimit']>;
type KeyGenerator = (request: FastifyRequest) => string;

function getAddressKey(request: FastifyRequest): string {
  // The address is undefined after the client has disconnected.
  return normalizeIP(request.ip || 'disconnected');
}

async function enforceLimit(limiter: Limiter, reply: FastifyReply, options?: { increment: boolean }): Promise<void> {
  const result = await limiter(reply.request, options);
  if (result.isAllowed || !result.isExceeded) return;
  void reply.header('retry-after', result.ttlInSeconds);
  throw new DomainError(429, 'too_many_requests', `rate exceeds ${result.max} requests in ${result.timeWindow} ms`);
}

/**
 * Limits the failed requests with unverified tokens per address, before they reach the database. Verified tokens are
 * exempt, so that one faulty client cannot block the phones that share its address.
 */
function limitTokenFailures(app: HttpApp, verifiedTokens: VerifiedTokens, max: number): void {
  const limiter = app.createRateLimit({ max, timeWindow: MINUTE_MS, keyGenerator: getAddressKey });
  const requiresSession = (request: FastifyRequest): boolean => !request.is404 && !request.routeOptions.config.isPublic;

  app.addHook('onRequest', async (request, reply) => {
    if (verifiedTokens.findUserId(request.headers.authorization) || !requiresSession(request)) return;
    await enforceLimit(limiter, reply, { increment: false });
  });

  app.addHook('preSerialization', async (request, _reply, payload) => {
    if (requiresSession(request)) return;
    const session = sessionSchema.safeParse(payload).data;
    if (session) verifiedTokens.add(`Bearer ${session.token}`);
  });

  app.addHook('onSend', async (request, { statusCode }) => {
    const { authorization } = request.headers;
    if (!authorization || !requiresSession(request)) return;
    if (statusCode === 401) verifiedTokens.delete(authorization);
    if (verifiedTokens.findUserId(authorization)) return;
    if (statusCode === 200) verifiedTokens.add(authorization);
    else if (statusCode < 500) await limiter(request);
  });
}

function limitRequests(app: HttpApp, verifiedTokens: VerifiedTokens, settings: RateLimitSettings): void {
  // The user id in an unverified token can be forged to consume that user's quota.
  const getUserKey: KeyGenerator = (request) =>
    verifiedTokens.findUserId(request.headers.authorization) ?? getAddressKey(request);
  const createLimiter = (max: number, timeWindow: number, keyGenerator: KeyGenerator): Limiter =>
    app.createRateLimit({ max, timeWindow, keyGenerator });

  const requestLimiter = createLimiter(settings.MAX_REQUESTS_PER_MINUTE, MINUTE_MS, getUserKey);
  const uploadLimiter = createLimiter(settings.MAX_UPLOADS_PER_MINUTE, MINUTE_MS, getUserKey);
  const loginLimiter = createLimiter(settings.MAX_LOGINS_PER_MINUTE, MINUTE_MS, getAddressKey);
  // Per address, because anyone can register further accounts.
  const mailLimiter = createLimiter(settings.MAX_MAILS_PER_HOUR, HOUR_MS, getAddressKey);
  const limitersByPath = new Map([
    ['/files', uploadLimiter],
    ...IMPORT_KINDS.map((kind): [string, Limiter] => [`/imports/${kind}`, uploadLimiter]),
    ['/auth/login', loginLimiter],
    ['/auth/reset-password', loginLimiter],
    ['/auth/request-password-reset', mailLimiter],
    ['/plants/send-invite', mailLimiter],
    ['/auth/register', createLimiter(settings.MAX_REGISTRATIONS_PER_HOUR, HOUR_MS, getAddressKey)],
    ['/plants/join', createLimiter(settings.MAX_JOINS_PER_HOUR, HOUR_MS, getUserKey)],
  ]);

  app.addHook('onRequest', async (request, reply) => {
    await enforceLimit(requestLimiter, reply);
    const routeLimiter = request.method === 'POST' && limitersByPath.get(request.routeOptions.url ?? '');
    if (routeLimiter) await enforceLimit(routeLimiter, reply);
  });
}

/** The counters are in the memory of this process, and their windows follow the system clock. */
export async function addRateLimits(app: HttpApp, settings: RateLimitSettings): Promise<void> {
  await app.register(rateLimit, { global: false });
  const verifiedTokens = new VerifiedTokens();
  limitTokenFailures(app, verifiedTokens, settings.MAX_TOKEN_FAILURES_PER_MINUTE);
  limitRequests(app, verifiedTokens, settings);
}
