import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { getCardPaymentState } from '../../hooks/useOrders';
import type { DepositChannel, Order } from '../../services/api/generated';
import { Column, Row, Text } from '../ui';
import { AmountCard } from './AmountCard';
import { CountdownBadge, CountdownBar } from './Countdown';
import { DepositChannelControl } from './DepositChannelControl';
import { PaymentNotice } from './PaymentNotice';
import { TransferInstructions } from './TransferInstructions';

interface DepositDueProps {
  order: Order;
  options: NonNullable<Order['paymentOptions']>;
  deadlineMs: number;
  channel: DepositChannel;
  onChangeChannel(channel: DepositChannel): void;
}

/** What a pending order still needs: the amount, the time left and the way to pay. */
export function DepositDue({
  order,
  options,
  deadlineMs,
  channel,
  onChangeChannel,
}: DepositDueProps) {
  const { t } = useTranslation();
  const { formatDate, formatExactPrice } = useFormat();
  const cardState = getCardPaymentState(order);
  // A transfer buyer is not offered the card, since their transfer may already be on its way.
  const canChangeChannel =
    order.depositChannel === 'card' &&
    options.cards.length > 0 &&
    cardState !== 'processing';
  return (
    <Column>
      {channel === 'card' && cardState !== 'processing' && (
        <PaymentNotice state={cardState} amountKrw={order.depositKrw} />
      )}
      <AmountCard
        label={t(
          `checkout.deposit.${cardState === 'processing' ? 'title' : 'dueNow'}`,
        )}
        amount={formatExactPrice(order.depositKrw)}
      >
        <CountdownBar deadlineMs={deadlineMs} durationMs={order.durationMs} />
        <Row justify="space-between" canWrap>
          <Text variant="label">
            {t('orders.payBy', { time: formatDate(order.expiresAt, 'time') })}
          </Text>
          <CountdownBadge deadlineMs={deadlineMs} />
        </Row>
      </AmountCard>
      {canChangeChannel && (
        <DepositChannelControl value={channel} onChange={onChangeChannel} />
      )}
      {channel === 'transfer' && (
        <TransferInstructions order={order} account={options.transferAccount} />
      )}
    </Column>
  );
}
