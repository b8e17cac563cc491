import { DomainError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import type { FastifyRequest } from 'fastify';

async function readFilePart(
  request: FastifyRequest,
  maxByteCount: number,
): Promise<{ content: Buffer; isTruncated: boolean }> {
  const part = await request.file({
    limits: { fileSize: maxByteCount, files: 1, fields: 10 },
    throwFileSizeLimit: false,
  });
  if (part?.fieldname !== 'file') throw new Error('field "file" is missing');
  // `toBuffer` does not detect a truncation in the last chunk, so the flag is read after the end of the stream.
  const content = await part.toBuffer();
  return { content, isTruncated: part.file.truncated };
}

/** Reads the multipart field `file`. Authenticate first: the content is buffered in memory. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeCode: string,
): Promise<Buffer> {
  const upload = await readFilePart(request, maxByteCount).catch((error: unknown) => {
    throw new ValidationError('invalid_input', `multipart body is malformed: ${String(error)}`, 'file');
  });
  if (upload.isTruncated) throw new DomainError(413, tooLargeCode, `file exceeds the limit of ${maxByteCount} bytes`);
  return upload.content;
}
