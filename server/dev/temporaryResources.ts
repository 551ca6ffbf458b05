import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  baseEnvironmentSchema,
  loadEnvironmentFile,
  parseEnvironment,
} from '../src/config.js';
import {
  dropDatabase,
  ensureDatabase,
  replaceDatabaseName,
} from './databases.js';

/** Creates a uniquely named database on the DATABASE_URL server, a media directory and a key. */
export async function createTemporaryResources(templateUrl?: string) {
  loadEnvironmentFile();
  const serverUrl = parseEnvironment(baseEnvironmentSchema).DATABASE_URL;
  const databaseUrl = replaceDatabaseName(
    serverUrl,
    `carchi_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl, templateUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'carchi-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    encryptionKey: randomBytes(32),
    async dispose() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
