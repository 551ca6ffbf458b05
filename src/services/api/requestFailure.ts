import { isAxiosError } from 'axios';

/** Only a `refused` request would fail again if repeated unchanged. */
export type RequestFailure =
  | { kind: 'network' | 'timeout' }
  | { kind: 'server'; code?: string; message?: string }
  | {
      kind: 'refused';
      status: number;
      code: string;
      message: string;
      fieldErrors?: Record<string, string>;
      retryAfterSeconds?: number;
    };

export function toRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError(error)) {
    throw error;
  }
  if (!error.response) {
    return { kind: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' };
  }
  const { status, data } = error.response;
  // A proxy's error page has no `code`.
  if (typeof data?.code !== 'string') {
    return { kind: 'server' };
  }
  return status >= 500
    ? { kind: 'server', code: data.code, message: data.message }
    : { ...data, kind: 'refused', status };
}

/** Narrows the `error` of an RTK Query hook, which is a SerializedError when code threw. */
export function getRequestFailure(error: unknown): RequestFailure {
  return typeof error === 'object' && error !== null && 'kind' in error
    ? (error as RequestFailure)
    : { kind: 'server' };
}

/** Returns the server's error code for a 4xx response. */
export function getRefusalCode(error: unknown): string | null {
  const failure = getRequestFailure(error);
  return failure.kind === 'refused' ? failure.code : null;
}
