import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors.js';
import type { Language } from '../localization.js';
import { ApiError, createUnavailableError } from './errors.js';

export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages('en', 'ko') === 'ko' ? 'ko' : 'en';
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser set a 4xx `status` on the errors that the request caused.
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new ApiError(413, 'payload_too_large', {
      en: 'That is too large to send.',
      ko: '보낼 수 있는 크기를 넘었어요.',
    });
  }
  if (status >= 400 && status < 500) {
    return new ApiError(400, 'malformed_request', {
      en: 'We could not read the request.',
      ko: '요청을 읽을 수 없어요.',
    });
  }
  if (isDatabaseUnavailable(error)) {
    return createUnavailableError();
  }
  return new ApiError(500, 'internal_error', {
    en: 'Something went wrong on our side. Try again.',
    ko: '일시적인 오류가 발생했어요. 다시 시도해 주세요.',
  });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, userMessage, details } = toApiError(error);
    if (status >= 500) {
      logger.error(
        { err: error, requestId: response.get('X-Request-Id') },
        'Request failed',
      );
    }
    // Express's own handler would also close the connection, but it prints the error unredacted.
    if (response.headersSent) {
      return void response.destroy();
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    const language = getRequestLanguage(request);
    const fieldErrors =
      details.fieldErrors &&
      Object.fromEntries(
        Object.entries(details.fieldErrors).map(([field, message]) => [
          field,
          message[language],
        ]),
      );
    response.status(status).set('Cache-Control', 'no-store').json({
      code,
      message: userMessage[language],
      fieldErrors,
      retryAfterSeconds: details.retryAfterSeconds,
    });
  };
}
