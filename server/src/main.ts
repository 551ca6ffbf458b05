import { once } from 'node:events';
import { promisify } from 'node:util';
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
import { vendorGateways } from './gateways/vendorGateways.js';
import { startJobs } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { runMain } from './runMain.js';
import { createKeyring } from './security/keyring.js';
import { systemClock } from './time/clock.js';

await runMain(async () => {
  loadEnvironmentFile();
  const environment = parseEnvironment(productionEnvironmentSchema);
  const checkout = parseEnvironment(checkoutEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  await applyMigrations(environment.DATABASE_URL);

  const context: AppContext = {
    pool: createPool(environment.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    keyring: createKeyring(environment.ENCRYPTION_KEY),
    fileStorage: createDiskStorage(environment.MEDIA_DIRECTORY),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    ...vendorGateways,
    settings: {
      publicUrl: environment.PUBLIC_URL.replace(/\/$/, ''),
      appLinkPrefix: 'carchi://',
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      customerCenterPhone: environment.CUSTOMER_CENTER_PHONE,
      checkout,
    },
  };

  const server = createApp(context).listen(environment.PORT);
  await once(server, 'listening');
  const stopJobs = startJobs(context, jobs);
  logger.info({ address: server.address() }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([promisify(server.close).call(server), stopJobs()]);
  await context.pool.end();
});
