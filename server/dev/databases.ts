import pg from 'pg';
import { connectClient } from '../src/db/pool.js';

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
) {
  const client = await connectClient(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database named by `databaseUrl` unless it exists, as a copy of `templateUrl` when given. */
export async function ensureDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    const templateName = templateUrl
      ? getDatabaseName(templateUrl)
      : 'template0';
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}
