import { api, type Photo } from './generated';

const UPLOAD_TIMEOUT_MS = 60_000;

/** The generated `uploadPhoto` endpoint has no progress callback and the default timeout. */
export const photoUploadApi = api.injectEndpoints({
  endpoints: build => ({
    uploadPhotoWithProgress: build.mutation<
      Photo,
      { body: FormData; onProgress(fraction: number): void }
    >({
      // No Content-Type: the platform adds one with the multipart boundary.
      query: ({ body, onProgress }) => ({
        url: '/photos',
        method: 'POST',
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress(event.progress ?? 0),
      }),
    }),
  }),
});
