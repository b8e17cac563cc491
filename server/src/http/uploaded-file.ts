import { DomainError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import type { FastifyRequest } from 'fastify';

/** Reads the multipart field `file`. Authenticate first: the content is buffered in memory. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeCode: string,
): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: maxByteCount, files: 1, fields: 10 } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new DomainError(413, tooLargeCode, `file exceeds the limit of ${maxByteCount} bytes`);
    }
    throw new ValidationError('invalid_input', `multipart body is malformed: ${String(error)}`, 'file');
  }
  throw new ValidationError('invalid_input', 'multipart field "file" is missing', 'file');
}
