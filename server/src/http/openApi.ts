import {
  OpenApiGeneratorV3,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorBodySchema } from './errors.js';
import { getSuccessStatus, type Access, type Route } from './route.js';

const binarySchema = z.string().meta({ format: 'binary' });

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, { session: [] }],
  member: [{ session: [] }],
  appraiser: [{ session: [] }],
};

function describeRequestBody({ body, uploadParser }: Route) {
  if (uploadParser) {
    return {
      required: true,
      content: {
        'multipart/form-data': { schema: z.object({ file: binarySchema }) },
      },
    };
  }
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeResponseContent({ response, rawContentTypes }: Route) {
  if (response) {
    return { 'application/json': { schema: response } };
  }
  return (
    rawContentTypes &&
    Object.fromEntries(
      rawContentTypes.map(type => [type, { schema: binarySchema }]),
    )
  );
}

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path,
      summary: route.summary,
      tags: route.tags,
      security: SECURITY_BY_ACCESS[route.access],
      'x-access': route.access,
      request: {
        params: route.params,
        query: route.query,
        body: describeRequestBody(route),
      },
      responses: {
        [getSuccessStatus(route)]: {
          description: 'Success',
          content: describeResponseContent(route),
        },
        default: {
          description: 'Error',
          content: { 'application/json': { schema: errorBodySchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV3(registry.definitions).generateDocument({
    openapi: '3.0.3',
    info: { title: 'Carchi API', version: '1.0.0' },
  });
}
