import { DAY_MS } from '../../src/time/clock.js';
import { createEnvironment } from '../processes/environment.js';
import { startServerProcess } from '../processes/serverProcess.js';
import { startSmtpServer } from '../processes/smtpServer.js';
import { startTestServer } from '../testServer.js';

const INSTANCE_APPLICATION_NAME = 'carchi-fault-instance';

/** A test server for preparing and reading data. Instances use the system clock, so its clock starts there. */
export function startFixtureServer({ daysAgo = 0 } = {}) {
  const now = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return startTestServer({ now });
}

/** Runs the production entry as a separate process on the database of `server`. */
export async function startInstance(server) {
  const smtp = await startSmtpServer();
  return startServerProcess(['--import', 'tsx', 'src/main.ts'], {
    ...createEnvironment({ ...server, smtpUrl: smtp.url }),
    PGAPPNAME: INSTANCE_APPLICATION_NAME,
  });
}

/** Ends the connections of the instances to the database of `server`, and no others. */
export function terminateInstanceConnections(server) {
  return server.context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [INSTANCE_APPLICATION_NAME],
  );
}

/** True when a connection to the database of `server` is waiting for a lock. */
export async function hasBlockedConnection(server) {
  const { rowCount } = await server.context.pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}
