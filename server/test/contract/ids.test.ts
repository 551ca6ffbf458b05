import { expect, test } from 'vitest';
import { createPendingOrder, fetchOrder } from '../factories/orders.js';
import { uploadPhoto } from '../factories/photos.js';
import { createDueSale, putInspection } from '../factories/inspections.js';
import { MINUTE_MS } from '../../src/time/clock.js';
import { startTestServer } from '../testServer.js';

test('reconciles a lost charge that was requested with an upper-case order ID', async () => {
  const server = await startTestServer();
  const purchase = await createPendingOrder(server);
  server.context.paymentGateway.setNextOutcome('timeout');
  await purchase.buyer.client
    .post(`/orders/${purchase.order.id.toUpperCase()}/card-payment`)
    .send({ cardCode: 'drive' })
    .expect(200);

  server.clock.advance(MINUTE_MS);
  await server.runJob('reconcilePayments');

  expect((await fetchOrder(purchase)).state).toBe('deposit_paid');
});

test('keeps an inspection photo that a correction names in upper case', async () => {
  const server = await startTestServer();
  const sale = await createDueSale(server);
  const { id } = await uploadPhoto(sale.appraiser.client);
  await putInspection(sale, { photoIds: [id] }).expect(200);

  const response = await putInspection(sale, {
    photoIds: [id.toUpperCase()],
  }).expect(200);

  expect(response.body.inspection.findings.photos).toMatchObject([{ id }]);
});
