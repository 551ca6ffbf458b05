import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { DepositPayment } from '../../services/api/generated';
import { Notice } from '../ui';

const TONES = {
  processing: 'accent',
  declined: 'negative',
  failed: 'negative',
  refund_due: 'accent',
  refunded: 'positive',
} as const;

/** Renders nothing for a deposit that is paid or has not been attempted. */
export function PaymentNotice({
  state,
  amountKrw,
}: {
  state: DepositPayment['state'] | undefined;
  amountKrw: number;
}) {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormat();
  if (state === undefined || state === 'paid') {
    return null;
  }
  return (
    <Notice
      tone={TONES[state]}
      title={t(`orders.payment.${state}.title`)}
      message={t(`orders.payment.${state}.detail`, {
        amount: formatExactPrice(amountKrw),
      })}
    />
  );
}
