import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../testServer.js';
import { createValidRequest } from './fixtures/index.js';
import {
  applyMutation,
  createMutationArbitrary,
  listBoundaryMutations,
} from './mutations.js';
import { findViolation, operations } from './openApi.js';
import { SEED } from './seed.js';
import { resetRateLimits, sendRequest } from './requests.js';

const RANDOM_RUN_COUNT = Number(process.env.CONTRACT_RUN_COUNT ?? 12);

const operationsWithFields = operations.filter(
  ({ parameters, requestBody }) =>
    parameters?.length || requestBody?.content['application/json'],
);

test.each(operationsWithFields)(
  '$operationId keeps to its contract when one field is malformed',
  async operation => {
    const server = await startTestServer();
    let request = await createValidRequest(server, operation);
    const { params, query } = request.input;
    // A parameter that the fixture omits would never be mutated.
    expect(Object.keys({ ...params, ...query }).sort()).toEqual(
      (operation.parameters ?? []).map(({ name }) => name).sort(),
    );
    const examples = listBoundaryMutations(request.input);

    await fc.assert(
      fc.asyncProperty(
        createMutationArbitrary(request.input),
        async mutation => {
          const response = await sendRequest(
            request.owner.client,
            operation,
            applyMutation(request.input, mutation),
          );

          expect(findViolation(operation, response)).toBeNull();
          // Either status would mean that the field was never read.
          expect([401, 429]).not.toContain(response.status);

          if (operation.method !== 'get') {
            await resetRateLimits(server);
          }
          if (response.ok && request.isSingleUse) {
            request = await createValidRequest(server, operation);
          }
        },
      ),
      {
        seed: SEED,
        examples: examples.map(mutation => [mutation]),
        numRuns: examples.length + RANDOM_RUN_COUNT,
        endOnFailure: true,
      },
    );
  },
);
