import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { OrderSummary } from '../../services/api/generated';
import {
  countCompletedOrderSteps,
  getOrderStatus,
  ORDER_STEPS,
} from '../../utils/orderProgress';
import { ProgressCard } from '../ui';
import { CarThumbnail } from './OrderedCar';

export function OrderProgressCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatPrice } = useFormat();
  const { formatName } = useVehicleText();
  const { name, tone } = getOrderStatus(order);
  return (
    <ProgressCard
      statusLabel={t(`orders.status.${name}.label`)}
      tone={tone}
      title={t(`orders.status.${name}.title`)}
      subject={formatName(order.listing)}
      picture={<CarThumbnail listing={order.listing} />}
      highlight={
        order.state === 'pending'
          ? t('orders.payBy', { time: formatDate(order.expiresAt, 'time') })
          : formatPrice(order.priceKrw)
      }
      completedCount={countCompletedOrderSteps(order.state)}
      stepCount={ORDER_STEPS.length}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
