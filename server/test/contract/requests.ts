import type { startTestServer } from '../testServer.js';
import type { Operation } from './openApi.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Account = Awaited<ReturnType<TestServer['signIn']>>;
export type Client = Account['client'];

export interface RequestInput {
  params?: Record<string, unknown>;
  /** An array is sent as a repeated key. */
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer;
}

/** A value that is written to the URL without percent-encoding. */
export class RawUrlText {
  constructor(readonly text: string) {}
}

function encodeUrlValue(value: unknown): string {
  if (value instanceof RawUrlText) {
    return value.text;
  }
  const text =
    typeof value === 'string' ? value : String(JSON.stringify(value));
  // The round trip through UTF-8 replaces lone surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(text).toString());
}

export function buildUrl(
  { path }: Operation,
  { params = {}, query = {} }: RequestInput,
): string {
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeUrlValue(params[name]),
  );
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map(item => `${name}=${encodeUrlValue(item)}`),
    );
  return pairs.length === 0 ? pathname : `${pathname}?${pairs.join('&')}`;
}

export function sendRequest(
  client: Client,
  operation: Operation,
  input: RequestInput,
) {
  const request = client[operation.method](buildUrl(operation, input));
  if (input.file !== undefined) {
    return request.attach('file', input.file, 'photo.jpg');
  }
  return input.body === undefined
    ? request
    : request.type('json').send(JSON.stringify(input.body));
}

export async function resetRateLimits({ context }: TestServer): Promise<void> {
  await context.pool.query('DELETE FROM rate_limits');
}
