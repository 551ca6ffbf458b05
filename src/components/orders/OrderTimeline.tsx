import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Order } from '../../services/api/generated';
import {
  countCompletedOrderSteps,
  getOrderStatus,
  ORDER_STEPS,
} from '../../utils/orderProgress';
import { Timeline, type TimelineStep } from '../ui';

/** The recorded events with their times, then the steps that remain. */
export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const pastSteps = order.events.map(({ state, createdAt }): TimelineStep => {
    const isCancellation = state === 'cancelled';
    const name = isCancellation ? getOrderStatus(order).name : state;
    return {
      title: t(`orders.steps.${name}`),
      detail: formatDate(createdAt, 'dayTime'),
      status: isCancellation ? 'terminated' : 'complete',
    };
  });
  const remainingStates = order.isOpen
    ? ORDER_STEPS.slice(countCompletedOrderSteps(order.state))
    : [];
  const remainingSteps = remainingStates.map((state, index): TimelineStep => ({
    title: t(`orders.nextSteps.${state}`),
    status: index === 0 ? 'current' : 'upcoming',
  }));
  return <Timeline steps={[...pastSteps, ...remainingSteps]} />;
}
