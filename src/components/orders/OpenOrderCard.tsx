import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../hooks/useOrders';
import { Button, Column } from '../ui';
import { OrderProgressCard } from './OrderProgressCard';

/** The member's latest open order on Home. Renders nothing without one. */
export function OpenOrderCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrders =
    useOrdersQuery().currentData?.filter(({ isOpen }) => isOpen) ?? [];
  const [order] = openOrders;
  if (!order) {
    return null;
  }
  return (
    <Column gap="none">
      <OrderProgressCard order={order} />
      {openOrders.length > 1 && (
        <Button
          label={t('orders.seeAllOpen', { total: openOrders.length })}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Orders')}
        />
      )}
    </Column>
  );
}
