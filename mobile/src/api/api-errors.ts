import { DomainError } from '@plant-safety/domain/errors/domain-errors';

/** An error response of our server. */
export class ApiError extends DomainError {}

/** Our server did not answer: no network, a timeout, or a page from a proxy or captive portal. */
export class NetworkError extends DomainError {
  constructor(message: string) {
    super(0, 'needs_connection', message);
  }
}
