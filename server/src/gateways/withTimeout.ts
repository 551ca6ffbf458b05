// Shorter than the app's 15 s request timeout, so the user receives the server's message.
export const GATEWAY_TIMEOUT_MS = 10_000;

export class GatewayTimeoutError extends Error {}

/** Rejects when `operation` is still pending after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new GatewayTimeoutError(`Gateway call exceeded ${timeoutMs} ms`),
        ),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
