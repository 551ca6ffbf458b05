import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';
import { createSignedInUser } from '../dev/createUser.js';
import { createDevContext } from '../dev/devContext.js';
import { createAdjustableClock } from '../dev/fakes/clock.js';
import { runCommand, runJob } from '../dev/runCommand.js';
import { createTemporaryResources } from '../dev/temporaryResources.js';
import { createApp } from '../src/app.js';
import { createLogger } from '../src/logger.js';

/** Wednesday 10 March 2027, 12:00 in Korea. */
export const TEST_START_TIME = '2027-03-10T03:00:00Z';

/**
 * Serves the API for the current test from an empty database, with fake gateways and a stopped clock.
 * `overrides` replaces context entries, such as `{ smsGateway: null }`.
 */
export async function startTestServer({
  now = TEST_START_TIME,
  ...overrides
} = {}) {
  const { dispose, ...resources } = await createTemporaryResources(
    inject('templateUrl'),
  );
  const context = {
    ...createDevContext({
      ...resources,
      publicUrl: 'https://api.example.com',
      appLinkPrefix: 'carchi://',
      clock: createAdjustableClock(() => Date.parse(now)),
      logger: createLogger('error'),
    }),
    ...overrides,
  };
  const httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await context.pool.end();
    await dispose();
  });

  /** Returns a supertest agent with its own client address. */
  function createClient(token?: string) {
    const clientAddress = `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
    const client = supertest
      .agent(httpServer)
      .set('X-Forwarded-For', clientAddress);
    return token ? client.auth(token, { type: 'bearer' }) : client;
  }

  return {
    ...resources,
    context,
    clock: context.clock,
    guest: createClient(),
    createClient,
    /** Returns `{ user, token, client }` for a new member. */
    async signIn(userOverrides = {}) {
      const { user, token } = await createSignedInUser(context, userOverrides);
      return { user, token, client: createClient(token) };
    },
    runJob: (jobName: string) => runJob(context, jobName),
    runCommand: (...commandArguments: string[]) =>
      runCommand(context, commandArguments),
  };
}
