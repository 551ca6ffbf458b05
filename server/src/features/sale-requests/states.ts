export const SALE_STATES = [
  'requested',
  'scheduled',
  'inspected',
  'offered',
  'accepted',
  'declined',
  'paid',
  'cancelled',
] as const;
export type SaleState = (typeof SALE_STATES)[number];

/** Every permitted state change. `applyTransition` refuses any other. */
const TRANSITIONS: Record<SaleState, SaleState[]> = {
  requested: ['scheduled', 'cancelled'],
  // Back to `requested` after a reschedule, a missed visit or the appraiser's deactivation.
  scheduled: ['inspected', 'requested', 'cancelled'],
  inspected: ['offered'],
  offered: ['accepted', 'declined'],
  accepted: ['paid'],
  declined: [],
  paid: [],
  cancelled: [],
};

export function canTransition(from: SaleState, to: SaleState): boolean {
  return TRANSITIONS[from].includes(to);
}

export function isOpenState(state: SaleState): boolean {
  return TRANSITIONS[state].length > 0;
}

export function isAwaitingVisit(state: SaleState): boolean {
  return state === 'requested' || state === 'scheduled';
}

export const OPEN_STATES = SALE_STATES.filter(isOpenState);

export const ACTORS = ['seller', 'appraiser', 'operator', 'system'] as const;

/** Distinguishes the causes of an event where its state has more than one. */
export const EVENT_REASONS = [
  'rescheduled',
  'visitMissed',
  'appraiserDeactivated',
  'expired',
] as const;

export interface SaleEvent {
  state: SaleState;
  actor: (typeof ACTORS)[number];
  /** The user behind a `seller` or `appraiser` event. */
  actorId?: string;
  reason?: (typeof EVENT_REASONS)[number];
  createdAt: Date;
}
