import path from 'node:path';
import { Command } from 'commander';
import {
  baseEnvironmentSchema,
  loadEnvironmentFile,
  parseEnvironment,
  secretEnvironmentSchema,
} from '../config.js';
import type { Context } from '../context.js';
import { applyMigrations } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { createDiskStorage } from '../gateways/fileStorage.js';
import { createVendorGateways } from '../gateways/vendorGateways.js';
import { createLogger } from '../logger.js';
import { runMain } from '../runMain.js';
import { createKeyring } from '../security/keyring.js';
import { systemClock } from '../time/clock.js';
import { registerAllCommands } from './program.js';

async function createCliContext(): Promise<Context> {
  const environment = parseEnvironment(baseEnvironmentSchema);
  const logger = createLogger('warn', process.stderr);
  await applyMigrations(environment.DATABASE_URL);
  return {
    // Imports and rebuilds can exceed the server's statement timeout.
    pool: createPool(environment.DATABASE_URL, logger, {
      statement_timeout: 0,
      allowExitOnIdle: true,
    }),
    clock: systemClock,
    logger,
    // Read on use, because most commands do not need ENCRYPTION_KEY.
    get keyring() {
      return createKeyring(
        parseEnvironment(secretEnvironmentSchema).ENCRYPTION_KEY,
      );
    },
    fileStorage: createDiskStorage(environment.MEDIA_DIRECTORY),
    ...createVendorGateways(),
  };
}

await runMain(async () => {
  loadEnvironmentFile();
  let context: Promise<Context> | undefined;
  await registerAllCommands(new Command(), {
    getContext: () => (context ??= createCliContext()),
    printLine: console.log,
    // npm changes to the package directory and records the original one in INIT_CWD.
    resolvePath: filePath =>
      path.resolve(process.env.INIT_CWD ?? '.', filePath),
  }).parseAsync();
});
