import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import type { Order } from '../../services/api/generated';
import { Button, Card, Column, Divider, Text } from '../ui';

interface TransferInstructionsProps {
  order: Order;
  account: NonNullable<Order['paymentOptions']>['transferAccount'];
}

export function TransferInstructions({
  order,
  account,
}: TransferInstructionsProps) {
  const { t } = useTranslation();
  const { formatExactPrice, localize } = useFormat();
  const showToast = useToast();
  const bank = localize(account.bank);
  const holder = `${t('orders.transfer.holder')}: ${account.holder}`;

  function shareDetails() {
    const message = [
      `${bank} ${account.number}`,
      holder,
      formatExactPrice(order.depositKrw),
      `${t('orders.transfer.memo')}: ${order.number}`,
    ].join('\n');
    Share.share({ message }).catch(() =>
      showToast(t('orders.transfer.cannotShare'), 'negative'),
    );
  }

  return (
    <Card isLarge>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {`${t('orders.transfer.account')} · ${bank}`}
        </Text>
        <Text selectable variant="title" hasFigures>
          {account.number}
        </Text>
        <Text variant="caption" color="textSecondary">
          {holder}
        </Text>
      </Column>
      <Divider />
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t('orders.transfer.memo')}
        </Text>
        <Text selectable variant="title" color="accent" hasFigures>
          {order.number}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('orders.transfer.note')}
        </Text>
      </Column>
      <Button
        label={t('orders.transfer.share')}
        icon={ShareIcon}
        variant="secondary"
        isCompact
        onPress={shareDetails}
      />
    </Card>
  );
}
