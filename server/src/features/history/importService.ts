import type { Context } from '../../context.js';
import {
  acquireTransactionLock,
  runInTransaction,
} from '../../db/transaction.js';
import { getKoreaDate } from '../../time/koreaTime.js';
import { readReportFile } from './reportFile.js';
import { saveHistoryReports } from './service.js';

const BATCH_SIZE = 1000;

/** Stores every report of the file in one transaction, skipping those older than the stored report. */
export async function importHistory(context: Context, filePath: string) {
  const reports = await readReportFile(
    filePath,
    getKoreaDate(context.clock.now()),
  );
  return runInTransaction(context.pool, async transaction => {
    // Two imports that list the same plates in different orders would deadlock.
    await acquireTransactionLock(transaction, 'import-history');
    let storedCount = 0;
    for (let index = 0; index < reports.length; index += BATCH_SIZE) {
      storedCount += await saveHistoryReports(
        transaction,
        reports.slice(index, index + BATCH_SIZE),
      );
    }
    return { storedCount, skippedCount: reports.length - storedCount };
  });
}
