import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { routes } from './features/index.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createNotFoundError } from './http/errors.js';
import { createRequestLogging } from './http/requestLogging.js';
import { createRouter } from './http/router.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.use(createRequestLogging(context.logger));
  app.use(helmet());
  app.use(createRouter(context, routes));
  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
