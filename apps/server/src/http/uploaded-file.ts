import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FileError } from '@pumpfoil/core/recording/file-error';
import { MAX_RECORDING_BYTES } from '@pumpfoil/core/recording/recording';
import type { FastifyRequest } from 'fastify';
import { invalidRequest } from './errors.ts';

/** Room for the boundaries and headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new FileError('file_too_large', 'The file is larger than 64 MB.');
const noFile = () => invalidRequest('file: expected a whole multipart/form-data body with a file in this field');

/**
 * Receives the multipart field `file` and lends it to `use`. It waits on disk until it is read, so that slow or many
 * uploads hold no memory.
 */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  use: (read: () => Promise<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > MAX_RECORDING_BYTES + MULTIPART_OVERHEAD_BYTES) throw tooLarge();
  const path = join(tmpdir(), `pumpfoil-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    // An open file lives on without its name, and so not even a killed server leaves a recording behind.
    await unlink(path);
    const sizeBytes = await receive(request, spool);
    return await use(async () => (await spool.read(new Uint8Array(sizeBytes), { position: 0 })).buffer);
  } finally {
    await spool.close();
  }
}

async function receive(request: FastifyRequest, spool: FileHandle): Promise<number> {
  let sizeBytes = 0;
  try {
    for await (const chunk of fileChunks(request)) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_RECORDING_BYTES) throw tooLarge();
      await spool.appendFile(chunk);
    }
    return sizeBytes;
  } finally {
    // Whatever is still coming is dropped: many clients read the answer only once they have sent everything.
    request.raw.unpipe().resume();
  }
}

/** A body that is malformed or breaks off is the client's fault, whichever error the parser has for it. */
async function* fileChunks(request: FastifyRequest): AsyncGenerator<Buffer> {
  // The parser would wait for ever on a request that has already broken off.
  if (request.raw.destroyed) throw noFile();
  try {
    const part = await request.file({ limits: { fileSize: MAX_RECORDING_BYTES + 1, fields: 10, fieldSize: 1024 } });
    if (part?.fieldname === 'file') return yield* part.file;
  } catch {
    throw noFile();
  }
  throw noFile();
}
