import {
  baseEnvironmentSchema,
  loadEnvironmentFile,
  parseEnvironment,
} from '../config.js';
import { runMain } from '../runMain.js';
import { applyMigrations } from './migrate.js';

await runMain(async () => {
  loadEnvironmentFile();
  const migrationNames = await applyMigrations(
    parseEnvironment(baseEnvironmentSchema).DATABASE_URL,
  );
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'No pending migrations',
  );
});
