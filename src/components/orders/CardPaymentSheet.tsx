import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { getCardPaymentState } from '../../hooks/useOrders';
import { useToast } from '../../hooks/useToast';
import {
  usePayDepositByCardMutation,
  type AffiliatedCard,
  type Order,
} from '../../services/api/generated';
import {
  Column,
  FailureNotice,
  IconTile,
  OptionRow,
  Sheet,
  SubmitButton,
  Text,
} from '../ui';
import { AmountCard } from './AmountCard';
import { PaymentNotice } from './PaymentNotice';

interface CardPaymentSheetProps {
  order: Order;
  cards: AffiliatedCard[];
  onClose(): void;
}

export function CardPaymentSheet({
  order,
  cards,
  onClose,
}: CardPaymentSheetProps) {
  const { t } = useTranslation();
  const { formatExactPrice, localize } = useFormat();
  const showToast = useToast();
  const [cardCode, setCardCode] = useState(cards[0]?.code ?? '');
  const [payDeposit, payment] = usePayDepositByCardMutation();
  const amount = formatExactPrice(order.depositKrw);

  async function confirmPayment() {
    const { data } = await payDeposit({ id: order.id, body: { cardCode } });
    const state = data && getCardPaymentState(data);
    if (state === 'paid') {
      showToast(t('orders.card.done'));
    }
    if (data && state !== 'declined') {
      onClose();
    }
  }

  const footer = (
    <>
      <PaymentNotice
        state={
          payment.isSuccess ? getCardPaymentState(payment.data) : undefined
        }
        amountKrw={order.depositKrw}
      />
      <FailureNotice error={payment.error} />
      <SubmitButton
        label={t('orders.card.confirm', { amount })}
        isBusy={payment.isLoading}
        onPress={confirmPayment}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('orders.card.title')}
      footer={footer}
      onClose={onClose}
    >
      <AmountCard label={t('checkout.deposit.dueNow')} amount={amount} />
      <Column gap="xs" role="radiogroup" aria-label={t('orders.card.choose')}>
        {cards.map(({ code, name }) => (
          <OptionRow
            key={code}
            label={localize(name)}
            leading={
              <IconTile
                icon={CreditCard}
                tone={code === cardCode ? 'accent' : 'neutral'}
                size={36}
              />
            }
            isSelected={code === cardCode}
            onPress={() => setCardCode(code)}
          />
        ))}
      </Column>
      <Text variant="caption" color="textSecondary">
        {t('orders.card.note')}
      </Text>
    </Sheet>
  );
}
