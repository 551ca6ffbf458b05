export const ORDER_STATES = [
  'pending',
  'deposit_paid',
  'contracted',
  'delivered',
  'cancelled',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const ACTORS = ['buyer', 'operator', 'system'] as const;
export type Actor = (typeof ACTORS)[number];

/** Every permitted state change, with the actors that can make it. `applyTransition` refuses any other. */
const TRANSITIONS: Record<OrderState, Partial<Record<OrderState, Actor[]>>> = {
  pending: {
    deposit_paid: ['buyer', 'operator'],
    cancelled: ['buyer', 'operator', 'system'],
  },
  deposit_paid: { contracted: ['operator'], cancelled: ['operator'] },
  contracted: { delivered: ['operator'], cancelled: ['operator'] },
  delivered: {},
  cancelled: {},
};

export function canTransition(
  from: OrderState,
  to: OrderState,
  actor: Actor,
): boolean {
  return TRANSITIONS[from][to]?.includes(actor) ?? false;
}

export function isOpenState(state: OrderState): boolean {
  return Object.keys(TRANSITIONS[state]).length > 0;
}

export const OPEN_STATES = ORDER_STATES.filter(isOpenState);

/** The only `system` event is the cancellation of an order whose reservation expired. */
export interface OrderEvent {
  state: OrderState;
  actor: Actor;
  createdAt: Date;
}

export const PAYMENT_METHODS = ['instalment', 'card', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const DEPOSIT_CHANNELS = ['card', 'transfer'] as const;
export type DepositChannel = (typeof DEPOSIT_CHANNELS)[number];

/** processing: the outcome of a charge is unknown. failed: the gateway has no record of it. */
export const PAYMENT_STATES = [
  'processing',
  'declined',
  'failed',
  'paid',
  'refund_due',
  'refunded',
] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export function isReceivedState(state: PaymentState): boolean {
  return state === 'paid' || state === 'refund_due' || state === 'refunded';
}
