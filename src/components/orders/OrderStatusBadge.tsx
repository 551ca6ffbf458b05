import { useTranslation } from 'react-i18next';
import type { OrderSummary } from '../../services/api/generated';
import { getOrderStatus } from '../../utils/orderProgress';
import { Badge } from '../ui';

export function OrderStatusBadge({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { name, tone } = getOrderStatus(order);
  return <Badge label={t(`orders.status.${name}.label`)} tone={tone} />;
}
