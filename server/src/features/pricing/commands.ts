import { InvalidArgumentError } from 'commander';
import type { RegisterCommands } from '../../cli/commandContext.js';
import { systemClock } from '../../time/clock.js';
import { getKoreaDate } from '../../time/koreaTime.js';
import { predictRows } from './bulkPrediction.js';
import { readCarRows, readObservations } from './csvFiles.js';
import {
  getBundledPriceModel,
  readModelFile,
  writeModelFile,
} from './modelFile.js';
import { activatePriceModel } from './service.js';
import { groupBy } from './statistics.js';
import {
  crossValidate,
  DEFAULT_SEED,
  FOLD_COUNT,
  measureAccuracy,
  trainPriceModel,
  type Accuracy,
} from './training.js';

const OBSERVATIONS_HELP =
  'CSV with observed_on, brand, model, generation, year, trim, fuel, mileage_km and price_krw; optionally model_ko, trim_ko, body_type and options';

function parseSeed(text: string): number {
  if (!/^\d{1,9}$/.test(text)) {
    throw new InvalidArgumentError(
      'Expected a whole number of at most 9 digits.',
    );
  }
  return Number(text);
}

function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(2)}%`;
}

function formatAccuracy({
  rowCount,
  medianAbsoluteError,
  shareWithinTenPercent,
}: Accuracy): string {
  return `median absolute error ${formatPercent(medianAbsoluteError)}, ${formatPercent(shareWithinTenPercent)} within 10%, ${rowCount} rows`;
}

export const registerPricingCommands: RegisterCommands = (
  program,
  { getContext, printLine, resolvePath },
) => {
  program
    .command('train-price-model')
    .description('Fit a new price model and activate it on running servers')
    .argument('<file>', OBSERVATIONS_HELP)
    .option(
      '--output <file>',
      'write the model as JSON instead of activating it; needs no database',
    )
    .action(async (file: string, { output }: { output?: string }) => {
      const observations = await readObservations(resolvePath(file));
      if (!output) {
        // Reports an unreachable database before the training time is spent.
        await getContext();
      }
      const { priceModel, accuracy } = trainPriceModel(observations);
      printLine(
        `Trained ${priceModel.models.length} car models on ${observations.length} rows.`,
      );
      printLine(
        `${FOLD_COUNT}-fold cross-validation: ${formatAccuracy(accuracy)}`,
      );
      if (output) {
        await writeModelFile(resolvePath(output), priceModel);
        printLine(
          `Wrote model version ${priceModel.modelVersion} to ${output}.`,
        );
      } else {
        await activatePriceModel(await getContext(), priceModel);
        printLine(`Model version ${priceModel.modelVersion} is active.`);
      }
    });

  program
    .command('evaluate-price-model')
    .description(
      `Measure the method's error by ${FOLD_COUNT}-fold cross-validation; needs no database`,
    )
    .argument('<file>', OBSERVATIONS_HELP)
    .option(
      '--seed <number>',
      'seed of the split into folds',
      parseSeed,
      DEFAULT_SEED,
    )
    .action(async (file: string, { seed }: { seed: number }) => {
      const observations = await readObservations(resolvePath(file));
      const predictions = crossValidate(observations, seed);
      printLine(
        `${FOLD_COUNT}-fold cross-validation, seed ${seed}: ${formatAccuracy(measureAccuracy(predictions))}`,
      );
      const predictionsByModel = groupBy(
        predictions,
        ({ observation }) => observation.model,
      );
      for (const [model, modelPredictions] of [...predictionsByModel].sort(
        ([left], [right]) => left.localeCompare(right, 'en'),
      )) {
        printLine(
          `  ${model}: ${formatAccuracy(measureAccuracy(modelPredictions))}`,
        );
      }
      printLine(
        `Rows not scored because the other folds lack their model or year: ${observations.length - predictions.length}`,
      );
    });

  program
    .command('predict-prices')
    .description(
      'Print the rows as CSV with estimate_krw added; needs no database',
    )
    .argument(
      '<file>',
      'CSV with model, year and mileage_km; optionally observed_on (default: today), generation, trim, fuel and options',
    )
    .option(
      '--model <file>',
      'JSON from train-price-model --output (default: the bundled model)',
    )
    .action(async (file: string, { model }: { model?: string }) => {
      const priceModel = model
        ? readModelFile(resolvePath(model))
        : getBundledPriceModel();
      const rows = await readCarRows(
        resolvePath(file),
        getKoreaDate(systemClock.now()),
      );
      const { csv, warnings } = predictRows(priceModel, rows);
      printLine(csv);
      for (const warning of warnings) {
        console.warn(warning);
      }
    });
};
