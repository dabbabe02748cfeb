import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@hemlore/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '../../http/apiError.ts';

const PHOTO_FIELD_NAME = 'photo';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).single(PHOTO_FIELD_NAME),
);

/** Returns the content of the multipart field `photo`. */
export async function readUploadedPhoto(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
    if (request.file) return request.file.buffer;
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('photo_too_large', `photo size exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES})`);
    }
  }
  // The body is malformed, is not multipart, or does not hold exactly one file in the expected field.
  throw createFieldError(PHOTO_FIELD_NAME, 'Add one photo.');
}
