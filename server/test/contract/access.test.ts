import { expect, test } from 'vitest';
import { createApp } from '../../src/app.js';
import { createReservation } from '../factories/orders.js';
import { startTestServer } from '../testServer.js';
import { setVerifiedBusiness } from '../../src/features/accounts/userService.js';
import { BUSINESS } from '../factories/corporate.js';
import { ACCESS_RULES, CALLERS, type Caller } from './accessRules.js';
import { createValidRequest } from './fixtures/index.js';
import { findViolation, operations } from './openApi.js';
import { sendRequest, type Account, type TestServer } from './requests.js';

interface RouterLayer {
  route?: { path: string; methods: Record<string, boolean> };
  handle: { stack?: RouterLayer[] };
}

function listMountedRoutes(layers: RouterLayer[]): string[] {
  return layers.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map(
          method => `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
        )
      : listMountedRoutes(handle.stack ?? []),
  );
}

async function createCorporateMember(server: TestServer): Promise<Account> {
  const member = await server.signIn({ accountType: 'corporate' });
  const { pool } = server.context;
  await setVerifiedBusiness(pool, member.user.id, BUSINESS.businessNo);
  return member;
}

async function getClient(server: TestServer, caller: Caller, owner: Account) {
  switch (caller) {
    case 'guest':
      return server.guest;
    case 'otherMember':
      return (await server.signIn()).client;
    case 'corporateMember':
      return (await createCorporateMember(server)).client;
    case 'unassignedAppraiser':
      return (await server.signIn({ role: 'appraiser' })).client;
    case 'owner':
      return owner.client;
  }
}

test('mounts exactly the operations of openapi.json', async () => {
  const { context } = await startTestServer();
  const layers = createApp(context).router.stack as unknown as RouterLayer[];

  expect(listMountedRoutes(layers).sort()).toEqual(
    operations.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

test('states an access rule for exactly the operations of openapi.json', () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(
    operations.map(({ operationId }) => operationId).sort(),
  );
});

// The owner calls last: its success shows that the others were refused a valid request.
test.each(operations)(
  '$operationId answers each caller as its access rule states',
  async operation => {
    const server = await startTestServer();
    let request = await createValidRequest(server, operation);
    const outcomes: Record<string, string | number> = {};

    for (const caller of CALLERS) {
      const client = await getClient(server, caller, request.owner);
      const response = await sendRequest(client, operation, request.input);
      const isSuccess = response.status < 400;
      outcomes[caller] =
        findViolation(operation, response) ??
        (isSuccess ? 'ok' : response.status);
      if (isSuccess && request.isSingleUse && caller !== 'owner') {
        request = await createValidRequest(server, operation);
      }
    }

    expect(outcomes).toEqual(ACCESS_RULES[operation.operationId]);
  },
);

test('keeps a reservation that another member asks to release', async () => {
  const server = await startTestServer();
  const { buyer, listing } = await createReservation(server);
  const otherMember = await server.signIn();

  await otherMember.client.delete(`/checkouts/${listing.id}`).expect(204);

  const checkout = await buyer.client.get(`/checkouts/${listing.id}`);
  expect(checkout.body.status).toBe('active');
});
