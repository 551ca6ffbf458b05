import type { RegisterCommands } from '../../cli/commandContext.js';
import { parseInput } from '../../http/validation.js';
import { BANK_NAMES } from '../../input-rules/payoutAccount.js';
import { payoutConfirmationSchema } from './schemas.js';
import {
  confirmPayout,
  listPendingPayouts,
  type PendingPayout,
} from './service.js';

function formatPayoutColumns({
  request,
  seller,
  vehicle,
  storedAccount,
}: PendingPayout) {
  const account = storedAccount?.account;
  return {
    sale_id: request.id,
    account_revision: storedAccount?.revision,
    amount_krw: request.finalOfferKrw,
    bank: account && `${account.bankCode} ${BANK_NAMES[account.bankCode].en}`,
    account_number: account?.number,
    holder: account?.holder,
    // A tab or line break in a typed name would otherwise forge a column or a row.
    seller: seller?.name.replace(/\s+/g, ' '),
    seller_phone: seller?.phone,
    car: `${vehicle.year} ${vehicle.model}`,
    plate: vehicle.plate,
    accepted_at: request.updatedAt.toISOString(),
    account_updated_at: storedAccount?.updatedAt.toISOString(),
  };
}

export const registerPayoutCommands: RegisterCommands = (
  program,
  { getContext, printLine },
) => {
  program
    .command('list-payouts')
    .description(
      'Print the accepted sales with their full bank accounts, tab-separated, oldest first',
    )
    .action(async () => {
      const payouts = await listPendingPayouts(await getContext());
      const rows = payouts.map(formatPayoutColumns);
      const [firstRow] = rows;
      printLine(
        firstRow ? Object.keys(firstRow).join('\t') : 'No pending payouts',
      );
      for (const row of rows) {
        printLine(
          Object.values(row)
            .map(value => value ?? '-')
            .join('\t'),
        );
      }
    });

  program
    .command('confirm-payout')
    .description('Mark a sale as paid after its bank transfer')
    .argument('<sale-id>', 'sale_id from list-payouts')
    .requiredOption(
      '--account-revision <number>',
      'account_revision from list-payouts, of the account that was paid',
    )
    .action(async (id: string, options: { accountRevision: string }) => {
      const { saleId, accountRevision } = parseInput(payoutConfirmationSchema, {
        ...options,
        saleId: id,
      });
      const context = await getContext();
      printLine(
        (await confirmPayout(context, saleId, accountRevision))
          ? `Sale ${saleId} is now paid`
          : `Sale ${saleId} was already paid`,
      );
    });
};
