/** A violated rule. The phone translates `code`; `message` is technical English. */
export class DomainError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

/** An entry of the `details` of a 400 response. `path` names the field, such as `checkpoints.0.max`. */
export interface FieldError {
  path: string;
  code: string;
}

export class ValidationError extends DomainError {
  constructor(code: string, message: string, path?: string) {
    const fieldErrors: FieldError[] | undefined = path === undefined ? undefined : [{ path, code }];
    super(400, code, message, fieldErrors);
  }
}

export class UnauthorizedError extends DomainError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends DomainError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends DomainError {
  constructor(recordType: string, id: string) {
    super(404, 'not_found', `${recordType} ${id} does not exist`);
  }
}

export class ConflictError extends DomainError {
  constructor(code: string, message: string, details?: unknown) {
    super(409, code, message, details);
  }
}
