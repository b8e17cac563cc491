import { UnauthorizedError } from '@plant-safety/domain/errors/domain-errors';
import type { FastifyRequest } from 'fastify';

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new UnauthorizedError('no_session', 'Authorization header has no bearer token');
  return token;
}
