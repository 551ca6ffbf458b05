export type ChargeResult =
  { status: 'succeeded'; paymentRef: string } | { status: 'declined' };

export interface PaymentGateway {
  /** Idempotent per `orderId`: a repeated call returns the first successful charge. */
  charge(orderId: string, amountKrw: number): Promise<ChargeResult>;
}
