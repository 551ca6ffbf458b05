import { randomBytes } from 'node:crypto';
import type {
  ChargeResult,
  ChargeStatus,
  PaymentGateway,
} from '../../src/gateways/paymentGateway.js';
import { GatewayTimeoutError } from '../../src/gateways/withTimeout.js';

/** timeout: the card is charged and the response is lost. unreachable: the request never arrives. */
export type ChargeOutcome = 'approve' | 'decline' | 'timeout' | 'unreachable';

/** The fake declines this card whatever the outcome, so a decline can be tried on a phone. */
export const DECLINED_CARD_CODE = 'declined';

/** A card gateway that keeps its charges in memory. */
export function createFakePaymentGateway() {
  const statuses = new Map<string, ChargeStatus>();
  const charges: Array<{
    orderId: string;
    amountKrw: number;
    isRefunded: boolean;
  }> = [];
  let nextOutcome: ChargeOutcome = 'approve';

  function settleCharge(
    orderId: string,
    amountKrw: number,
    isDeclined: boolean,
  ): ChargeResult {
    const status = statuses.get(orderId);
    if (status?.status === 'succeeded') {
      return status;
    }
    const result: ChargeResult = isDeclined
      ? { status: 'declined' }
      : {
          status: 'succeeded',
          paymentRef: randomBytes(5).toString('hex').toUpperCase(),
        };
    statuses.set(orderId, result);
    if (!isDeclined) {
      charges.push({ orderId, amountKrw, isRefunded: false });
    }
    return result;
  }

  const gateway: PaymentGateway = {
    async charge(orderId, amountKrw, cardCode) {
      const outcome = nextOutcome;
      nextOutcome = 'approve';
      if (outcome === 'unreachable') {
        throw new GatewayTimeoutError('Simulated loss of the request');
      }
      const result = settleCharge(
        orderId,
        amountKrw,
        outcome === 'decline' || cardCode === DECLINED_CARD_CODE,
      );
      if (outcome === 'timeout') {
        throw new GatewayTimeoutError('Simulated loss of the response');
      }
      return result;
    },
    getChargeStatus: async orderId =>
      statuses.get(orderId) ?? { status: 'notFound' },
    async refundCharge(orderId) {
      const charge = charges.find(entry => entry.orderId === orderId);
      if (charge) {
        charge.isRefunded = true;
      }
    },
  };

  return {
    ...gateway,
    /** The successful charges, oldest first. */
    charges,
    /** Applies to the next `charge` call only. */
    setNextOutcome(outcome: ChargeOutcome) {
      nextOutcome = outcome;
    },
  };
}
