import { createTemporaryResources } from '../dev/temporaryResources.js';
import { applyMigrations } from '../src/db/migrate.js';

/** Migrates one template database, which each test copies. */
export default async function createTemplateDatabase(project) {
  const { databaseUrl, dispose } = await createTemporaryResources();
  await applyMigrations(databaseUrl).catch(async error => {
    await dispose();
    throw error;
  });
  project.provide('templateUrl', databaseUrl);
  return dispose;
}
