import { readdir } from 'node:fs/promises';
import pg from 'pg';

/** Returns the rows of every table, with all columns as text. */
export async function readAllTables({
  context: { pool },
}): Promise<Record<string, string[]>> {
  const { rows: tables } = await pool.query(
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' ORDER BY 1`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `SELECT stored_row::text AS text FROM ${pg.escapeIdentifier(name)} stored_row`,
    );
    rowsByTable[name] = rows.map(row => row.text);
  }
  return rowsByTable;
}

export async function findStoredValues(server, values: string[]) {
  const databaseText = Object.values(await readAllTables(server))
    .flat()
    .join('\n');
  return values.filter(value => databaseText.includes(value));
}

export async function listMediaFiles({ mediaDirectory }) {
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();
}
