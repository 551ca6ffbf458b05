import { access, constants, mkdir } from 'node:fs/promises';
import { createApp } from './app.js';
import {
  loadEnvironmentFile,
  parseEnvironment,
  productionEnvironmentSchema,
} from './config.js';
import type { AppContext } from './context.js';
import { applyMigrations } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { jobs } from './features/index.js';
import { checkoutEnvironmentSchema } from './features/orders/settings.js';
import { createDiskStorage } from './gateways/fileStorage.js';
import { createSmtpMailer } from './gateways/mailer.js';
import { createVendorGateways } from './gateways/vendorGateways.js';
import { startHttpServer } from './http/server.js';
import { startJobs } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { runMain } from './runMain.js';
import { verifyKeyFingerprint } from './security/keyFingerprint.js';
import { createKeyring } from './security/keyring.js';
import { SECOND_MS, systemClock } from './time/clock.js';

// Below the 30 s after which common process supervisors send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

// One schema, so that a failed start names every invalid variable.
const environmentSchema = productionEnvironmentSchema.and(
  checkoutEnvironmentSchema.transform(checkout => ({ checkout })),
);

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write to ${mediaDirectory} (MEDIA_DIRECTORY)`, {
      cause,
    });
  }
}

/** The listeners stay, because Ctrl-C under `npm start` delivers the signal twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

await runMain(async () => {
  loadEnvironmentFile();
  const environment = parseEnvironment(environmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  // Node's default handler prints every property of the error, users' data included.
  process.on('uncaughtException', err => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);
  await applyMigrations(environment.DATABASE_URL);

  const context: AppContext = {
    pool: createPool(environment.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    keyring: createKeyring(environment.ENCRYPTION_KEY),
    fileStorage: createDiskStorage(environment.MEDIA_DIRECTORY),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    ...createVendorGateways(),
    settings: {
      publicUrl: environment.PUBLIC_URL.replace(/\/$/, ''),
      appLinkPrefix: 'carchi://',
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      customerCenterPhone: environment.CUSTOMER_CENTER_PHONE,
      checkout: environment.checkout,
    },
  };

  await verifyKeyFingerprint(context.pool, context.keyring);

  const stopSignal = waitForStopSignal();
  const server = await startHttpServer(createApp(context), {
    host: environment.HOST,
    port: environment.PORT,
  });
  const stopJobs = startJobs(context, jobs);
  logger.info({ address: server.address }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await Promise.all([server.stop(), stopJobs()]);
  await context.pool.end();
  logger.info('Server stopped');
  // A gateway call that has timed out can still hold its socket open.
  process.exit(0);
});
