import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat';
import type { OrderSummary } from '../../services/api/generated';
import { Card, Row, Text } from '../ui';
import { OrderedCarRow } from './OrderedCar';
import { OrderStatusBadge } from './OrderStatusBadge';

export function ClosedOrderCard({ order }: { order: OrderSummary }) {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row justify="space-between" canWrap>
        <OrderStatusBadge order={order} />
        <Text variant="caption" color="textSecondary">
          {formatDate(order.createdAt, 'date')}
        </Text>
      </Row>
      <OrderedCarRow listing={order.listing} priceKrw={order.priceKrw} />
    </Card>
  );
}
