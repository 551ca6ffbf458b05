import { Argument, Option } from 'commander';
import type { RegisterCommands } from '../../cli/commandContext.js';
import { formatTable } from '../../cli/formatTable.js';
import type { Context } from '../../context.js';
import { parseDeposit } from '../../input-rules/deposit.js';
import { formatAddress } from '../districts/service.js';
import { cancelOrder } from './checkoutService.js';
import {
  advanceOrder,
  getOrderByNumber,
  listOrdersByState,
  listRefundsDue,
  recordRefund,
} from './operatorService.js';
import { recordDeposit } from './paymentService.js';
import type { OrderRow } from './queries.js';
import {
  OPEN_STATES,
  ORDER_STATES,
  type DepositChannel,
  type OrderState,
} from './states.js';

const DEPOSIT_MESSAGES = {
  paid: 'deposit confirmed',
  refund_due:
    'it was no longer awaiting a deposit, so the transfer is a refund due',
  duplicate: 'its transfer was already recorded, and nothing changed',
};

function formatMethod({ method, instalment }: OrderRow): string {
  return instalment
    ? `${method} ${instalment.termMonths} x ${instalment.monthlyKrw}`
    : method;
}

async function formatOrders(context: Context, states: readonly OrderState[]) {
  const orders = await listOrdersByState(context, states);
  return formatTable(
    [
      'number',
      'state',
      'car',
      'listing_id',
      'price_krw',
      'method',
      'deposit_krw',
      'deposit_by',
      'created_at',
      'phone',
      'address',
    ],
    orders.map(({ order, listing }) => [
      order.number,
      order.state,
      `${listing.year} ${listing.model}`,
      listing.id,
      order.priceKrw,
      formatMethod(order),
      order.depositKrw,
      order.depositChannel,
      order.createdAt.toISOString(),
      order.delivery?.contactPhone,
      order.delivery && formatAddress(order.delivery).ko,
    ]),
  );
}

async function formatRefundsDue(context: Context) {
  const refunds = await listRefundsDue(context);
  return formatTable(
    ['number', 'amount_krw', 'paid_by', 'reference', 'received_at', 'phone'],
    refunds.map(({ order, payment }) => [
      order.number,
      order.depositKrw,
      payment.channel,
      payment.paymentRef,
      payment.receivedAt?.toISOString(),
      order.delivery?.contactPhone,
    ]),
  );
}

function checkAmount({ number, depositKrw }: OrderRow, amount: string): void {
  const range = { minimumKrw: depositKrw, maximumKrw: depositKrw };
  if (parseDeposit(amount, range) === null) {
    throw new Error(
      `The deposit of order ${number} is ${depositKrw} KRW, but --amount is "${amount}"`,
    );
  }
}

export const registerOrderCommands: RegisterCommands = (
  program,
  { getContext, printLine },
) => {
  const addOrderCommand = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument('<number>', 'order number, which is also the transfer memo');

  program
    .command('list-orders')
    .description('Print the open orders as tab-separated values, oldest first')
    .addOption(
      new Option('--state <state>', 'print the orders in this state').choices(
        ORDER_STATES,
      ),
    )
    .addOption(
      new Option('--refunds-due', 'print the deposits to refund').conflicts(
        'state',
      ),
    )
    .action(async (options: { state?: OrderState; refundsDue?: boolean }) => {
      const context = await getContext();
      const states = options.state ? [options.state] : OPEN_STATES;
      printLine(
        options.refundsDue
          ? await formatRefundsDue(context)
          : await formatOrders(context, states),
      );
    });

  addOrderCommand('confirm-deposit', 'Record the bank transfer of a deposit')
    .option(
      '--amount <won>',
      'amount received; refused unless it is the deposit',
    )
    .option('--reference <text>', "the bank's reference, shown on the receipt")
    .action(
      async (
        number: string,
        { amount, reference }: { amount?: string; reference?: string },
      ) => {
        const context = await getContext();
        const order = await getOrderByNumber(context, number);
        if (amount !== undefined) {
          checkAmount(order, amount);
        }
        const outcome = await recordDeposit(
          context,
          order.id,
          'transfer',
          reference ?? null,
        );
        printLine(`Order ${number}: ${DEPOSIT_MESSAGES[outcome]}`);
      },
    );

  addOrderCommand('advance-order', 'Record the contract or the delivery')
    .addArgument(
      new Argument('<state>', 'new state').choices(['contracted', 'delivered']),
    )
    .action(async (number: string, state: 'contracted' | 'delivered') => {
      const context = await getContext();
      const order = await getOrderByNumber(context, number);
      await advanceOrder(context, order.id, state);
      printLine(`Order ${number}: ${state}`);
    });

  addOrderCommand(
    'cancel-order',
    'Cancel an undelivered order; a paid deposit becomes a refund due',
  ).action(async (number: string) => {
    const context = await getContext();
    const order = await getOrderByNumber(context, number);
    await cancelOrder(context, order.id, 'operator');
    printLine(`Order ${number}: cancelled`);
  });

  addOrderCommand('mark-refunded', 'Record that a transfer has been sent back')
    .option('--card', "record a refund made in the gateway's console instead")
    .action(async (number: string, options: { card?: boolean }) => {
      const context = await getContext();
      const channel: DepositChannel = options.card ? 'card' : 'transfer';
      const order = await getOrderByNumber(context, number);
      await recordRefund(context, order, channel);
      printLine(`Order ${number}: ${channel} deposit refunded`);
    });
};
