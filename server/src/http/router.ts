import { promisify } from 'node:util';
import express, { type Request, type Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { findSessionUser } from '../features/accounts/sessionService.js';
import type { User } from '../features/accounts/user.js';
import { getRequestLanguage } from './errorHandler.js';
import { createForbiddenError, createUnauthenticatedError } from './errors.js';
import { getSuccessStatus, type Access, type Route } from './route.js';

const parseJsonBody = express.json({ limit: '64kb' });

export function getBearerToken(request: Request): string | null {
  return /^Bearer (\S+)$/.exec(request.get('Authorization') ?? '')?.[1] ?? null;
}

async function authorizeRequest(
  context: AppContext,
  request: Request,
  access: Access,
): Promise<User | null> {
  const token = getBearerToken(request);
  if (access === 'public' || (access === 'optional' && token === null)) {
    return null;
  }
  const user = token === null ? null : await findSessionUser(context, token);
  if (user === null) {
    throw createUnauthenticatedError();
  }
  if (access === 'appraiser' && user.role !== 'appraiser') {
    throw createForbiddenError();
  }
  return user;
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    const bodyParser = route.uploadParser ?? (route.body && parseJsonBody);
    const parseBody = bodyParser && promisify(bodyParser);
    const responseSchema = route.response && z.compile(route.response);

    router[route.method](
      route.path.replace(/\{(\w+)\}/g, ':$1'),
      async (request, response) => {
        const user = await authorizeRequest(context, request, route.access);
        await parseBody?.(request, response);
        response.set(
          'Cache-Control',
          route.access === 'public' && route.method === 'get'
            ? 'no-cache'
            : 'no-store',
        );
        const result = await route.execute({
          context,
          user,
          language: getRequestLanguage(request),
          request,
          response,
        });
        if (responseSchema) {
          response
            .status(getSuccessStatus(route))
            .json(responseSchema.parse(result));
        } else if (!route.rawContentTypes) {
          response.status(getSuccessStatus(route)).end();
        }
      },
    );
  }
  return router;
}
