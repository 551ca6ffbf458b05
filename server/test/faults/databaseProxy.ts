import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to `databaseUrl`, which simulates an outage without affecting PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isHanging = false;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', chunk => isHanging || destination.write(chunk));
    source.on('error', () => undefined);
    source.on('close', () => destination.destroy());
  }

  const proxy = createServer(client => {
    const upstream = connect(Number(port || 5432), hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxy.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  /** Closes every connection and refuses new ones. */
  function refuseConnections() {
    proxy.close();
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(refuseConnections);

  return {
    url: proxyUrl.href,
    refuseConnections,
    /** Keeps connections open and discards their data. */
    discardData() {
      isHanging = true;
    },
    async restoreService() {
      isHanging = false;
      if (!proxy.listening) {
        await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
      }
    },
  };
}
