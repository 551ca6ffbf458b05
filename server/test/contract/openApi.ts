import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';

type Content = Record<string, { schema: object }>;

export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  parameters?: Array<{ name: string; in: 'path' | 'query' }>;
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations: Operation[] = Object.entries<object>(
  document.paths,
).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method,
    path,
  })),
);

// Strict mode rejects OpenAPI's own keywords, such as `discriminator`.
const ajv = new Ajv({ strict: false });
ajvFormats.default(ajv);
ajv.addSchema(document, 'openapi');

function getValidator({ path, method }: Operation, responseKey: string) {
  const pointer = ['paths', path, method, 'responses', responseKey]
    .concat('content', 'application/json', 'schema')
    .map(key => encodeURIComponent(key.replaceAll('/', '~1')))
    .join('/');
  return ajv.getSchema(`openapi#/${pointer}`)!;
}

/** Returns how `response` departs from the description of `operation`, or null. A 5xx status is a violation. */
export function findViolation(
  operation: Operation,
  { status, type, body }: Response,
): string | null {
  if (status >= 500) {
    return `status ${status}`;
  }
  const responseKey = status >= 400 ? 'default' : String(status);
  const description = operation.responses[responseKey];
  if (description === undefined) {
    return `undocumented status ${status}`;
  }
  if (description.content === undefined) {
    return type === '' ? null : `undocumented content for status ${status}`;
  }
  if (!(type in description.content)) {
    return `undocumented content type "${type}" for status ${status}`;
  }
  if (type !== 'application/json') {
    return null;
  }
  const validate = getValidator(operation, responseKey);
  return validate(body) ? null : ajv.errorsText(validate.errors);
}
