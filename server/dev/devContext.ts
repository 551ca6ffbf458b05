import type { Logger } from 'pino';
import type { AppContext } from '../src/context.js';
import { createPool } from '../src/db/pool.js';
import { createDiskStorage } from '../src/gateways/fileStorage.js';
import { createKeyring } from '../src/security/keyring.js';
import { fakeCheckoutSettings } from './fakes/checkoutSettings.js';
import type { AdjustableClock } from './fakes/clock.js';
import { createFakeConnectedCarService } from './fakes/connectedCar.js';
import { createOutbox } from './fakes/outbox.js';
import { createFakePaymentGateway } from './fakes/paymentGateway.js';

interface DevContextOptions {
  databaseUrl: string;
  mediaDirectory: string;
  encryptionKey: Buffer;
  publicUrl: string;
  appLinkPrefix: string;
  clock: AdjustableClock;
  logger: Logger;
}

/** The dependencies of the dev server and of the tests: real PostgreSQL and disk, fake gateways. */
export function createDevContext(options: DevContextOptions) {
  const { clock, logger, publicUrl, appLinkPrefix } = options;
  const outbox = createOutbox(({ recipient, code }) =>
    logger.warn(`One-time code for ${recipient}: ${code}`),
  );
  return {
    pool: createPool(options.databaseUrl, logger),
    clock,
    logger,
    keyring: createKeyring(options.encryptionKey),
    fileStorage: createDiskStorage(options.mediaDirectory),
    mailer: outbox,
    smsGateway: outbox,
    connectedCarService: createFakeConnectedCarService(publicUrl),
    paymentGateway: createFakePaymentGateway(),
    // One trusted proxy lets each test choose its client address with X-Forwarded-For.
    settings: {
      publicUrl,
      appLinkPrefix,
      trustedProxyCount: 1,
      customerCenterPhone: '02-0000-0000',
      checkout: fakeCheckoutSettings,
    },
  } satisfies AppContext;
}

export type DevContext = ReturnType<typeof createDevContext>;
