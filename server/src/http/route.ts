import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { User } from '../features/accounts/user.js';
import type { Language } from '../localization.js';
import { parseInput } from './validation.js';

/**
 * public: the session is not read. optional: guests and signed-in users.
 * member: any signed-in user. appraiser: the appraiser role only.
 */
export type Access = 'public' | 'optional' | 'member' | 'appraiser';

type UserFor<RouteAccess extends Access> = RouteAccess extends
  'member' | 'appraiser'
  ? User
  : User | null;

export interface RouteCall<RouteUser = User | null> {
  context: AppContext;
  user: RouteUser;
  language: Language;
  request: Request;
  response: Response;
}

interface RouteDescription {
  /** Also the name of the app's generated endpoint. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax: /listings/{id}. */
  path: string;
  summary: string;
  /** The app's cache tags: a GET provides them and any other method invalidates them. */
  tags: string[];
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Parses a multipart body with one `file` field, after authorization. */
  uploadParser?: RequestHandler;
  /** Defaults to 200, or to 204 without `response`. */
  status?: number;
  /** The JSON response. Properties outside this schema are removed before sending. */
  response?: z.ZodType;
  /** Media types of a response that the handler sends itself (file, redirect). */
  rawContentTypes?: string[];
}

export interface Route extends RouteDescription {
  execute(call: RouteCall): Promise<unknown>;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.rawContentTypes ? 200 : 204);
}

export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodUndefined,
  Result extends z.ZodType = z.ZodVoid,
>(
  definition: RouteDescription & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    response?: Result;
    handle(
      call: RouteCall<UserFor<RouteAccess>> & {
        params: z.output<Params>;
        query: z.output<Query>;
        body: z.output<Body>;
      },
    ): Promise<z.input<Result>> | z.input<Result>;
  },
): Route {
  const { handle, params, query, body } = definition;
  return {
    ...definition,
    // The router has enforced `access`, and an input without a schema is not used by its handler.
    execute: async call =>
      handle({
        ...call,
        user: call.user as UserFor<RouteAccess>,
        params: (params &&
          parseInput(params, call.request.params)) as z.output<Params>,
        query: (query &&
          parseInput(query, call.request.query)) as z.output<Query>,
        body: (body && parseInput(body, call.request.body)) as z.output<Body>,
      }),
  };
}
