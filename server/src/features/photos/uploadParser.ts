import type { RequestHandler } from 'express';
import multer from 'multer';
import { createFileSizeError, createUnreadablePhotoError } from './errors.js';

const MAXIMUM_MEGABYTES = 8;
const MAXIMUM_FILE_BYTES = MAXIMUM_MEGABYTES * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const parseSingleFile = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAXIMUM_FILE_BYTES, files: 1, fields: 0 },
}).single('file');

export const parsePhotoUpload: RequestHandler = (request, response, next) => {
  // multer reads the whole body before it reports a limit, so the declared length is checked first.
  if (
    Number(request.get('Content-Length')) >
    MAXIMUM_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
  ) {
    return next(createFileSizeError(MAXIMUM_MEGABYTES));
  }
  parseSingleFile(request, response, error => {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      return next(createFileSizeError(MAXIMUM_MEGABYTES));
    }
    next(error ? createUnreadablePhotoError() : undefined);
  });
};
