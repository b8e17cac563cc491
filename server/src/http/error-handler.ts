import { DomainError, type FieldError } from '@plant-safety/domain/errors/domain-errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { ZodError } from 'zod';

const CODES_BY_STATUS: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };

function convertZodError({ issues }: ZodError): DomainError {
  const fieldErrors = issues.map((issue): FieldError => ({
    path: issue.path.join('.'),
    code: issue.code === 'custom' ? String(issue.params?.code ?? 'invalid_input') : 'invalid_input',
  }));
  const message = issues.map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`).join('; ');
  return new DomainError(400, fieldErrors[0]?.code ?? 'invalid_input', message, fieldErrors);
}

// https://www.postgresql.org/docs/current/errcodes-appendix.html
function convertDatabaseError({ code, constraint = '', message }: DatabaseError): DomainError | null {
  switch (code) {
    case '23503':
      return new DomainError(404, 'unknown_reference', `the record that ${constraint} references does not exist`);
    case '23505':
      // A unique constraint that users can violate is named after its error code.
      return new DomainError(409, constraint.startsWith('duplicate_') ? constraint : 'duplicate_id', message);
    case '42501':
      return new DomainError(403, 'forbidden', message);
    default:
      return null;
  }
}

function convertError(error: FastifyError): DomainError | null {
  if (error instanceof DomainError) return error;
  if (error instanceof ZodError) return convertZodError(error);
  if (error instanceof DatabaseError) return convertDatabaseError(error);
  const { statusCode = 500, message } = error;
  return statusCode < 500 ? new DomainError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid_input', message) : null;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const domainError = convertError(error);
  // Only the stack: the other fields of a database error contain row values.
  if (!domainError) request.log.error({ stack: error.stack }, 'request failed');
  const { status, code, message, details } = domainError ?? new DomainError(500, 'internal_error', 'internal error');
  void reply.status(status).type('application/json').send({ code, message, details });
}
