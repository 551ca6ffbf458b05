import type { Tone } from '../constants/theme';

/** The states of a successful sale, in order. */
export const SALE_STEPS = [
  'requested',
  'scheduled',
  'inspected',
  'offered',
  'accepted',
  'paid',
] as const;

type SaleState = (typeof SALE_STEPS)[number] | 'declined' | 'cancelled';
type SlotProblem = 'missed' | 'noAppraiser';

type StatusName = SaleState | SlotProblem | 'needsAccount' | 'expired';

interface SaleStatusFields {
  state: SaleState;
  slotProblem: SlotProblem | null;
  needsPayoutAccount: boolean;
  isOfferExpired: boolean;
}

const STATUS_TONES: Record<StatusName, Tone> = {
  requested: 'accent',
  scheduled: 'accent',
  inspected: 'accent',
  offered: 'positive',
  accepted: 'positive',
  paid: 'positive',
  declined: 'neutral',
  cancelled: 'neutral',
  missed: 'warning',
  noAppraiser: 'warning',
  needsAccount: 'warning',
  expired: 'neutral',
};

function getStatusName(request: SaleStatusFields): StatusName {
  if (request.isOfferExpired) {
    return 'expired';
  }
  if (request.needsPayoutAccount) {
    return 'needsAccount';
  }
  return request.slotProblem ?? request.state;
}

/** `name` is a key of `saleRequests.status`. It is more specific than `state` where the next step differs. */
export function getSaleStatus(request: SaleStatusFields) {
  const name = getStatusName(request);
  return { name, tone: STATUS_TONES[name] };
}

/** Returns 0 for a sale that was declined or cancelled. */
export function countCompletedSteps(state: SaleState): number {
  return SALE_STEPS.findIndex(step => step === state) + 1;
}

export function listRemainingSteps(state: SaleState) {
  const completedCount = countCompletedSteps(state);
  return completedCount === 0 ? [] : SALE_STEPS.slice(completedCount);
}

/** Returns a sale that awaits the seller's action, or else the one with the earliest visit. */
export function findMostUrgentSale<
  Sale extends SaleStatusFields & { slotStart: string },
>(openSales: Sale[]): Sale | undefined {
  const salesBySlot = [...openSales].sort(
    (left, right) => Date.parse(left.slotStart) - Date.parse(right.slotStart),
  );
  return (
    salesBySlot.find(
      sale =>
        sale.state === 'offered' || sale.slotProblem || sale.needsPayoutAccount,
    ) ?? salesBySlot[0]
  );
}
