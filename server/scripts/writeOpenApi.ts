import { writeFileSync } from 'node:fs';
import { routes } from '../src/features/index.js';
import { createOpenApiDocument } from '../src/http/openApi.js';

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
