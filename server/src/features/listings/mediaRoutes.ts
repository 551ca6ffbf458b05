import path from 'node:path';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { MEDIA_FILE_PATTERN, readMediaFile } from './mediaService.js';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.wav': 'audio/wav',
  '.mp3': 'audio/mpeg',
  '.m4a': 'audio/mp4',
};

const UNSATISFIABLE_RANGE = -1;

/** Audio players request byte ranges. Several ranges, or a malformed header, get the whole file. */
function sendMedia(
  request: Request,
  response: Response,
  fileName: string,
  content: Buffer,
): void {
  const ranges = request.range(content.length, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response
      .status(416)
      .set('Content-Range', `bytes */${content.length}`)
      .end();
    return;
  }
  response.set({
    'Content-Type': CONTENT_TYPES[path.extname(fileName)],
    'Cache-Control': 'public, max-age=31536000, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'Accept-Ranges': 'bytes',
    ETag: `"${fileName}"`,
  });
  const range =
    Array.isArray(ranges) &&
    ranges.type === 'bytes' &&
    ranges.length === 1 &&
    ranges[0];
  if (range) {
    response
      .status(206)
      .set(
        'Content-Range',
        `bytes ${range.start}-${range.end}/${content.length}`,
      )
      .send(content.subarray(range.start, range.end + 1));
  } else {
    response.send(content);
  }
}

export const mediaRoutes = [
  defineRoute({
    operationId: 'getListingMedia',
    method: 'get',
    path: '/media/{fileName}',
    summary: "Download a listing's photo, thumbnail or engine clip",
    tags: [],
    access: 'public',
    params: z.object({ fileName: z.string().regex(MEDIA_FILE_PATTERN) }),
    rawContentTypes: Object.values(CONTENT_TYPES),
    async handle({ context, params: { fileName }, request, response }) {
      sendMedia(
        request,
        response,
        fileName,
        await readMediaFile(context, fileName),
      );
    },
  }),
];
