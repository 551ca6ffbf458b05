import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createFakeConnectedCarService } from './connectedCar.js';

const PUBLIC_URL = 'http://localhost:4000';
const LAN_HOST = 'dev-computer.test:4000';

test('the consent returns to the host by which the phone reached the server', async () => {
  const maker = createFakeConnectedCarService(PUBLIC_URL);
  const app = express()
    .use(maker.router)
    .get('/consent-url', (_request, response) => {
      response.send(maker.getConsentUrl('abc', `${PUBLIC_URL}/callback`));
    });
  const { text } = await supertest(app)
    .get('/consent-url')
    .set('Host', LAN_HOST);
  const { host, pathname, search } = new URL(text);

  const consentPage = await supertest(app).get(pathname + search);

  expect(host).toBe(LAN_HOST);
  expect(consentPage.text).toContain(`http://${LAN_HOST}/callback?state=abc`);
});
