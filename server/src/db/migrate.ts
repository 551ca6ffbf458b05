import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { connectClient } from './pool.js';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies pending migrations in one transaction and returns their names. Concurrent callers wait. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(migration => migration.name);
  } finally {
    await client.end();
  }
}
