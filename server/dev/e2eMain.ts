import { once } from 'node:events';
import { runMain } from '../src/runMain.js';
import { startDevServer } from './devServer.js';
import { seedDatabase } from './seed/index.js';
import { createTemporaryResources } from './temporaryResources.js';

// Forked by each end-to-end worker: a seeded temporary database, a free port and no job timers.
await runMain(async () => {
  const { dispose, ...resources } = await createTemporaryResources();
  try {
    const disconnection = once(process, 'disconnect');
    const { context } = await startDevServer({
      ...resources,
      port: 0,
      logLevel: 'error',
    });
    await seedDatabase(context);
    process.send?.(context.settings.publicUrl);
    await disconnection;
    await context.pool.end();
  } finally {
    await dispose();
  }
  process.exit(0);
});
