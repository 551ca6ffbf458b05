import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createApp } from '../src/app.js';
import { applyMigrations } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { createControlRouter } from './controlRouter.js';
import { ensureDatabase } from './databases.js';
import { createDevContext } from './devContext.js';
import { createAdjustableClock } from './fakes/clock.js';

interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  encryptionKey: Buffer;
  port: number;
  logLevel: string;
}

/** Creates and migrates the database, then serves the API with fake gateways and the /dev controls. */
export async function startDevServer({
  port,
  logLevel,
  ...options
}: DevServerOptions) {
  await ensureDatabase(options.databaseUrl);
  await applyMigrations(options.databaseUrl);

  const server = createServer().listen(port);
  await once(server, 'listening');
  const context = createDevContext({
    ...options,
    publicUrl: `http://localhost:${(server.address() as AddressInfo).port}`,
    appLinkPrefix: 'carchi://',
    clock: createAdjustableClock(Date.now),
    logger: createLogger(logLevel),
  });
  server.on(
    'request',
    express()
      .use('/dev', createControlRouter(context))
      .use(context.connectedCarService.router)
      .use(createApp(context)),
  );
  return { context, server };
}
