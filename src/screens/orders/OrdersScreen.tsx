import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ClosedOrderCard } from '../../components/orders/ClosedOrderCard';
import { OrderProgressCard } from '../../components/orders/OrderProgressCard';
import { OrderListSkeleton } from '../../components/orders/Skeletons';
import {
  Column,
  EmptyState,
  QueryView,
  Screen,
  Text,
} from '../../components/ui';
import { useBrowseCarsAction } from '../../hooks/useOpenBuyTab';
import { useOrdersQuery } from '../../hooks/useOrders';
import type { OrderSummary } from '../../services/api/generated';

export function OrdersScreen() {
  const { t } = useTranslation();
  const query = useOrdersQuery();
  const browseCarsAction = useBrowseCarsAction();

  function renderOrders(orders: OrderSummary[]) {
    if (orders.length === 0) {
      return (
        <EmptyState
          icon={ReceiptText}
          title={t('orders.empty.title')}
          detail={t('orders.empty.detail')}
          action={browseCarsAction}
        />
      );
    }
    const openOrders = orders.filter(order => order.isOpen);
    const closedOrders = orders.filter(order => !order.isOpen);
    return (
      <>
        {openOrders.length > 0 && (
          <Column gap="sm">
            <Text role="heading" variant="overline">
              {t('orders.open')}
            </Text>
            {openOrders.map(order => (
              <OrderProgressCard key={order.id} order={order} />
            ))}
          </Column>
        )}
        {closedOrders.length > 0 && (
          <Column gap="sm">
            <Text role="heading" variant="overline" color="textTertiary">
              {t('orders.closed')}
            </Text>
            {closedOrders.map(order => (
              <ClosedOrderCard key={order.id} order={order} />
            ))}
          </Column>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('orders.title')}
      onRefresh={query.isUninitialized ? undefined : query.refetch}
    >
      <QueryView query={query} skeleton={<OrderListSkeleton />}>
        {renderOrders}
      </QueryView>
    </Screen>
  );
}
