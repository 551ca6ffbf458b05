import { useTranslation } from 'react-i18next';
import type { CheckoutFormState } from '../../hooks/useCheckoutForm';
import { useFormat } from '../../hooks/useFormat';
import {
  Column,
  Divider,
  FailureNotice,
  LoadingState,
  PickerField,
  Skeleton,
  Text,
  ValueRow,
} from '../ui';
import { AmountCard } from './AmountCard';

const UNKNOWN_AMOUNT = '–';

/** The server's figures for the chosen deposit. The layout stays while the deposit is being retyped. */
export function QuoteSummary({
  priceKrw,
  state: { quoteQuery, depositKrw, method, termMonths, setTermMonths },
}: {
  priceKrw: number;
  state: CheckoutFormState;
}) {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormat();
  const quote = quoteQuery.data;
  const isCurrent = quote?.depositKrw === depositKrw;
  const formatQuoted = (amountKrw: number) =>
    isCurrent ? formatExactPrice(amountKrw) : UNKNOWN_AMOUNT;

  if (quoteQuery.isError && !isCurrent) {
    return (
      <FailureNotice error={quoteQuery.error} onRetry={quoteQuery.refetch} />
    );
  }
  if (!quote) {
    return (
      depositKrw !== null && (
        <LoadingState>
          <Skeleton height={220} radius="cardLarge" />
        </LoadingState>
      )
    );
  }

  const instalment = quote.instalments.find(
    option => option.termMonths === termMonths,
  );
  if (method !== 'instalment' || !instalment) {
    return (
      <AmountCard
        label={t('checkout.quote.balance')}
        amount={formatQuoted(quote.balanceKrw)}
      >
        <Divider />
        <Column gap="sm">
          <ValueRow
            label={t('checkout.quote.price')}
            value={formatExactPrice(priceKrw)}
          />
          <ValueRow
            label={t('checkout.deposit.title')}
            value={formatQuoted(-quote.depositKrw)}
          />
        </Column>
      </AmountCard>
    );
  }
  return (
    <Column>
      <PickerField
        label={t('checkout.quote.term')}
        value={termMonths}
        onChange={setTermMonths}
        options={quote.instalments.map(option => ({
          value: option.termMonths,
          label: t('checkout.quote.termOption', {
            months: option.termMonths,
            apr: option.aprPct,
          }),
        }))}
      />
      <AmountCard
        label={t('checkout.quote.monthly')}
        amount={formatQuoted(instalment.monthlyKrw)}
      >
        <Divider />
        <Column gap="sm">
          <ValueRow
            label={t('checkout.quote.financed')}
            value={formatQuoted(quote.balanceKrw)}
          />
          <ValueRow
            label={t('checkout.quote.apr')}
            value={`${instalment.aprPct}%`}
          />
          <ValueRow
            label={t('checkout.quote.totalInterest')}
            value={formatQuoted(instalment.totalInterestKrw)}
          />
        </Column>
      </AmountCard>
      <Text variant="caption" color="textTertiary">
        {t('checkout.quote.note')}
      </Text>
    </Column>
  );
}
