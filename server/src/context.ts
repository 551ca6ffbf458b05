import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { CheckoutSettings } from './features/orders/settings.js';
import type { ConnectedCarService } from './gateways/connectedCarService.js';
import type { FileStorage } from './gateways/fileStorage.js';
import type { Mailer } from './gateways/mailer.js';
import type { PaymentGateway } from './gateways/paymentGateway.js';
import type { SmsGateway } from './gateways/smsGateway.js';
import type { Keyring } from './security/keyring.js';
import type { Clock } from './time/clock.js';

/** Dependencies of services, jobs and CLI commands. A null gateway is an unavailable capability. */
export interface Context {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  keyring: Keyring;
  fileStorage: FileStorage;
  smsGateway: SmsGateway | null;
  connectedCarService: ConnectedCarService | null;
  paymentGateway: PaymentGateway | null;
}

export interface HttpSettings {
  /** Address at which clients reach this server, without a trailing slash. */
  publicUrl: string;
  /** Prefix of the app's deep links, with its trailing slash, such as `carchi://`. */
  appLinkPrefix: string;
  trustedProxyCount: number;
  customerCenterPhone: string;
  checkout: CheckoutSettings;
}

/** Dependencies of the HTTP server. */
export interface AppContext extends Context {
  mailer: Mailer;
  settings: HttpSettings;
}

/** Returns a getter that creates one value per pool, so in-memory state never crosses databases. */
export function memoizePerPool<Value>(
  createValue: (pool: Pool) => Value,
): (context: Pick<Context, 'pool'>) => Value {
  const values = new WeakMap<Pool, Value>();
  return ({ pool }) => {
    const value = values.get(pool) ?? createValue(pool);
    values.set(pool, value);
    return value;
  };
}
