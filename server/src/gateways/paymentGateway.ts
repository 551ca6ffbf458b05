export type ChargeResult =
  { status: 'succeeded'; paymentRef: string } | { status: 'declined' };

export type ChargeStatus = ChargeResult | { status: 'pending' | 'notFound' };

/**
 * Charges deposits. The gateway authenticates the cardholder, so no card number reaches this server.
 * A rejected promise means that the outcome is unknown. docs/orders.md states the full contract.
 */
export interface PaymentGateway {
  /**
   * Idempotent per `orderId`: once a charge has succeeded, every call returns it and charges nothing.
   * `cardCode` is the affiliated card that the buyer chose.
   */
  charge(
    orderId: string,
    amountKrw: number,
    cardCode: string,
  ): Promise<ChargeResult>;
  /** Returns the successful charge of `orderId`, or else the status of its latest attempt. */
  getChargeStatus(orderId: string): Promise<ChargeStatus>;
  /** Refunds the whole successful charge of `orderId`. Idempotent. */
  refundCharge(orderId: string): Promise<void>;
}
