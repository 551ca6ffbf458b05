import { randomBytes } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import {
  baseEnvironmentSchema,
  ENVIRONMENT_FILE,
  loadEnvironmentFile,
  parseEnvironment,
  secretEnvironmentSchema,
} from '../src/config.js';
import { jobs } from '../src/features/index.js';
import { startJobs } from '../src/jobs/scheduler.js';
import { runMain } from '../src/runMain.js';
import { startDevServer } from './devServer.js';
import { seedAppraiserJobs } from './seed/appraiserJobs.js';
import { seedDatabase } from './seed/index.js';

/** Stores a generated key in .env, so restarts and the operator CLI decrypt the same data. */
function ensureEncryptionKey(): Buffer {
  if (process.env.ENCRYPTION_KEY === undefined) {
    process.env.ENCRYPTION_KEY = randomBytes(32).toString('base64');
    appendFileSync(
      ENVIRONMENT_FILE,
      `\nENCRYPTION_KEY=${process.env.ENCRYPTION_KEY}\n`,
      { mode: 0o600 },
    );
  }
  return parseEnvironment(secretEnvironmentSchema).ENCRYPTION_KEY;
}

await runMain(async () => {
  loadEnvironmentFile();
  const environment = parseEnvironment(baseEnvironmentSchema);
  const { context } = await startDevServer({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    encryptionKey: ensureEncryptionKey(),
    port: environment.PORT,
    logLevel: 'warn',
  });
  await seedDatabase(context);
  // Not a seed step: the end-to-end tests run those, and expect every slot to be free.
  await seedAppraiserJobs(context);
  startJobs(context, jobs);
  console.log(`API: ${context.settings.publicUrl}`);
});
