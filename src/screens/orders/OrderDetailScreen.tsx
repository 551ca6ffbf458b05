import Headset from 'lucide-react-native/icons/headset';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { CancelOrderSheet } from '../../components/orders/CancelOrderSheet';
import { CardPaymentSheet } from '../../components/orders/CardPaymentSheet';
import { DepositDue } from '../../components/orders/DepositDue';
import { OrderRecord } from '../../components/orders/OrderRecord';
import { OrderSkeleton } from '../../components/orders/Skeletons';
import { OrderStatusBadge } from '../../components/orders/OrderStatusBadge';
import {
  Button,
  Column,
  IconButton,
  PageHeading,
  QueryView,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import { useBrowseCarsAction } from '../../hooks/useOpenBuyTab';
import { getCardPaymentState, useOrderQuery } from '../../hooks/useOrders';
import type { RootScreenProps } from '../../navigation/types';
import type { DepositChannel, Order } from '../../services/api/generated';
import { getOrderStatus } from '../../utils/orderProgress';

export function OrderDetailScreen({
  navigation,
  route,
}: RootScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const browseCarsAction = useBrowseCarsAction();
  const { query, deadlineMs } = useOrderQuery(route.params.orderId);
  const { callCustomerCenter } = useCustomerCenter();
  const [chosenChannel, setChosenChannel] = useState<DepositChannel>();
  const [openSheet, setOpenSheet] = useState<'card' | 'cancel' | null>(
    route.params.opensCardSheet ? 'card' : null,
  );
  const closeSheet = () => setOpenSheet(null);
  const scrollRef = useRef<ScrollView>(null);
  const state = query.currentData?.state;

  // A new state shows in the heading, and Cancel is at the other end of the screen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [state]);

  function getChannel(order: Order): DepositChannel {
    return order.paymentOptions?.cards.length
      ? (chosenChannel ?? order.depositChannel)
      : 'transfer';
  }

  function renderFooter(order: Order) {
    if (order.state === 'cancelled') {
      return order.listing.state === 'available' ? (
        <Button
          label={t('orders.viewCar')}
          onPress={() =>
            navigation.navigate('CarDetail', { listingId: order.listing.id })
          }
        />
      ) : (
        <Button {...browseCarsAction} />
      );
    }
    const cardState = getCardPaymentState(order);
    const isProcessing = cardState === 'processing';
    const label = t(cardState ? 'orders.card.retry' : 'orders.card.open');
    return (
      getChannel(order) === 'card' && (
        <SubmitButton
          label={isProcessing ? t('orders.card.waiting') : label}
          isBusy={isProcessing}
          onPress={() => setOpenSheet('card')}
        />
      )
    );
  }

  function renderContent(order: Order) {
    const isChargePending =
      order.state === 'pending' && getCardPaymentState(order) === 'processing';
    const headingKey = isChargePending
      ? 'orders.payment.processing'
      : (`orders.status.${getOrderStatus(order).name}` as const);
    const options = order.paymentOptions;
    return (
      <>
        <Column align="flex-start">
          <OrderStatusBadge order={order} />
          <PageHeading
            title={t(`${headingKey}.title`)}
            detail={t(`${headingKey}.detail`)}
          />
        </Column>
        {options && (
          <DepositDue
            order={order}
            options={options}
            deadlineMs={deadlineMs}
            channel={getChannel(order)}
            onChangeChannel={setChosenChannel}
          />
        )}
        <OrderRecord order={order} />
        {order.state === 'pending' && (
          <SubmitButton
            label={t('orders.cancel.action')}
            variant="destructive"
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        {options && openSheet === 'card' && (
          <CardPaymentSheet
            order={order}
            cards={options.cards}
            onClose={closeSheet}
          />
        )}
        {options && openSheet === 'cancel' && (
          <CancelOrderSheet orderId={order.id} onClose={closeSheet} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('orders.detailTitle')}
      headerAction={
        <IconButton
          icon={Headset}
          label={t('common.callCustomerCenter')}
          onPress={callCustomerCenter}
        />
      }
      footer={query.currentData && renderFooter(query.currentData)}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <QueryView query={query} skeleton={<OrderSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
