import type { Context } from '../context.js';

/**
 * The production adapters for SMS, connected cars and card payments. While one is null,
 * GET /capabilities reports it as unavailable and the app offers the remaining path.
 */
export function createVendorGateways(): Pick<
  Context,
  'smsGateway' | 'connectedCarService' | 'paymentGateway'
> {
  return {
    smsGateway: null,
    connectedCarService: null,
    paymentGateway: null,
  };
}
