import { InvalidArgumentError } from 'commander';
import type { RegisterCommands } from '../../cli/commandContext.js';
import { createTextSchema } from '../../http/validation.js';
import { rebuildRollups } from './eventService.js';
import { importTrends, removeImportedTrends } from './importService.js';

const MAXIMUM_SOURCE_LENGTH = 60;

function parseSource(input: string): string {
  const result = createTextSchema(1, MAXIMUM_SOURCE_LENGTH).safeParse(input);
  if (!result.success) {
    throw new InvalidArgumentError(
      `Expected 1 to ${MAXIMUM_SOURCE_LENGTH} printable characters.`,
    );
  }
  return result.data;
}

export const registerTrendCommands: RegisterCommands = (
  program,
  { getContext, printLine, resolvePath },
) => {
  program
    .command('import-trends')
    .description(
      'Load monthly figures, replacing each month and metric in the file',
    )
    .argument('<file>', 'CSV with the columns month, model, metric, value')
    .requiredOption(
      '--source <name>',
      'origin of the figures, shown to users',
      parseSource,
    )
    .action(async (file: string, { source }: { source: string }) => {
      const { figureCount, months, replacedSources } = await importTrends(
        await getContext(),
        resolvePath(file),
        source,
      );
      printLine(
        `Imported ${months[0]} to ${months.at(-1)} from "${source}" (months: ${months.length}, figures: ${figureCount})`,
      );
      for (const replacedSource of replacedSources) {
        printLine(`Replaced earlier figures from "${replacedSource}"`);
      }
    });

  program
    .command('remove-trends')
    .description(
      "Remove a source's imported months, so that the marketplace's own counts show again",
    )
    .requiredOption('--source <name>', 'as given to import-trends', parseSource)
    .action(async ({ source }: { source: string }) => {
      const monthCount = await removeImportedTrends(await getContext(), source);
      printLine(`Removed the import from "${source}" (months: ${monthCount})`);
    });

  program
    .command('rebuild-trends')
    .description('Recompute the trend rollups from the recorded events')
    .action(async () => {
      const correctedCount = await rebuildRollups(await getContext());
      printLine(`Rebuilt the trend rollups: ${correctedCount} corrected`);
    });
};
