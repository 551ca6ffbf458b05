import type { RegisterCommands } from '../../cli/commandContext.js';
import { importHistory } from './importService.js';

export const registerHistoryCommands: RegisterCommands = (
  program,
  { getContext, printLine, resolvePath },
) => {
  program
    .command('import-history')
    .description(
      "Load history reports, replacing each plate's report unless the stored one is newer",
    )
    .argument('<file>', 'CSV with one record per row; see docs/history.md')
    .action(async (file: string) => {
      const { storedCount, skippedCount } = await importHistory(
        await getContext(),
        resolvePath(file),
      );
      printLine(
        `Imported history reports (stored: ${storedCount}, skipped as older than the stored report: ${skippedCount})`,
      );
    });
};
