import path from 'node:path';
import { importHistory } from '../../src/features/history/importService.js';
import type { DevContext } from '../devContext.js';

/** Reports for 12가3456 (normal), 34나5678 (seized) and 56다7890 (mortgaged). */
export async function seedHistoryReports(context: DevContext): Promise<void> {
  await importHistory(context, path.join(import.meta.dirname, 'history.csv'));
}
