import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern rather than the URL, which can contain a plate or a consent code. */
export function createRequestLogging(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.set('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs,
      });
    });
    next();
  };
}
