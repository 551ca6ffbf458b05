import { expect, it, vi } from 'vitest';
import { linkConnectedCar } from '../../dev/linkConnectedCar.js';
import { createSmtpMailer } from '../../src/gateways/mailer.js';
import { createLogger } from '../../src/logger.js';
import { MINUTE_MS } from '../../src/time/clock.js';
import { EMAIL_CONTACT, PHONE_CONTACT } from '../factories/accounts.js';
import {
  createPendingOrder,
  fetchOrder,
  payByCard,
} from '../factories/orders.js';
import { startSmtpServer } from '../processes/smtpServer.js';
import { startTestServer } from '../testServer.js';

// These tests wait for the production timeouts: 8 s for SMTP and 10 s for a gateway.
vi.setConfig({ testTimeout: 180_000 });

const logger = createLogger('silent');

function hangNextCall(gateway, methodName: string) {
  vi.spyOn(gateway, methodName).mockReturnValueOnce(new Promise(() => {}));
}

it('sends a code by e-mail again after the SMTP server hung', async () => {
  const smtp = await startSmtpServer();
  const mailer = createSmtpMailer(smtp.url, 'no-reply@example.com');
  const { guest } = await startTestServer({ mailer, logger });
  const resumeReplies = smtp.suspendReplies();
  await guest.post('/auth/code').send(EMAIL_CONTACT).expect(502);

  resumeReplies();
  await guest.post('/auth/code').send(EMAIL_CONTACT).expect(200);

  expect(smtp.mails).toHaveLength(2);
});

it('sends a code by SMS after the gateway hung', async () => {
  const { guest, context } = await startTestServer({ logger });
  hangNextCall(context.smsGateway, 'sendSms');
  await guest.post('/auth/code').send(PHONE_CONTACT).expect(502);

  await guest.post('/auth/code').send(PHONE_CONTACT).expect(200);

  expect(context.smsGateway.messages).toHaveLength(1);
});

it('keeps a car linked after the connected-car service hung', async () => {
  const { signIn, context } = await startTestServer({ logger });
  const { user, client } = await signIn();
  await linkConnectedCar(context, user.id);
  const requestEstimate = () =>
    client.post('/vehicles/by-plate').send({ plate: '12가3456' });
  hangNextCall(context.connectedCarService, 'getVehicle');

  await requestEstimate().expect(503);

  await requestEstimate().expect(201);
});

it('settles a charge whose response never arrives', async () => {
  const server = await startTestServer({ logger });
  const purchase = await createPendingOrder(server);
  const gateway = server.context.paymentGateway;
  const { charge } = gateway;
  vi.spyOn(gateway, 'charge').mockImplementationOnce((...chargeArguments) =>
    charge(...chargeArguments).then(() => new Promise(() => {})),
  );
  await payByCard(purchase).expect(200);

  server.clock.advance(MINUTE_MS);
  await server.runJob('reconcilePayments');

  expect((await fetchOrder(purchase)).state).toBe('deposit_paid');
});
