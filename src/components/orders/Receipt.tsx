import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { DepositPayment, Order } from '../../services/api/generated';
import { Card, Column, Divider, Section, ValueRow } from '../ui';

function PaymentRows({ payment }: { payment: DepositPayment }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { channel, paymentRef, receivedAt, refundedAt } = payment;
  const rows = {
    paidBy: t(`checkout.deposit.${channel}`),
    paidAt: receivedAt && formatDate(receivedAt, 'dayTime'),
    reference: paymentRef,
    refundedAt: refundedAt && formatDate(refundedAt, 'dayTime'),
  };
  return (
    <>
      <Divider />
      <Column gap="sm">
        {(Object.keys(rows) as Array<keyof typeof rows>).map(name => {
          const value = rows[name];
          return value ? (
            <ValueRow
              key={name}
              label={t(`orders.receipt.${name}`)}
              value={value}
            />
          ) : null;
        })}
      </Column>
    </>
  );
}

/** Titled as a receipt only once money has been received. */
export function Receipt({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDate, formatExactPrice } = useFormat();
  const { instalment } = order;
  const payments = order.payments.filter(({ receivedAt }) => receivedAt);
  return (
    <Section
      isCompact
      title={t(`orders.receipt.${payments.length > 0 ? 'title' : 'summary'}`)}
    >
      <Card>
        <Column gap="sm">
          <ValueRow label={t('orders.receipt.number')} value={order.number} />
          <ValueRow
            label={t('orders.receipt.date')}
            value={formatDate(order.createdAt, 'date')}
          />
          <ValueRow
            label={t('orders.receipt.method')}
            value={t(`checkout.method.${order.method}`)}
          />
        </Column>
        <Divider />
        <Column gap="sm">
          <ValueRow
            isEmphasized
            label={t('checkout.quote.price')}
            value={formatExactPrice(order.priceKrw)}
          />
          <ValueRow
            label={t('checkout.deposit.title')}
            value={formatExactPrice(order.depositKrw)}
          />
          <ValueRow
            label={t(`checkout.quote.${instalment ? 'financed' : 'balance'}`)}
            value={formatExactPrice(order.balanceKrw)}
          />
          {instalment && (
            <>
              <ValueRow
                label={t('checkout.quote.term')}
                value={t('checkout.quote.termOption', {
                  months: instalment.termMonths,
                  apr: instalment.aprPct,
                })}
              />
              <ValueRow
                label={t('checkout.quote.monthly')}
                value={formatExactPrice(instalment.monthlyKrw)}
              />
              <ValueRow
                label={t('checkout.quote.totalInterest')}
                value={formatExactPrice(instalment.totalInterestKrw)}
              />
            </>
          )}
        </Column>
        {payments.map(payment => (
          <PaymentRows key={payment.channel} payment={payment} />
        ))}
      </Card>
    </Section>
  );
}
