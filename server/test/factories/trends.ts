import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../src/context.js';
import { runInTransaction } from '../../src/db/transaction.js';
import {
  recordTransaction,
  type ListingView,
} from '../../src/features/trends/eventService.js';
import { getKoreaInstant } from '../../src/time/koreaTime.js';

/** A view by a new viewer, from a new address, of a new Grandeur listing. */
export function buildView(overrides: Partial<ListingView> = {}): ListingView {
  return {
    listingId: randomUUID(),
    model: 'Grandeur',
    viewerId: randomUUID(),
    clientAddress: randomUUID(),
    ...overrides,
  };
}

/** Records delivered orders at 09:00 in Korea on `date`. */
export async function createSales(
  context: Context,
  date: string,
  countsByModel: Record<string, number>,
): Promise<void> {
  await runInTransaction(context.pool, async transaction => {
    for (const [model, count] of Object.entries(countsByModel)) {
      for (let index = 0; index < count; index += 1) {
        await recordTransaction(transaction, {
          kind: 'order',
          id: randomUUID(),
          model,
          occurredAt: getKoreaInstant(date, 9),
        });
      }
    }
  });
}

/** Runs `import-trends` on a file of `rows` below the standard header. */
export async function importTrendRows(
  server,
  rows: string[],
  source = 'Sales report',
): Promise<string> {
  const filePath = path.join(server.mediaDirectory, `${randomUUID()}.csv`);
  await writeFile(filePath, ['month,model,metric,value', ...rows].join('\n'));
  return server.runCommand('import-trends', filePath, '--source', source);
}

/** Reads a ranking after the one-second cache has expired. */
export async function fetchTrends(
  { guest, clock },
  query: Record<string, string> = {},
) {
  clock.advance(1000);
  const response = await guest.get('/insights/trends').query(query).expect(200);
  return response.body;
}

export function getValuesByModel(trends): Record<string, number> {
  return Object.fromEntries(
    trends.items.map(({ model, value }) => [model, value]),
  );
}
