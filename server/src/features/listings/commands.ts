import { InvalidArgumentError, Option } from 'commander';
import type { RegisterCommands } from '../../cli/commandContext.js';
import { parsePlate } from '../../input-rules/plate.js';
import {
  brandSchema,
  fuelSchema,
  type Brand,
  type Fuel,
} from '../pricing/schemas.js';
import { getChecklist } from './checklist.js';
import { getListingDetail } from './detailService.js';
import { importListing } from './importService.js';
import { withdrawListing } from './inventoryService.js';
import type { ListingDetail } from './schemas.js';

function parsePlateArgument(input: string): string {
  const plate = parsePlate(input);
  if (plate === null) {
    throw new InvalidArgumentError('Expected a plate such as 12가3456.');
  }
  return plate;
}

function formatListing({
  plate,
  year,
  model,
  priceKrw,
  market,
  diagnosis,
}: ListingDetail): string {
  const marketPrice = market?.marketPriceKrw.toLocaleString('en') ?? 'unknown';
  return `${plate}, ${year} ${model}, ${priceKrw.toLocaleString('en')} KRW (market ${marketPrice}), ${diagnosis.passedCount}/${diagnosis.itemTotal} passed`;
}

export const registerListingCommands: RegisterCommands = (
  program,
  { getContext, printLine, resolvePath },
) => {
  program
    .command('import-listing')
    .description("Put a car on sale, or replace its plate's listing")
    .argument(
      '<manifest>',
      'JSON file; photo and audio paths are relative to it',
    )
    .option('--relist', 'allow a plate that has been sold')
    .action(async (manifest: string, { relist }: { relist?: true }) => {
      const context = await getContext();
      const { id, isUpdate } = await importListing(
        context,
        resolvePath(manifest),
        { canRelist: relist === true },
      );
      printLine(
        `${isUpdate ? 'Updated' : 'Created'} listing ${id}: ${formatListing(await getListingDetail(context, id, null))}`,
      );
    });

  program
    .command('withdraw-listing')
    .description('Take an available car off sale; import-listing restores it')
    .argument('<plate>', 'number plate', parsePlateArgument)
    .action(async (plate: string) => {
      await withdrawListing(await getContext(), plate);
      printLine(`Withdrew ${plate}`);
    });

  program
    .command('print-checklist')
    .description(
      'Print the diagnosis items: category, code, English name and Korean name, tab-separated',
    )
    .addOption(
      new Option('--brand <brand>')
        .choices(brandSchema.options)
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--fuel <fuel>')
        .choices(fuelSchema.options)
        .makeOptionMandatory(),
    )
    .action(({ brand, fuel }: { brand: Brand; fuel: Fuel }) => {
      for (const category of getChecklist(brand, fuel)) {
        for (const { code, name } of category.items) {
          printLine([category.code, code, name.en, name.ko].join('\t'));
        }
      }
    });
};
