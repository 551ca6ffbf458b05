import { once } from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../time/clock.js';

const SERVER_OPTIONS = {
  headersTimeout: 15 * SECOND_MS,
  // Long enough for an 8 MB photo over a slow mobile connection.
  requestTimeout: 120 * SECOND_MS,
  // Longer than the 60 s of common load balancers, so that the proxy closes an idle connection first.
  keepAliveTimeout: 65 * SECOND_MS,
  connectionsCheckingInterval: 5 * SECOND_MS,
};
const SOCKET_INACTIVITY_TIMEOUT_MS = 60 * SECOND_MS;
const DRAIN_POLL_INTERVAL_MS = 50;

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

/** `stop` refuses new connections, awaits the responses in progress, then closes every connection. */
export async function startHttpServer(
  handleRequest: RequestListener,
  address: { host?: string; port: number },
) {
  const activeResponses = new Set<ServerResponse>();
  const server = createServer(SERVER_OPTIONS, (request, response) => {
    activeResponses.add(response);
    response.on('close', () => activeResponses.delete(response));
    if (!server.listening) {
      disableKeepAlive(response);
    }
    handleRequest(request, response);
  });
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  await once(server.listen(address), 'listening');

  return {
    address: server.address(),
    async stop(): Promise<void> {
      server.close();
      activeResponses.forEach(disableKeepAlive);
      while (activeResponses.size > 0) {
        await sleep(DRAIN_POLL_INTERVAL_MS);
      }
      server.closeAllConnections();
    },
  };
}
