import { randomUUID } from 'node:crypto';

export const BUSINESS = { businessNo: '1234567891', company: '한빛렌터카' };

/** Returns the response, whatever its status. */
export function postInquiry({ client }, overrides = {}) {
  return client.post('/corporate-inquiries').send({
    ...BUSINESS,
    idempotencyKey: randomUUID(),
    contactPhone: '02-555-0123',
    vehicleCount: 12,
    direction: 'buy',
    ...overrides,
  });
}
