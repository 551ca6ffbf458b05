import type { Tone } from '../constants/theme';

/** The states of a successful order, in order. */
export const ORDER_STEPS = [
  'pending',
  'deposit_paid',
  'contracted',
  'delivered',
] as const;

type OrderState = (typeof ORDER_STEPS)[number] | 'cancelled';

const STATUS_TONES: Record<OrderState, Tone> = {
  pending: 'warning',
  deposit_paid: 'accent',
  contracted: 'accent',
  delivered: 'positive',
  cancelled: 'neutral',
};

/** `name` is a key of `orders.status`. */
export function getOrderStatus(order: {
  state: OrderState;
  isExpired: boolean;
}) {
  const name = order.isExpired ? ('expired' as const) : order.state;
  return { name, tone: STATUS_TONES[order.state] };
}

/** Returns 0 for a cancelled order. */
export function countCompletedOrderSteps(state: OrderState): number {
  return ORDER_STEPS.findIndex(step => step === state) + 1;
}
