import { z } from 'zod';
import type { LocalizedText } from '../localization.js';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorBody' });

interface ApiErrorDetails {
  fieldErrors?: Record<string, LocalizedText>;
  retryAfterSeconds?: number;
}

/** A refusal with a stable `code` and a message for the user. The CLI prints the English text. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly userMessage: LocalizedText,
    readonly details: ApiErrorDetails = {},
  ) {
    super(userMessage.en);
  }
}

/** A 400 response whose message is that of its first field. */
export function createValidationError(
  fieldErrors: Record<string, LocalizedText>,
): ApiError {
  const [
    firstMessage = {
      en: 'Check your input.',
      ko: '입력한 내용을 확인해 주세요.',
    },
  ] = Object.values(fieldErrors);
  return new ApiError(400, 'invalid_input', firstMessage, { fieldErrors });
}

/** Also the response for another user's resource, so that its existence is not disclosed. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', {
    en: 'We could not find that.',
    ko: '요청한 정보를 찾을 수 없어요.',
  });
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', {
    en: 'Sign in to continue.',
    ko: '로그인이 필요해요.',
  });
}

export function createForbiddenError(): ApiError {
  return new ApiError(403, 'forbidden', {
    en: 'Your account cannot do this.',
    ko: '이 계정으로는 이용할 수 없어요.',
  });
}

export function createUnavailableError(): ApiError {
  return new ApiError(
    503,
    'service_unavailable',
    {
      en: 'Carchi is briefly unavailable. Try again in a moment.',
      ko: '서비스 연결이 원활하지 않아요. 잠시 후 다시 시도해 주세요.',
    },
    { retryAfterSeconds: 5 },
  );
}
