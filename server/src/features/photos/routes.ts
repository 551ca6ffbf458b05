import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { photoQuerySchema, photoSchema } from './schemas.js';
import { sendPhoto } from './sendPhoto.js';
import { readOwnPhoto, uploadPhoto } from './service.js';
import { parsePhotoUpload } from './uploadParser.js';

export const photoRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    method: 'post',
    path: '/photos',
    summary:
      'Upload a JPEG, PNG or WebP photo (at most 8 MB and 50 megapixels; 100 an hour, 300 a day)',
    tags: ['Photos'],
    access: 'member',
    uploadParser: parsePhotoUpload,
    status: 201,
    response: photoSchema,
    handle: ({ context, user, request }) =>
      uploadPhoto(context, user.id, request.file?.buffer),
  }),
  defineRoute({
    operationId: 'getPhoto',
    method: 'get',
    path: '/photos/{id}',
    summary: 'Download a photo that the caller uploaded',
    tags: ['Photos'],
    access: 'member',
    params: idParamsSchema,
    query: photoQuerySchema,
    rawContentTypes: ['image/jpeg'],
    handle: async ({ context, user, params, query, response }) =>
      sendPhoto(
        response,
        await readOwnPhoto(context, user.id, params.id, query.size),
      ),
  }),
];
