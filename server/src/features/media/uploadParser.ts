import { callbackify, promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@hemlore/contract';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { ApiError, createFieldError } from '../../http/apiError.ts';

const PHOTO_FIELD_NAME = 'photo';
const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
export const MAX_PENDING_BYTES = 200_000_000;

interface PendingUpload {
  byteCount: number;
}

/** Buffers a file in memory. `reserveBytes` refuses the rest of it by throwing. */
function createBoundedStorage(reserveBytes: (byteCount: number) => void): StorageEngine {
  async function bufferFile(_request: Request, file: Express.Multer.File) {
    const chunks: Buffer[] = [];
    // Destroying the stream would make multer report that error instead of the refusal.
    for await (const chunk of file.stream.iterator({ destroyOnReturn: false })) {
      reserveBytes(chunk.length);
      chunks.push(chunk);
    }
    return { buffer: Buffer.concat(chunks) };
  }
  return { _handleFile: callbackify(bufferFile), _removeFile: (_request, _file, callback) => callback(null) };
}

async function readPhotoField(request: Request, response: Response, storage: StorageEngine): Promise<Buffer> {
  try {
    const parseBody = promisify(multer({ storage, limits: MULTIPART_LIMITS }).single(PHOTO_FIELD_NAME));
    // multer would wait forever for a request that the client has already aborted.
    if (request.readable) await parseBody(request, response);
    if (request.file) return request.file.buffer;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('photo_too_large', `photo size exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES})`);
    }
  }
  // The body is malformed, is not multipart, or does not hold exactly one file in the expected field.
  throw createFieldError(PHOTO_FIELD_NAME, 'Add one photo.');
}

/** Bounds the memory that uploads hold, from their first byte until they are stored. */
export function createUploadParser() {
  const pendingUploads = new Set<PendingUpload>();

  function reserveBytes(upload: PendingUpload, chunkByteCount: number): void {
    upload.byteCount += chunkByteCount;
    let pendingByteCount = 0;
    for (const { byteCount } of pendingUploads) pendingByteCount += byteCount;
    if (pendingByteCount <= MAX_PENDING_BYTES) return;
    pendingUploads.delete(upload);
    const message = `pending uploads exceed MAX_PENDING_BYTES (${MAX_PENDING_BYTES})`;
    throw new ApiError('service_unavailable', message, { retryAfterSeconds: 10 });
  }

  return {
    /** Calls `operation` with the content of the multipart field `photo`. */
    async withUploadedPhoto<Result>(
      request: Request,
      response: Response,
      operation: (content: Buffer) => Promise<Result>,
    ): Promise<Result> {
      const upload = { byteCount: 0 };
      const storage = createBoundedStorage((byteCount) => reserveBytes(upload, byteCount));
      pendingUploads.add(upload);
      try {
        return await operation(await readPhotoField(request, response, storage));
      } finally {
        pendingUploads.delete(upload);
      }
    },
  };
}
