import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer.js';

it('answers the health check', async () => {
  const { guest } = await startTestServer();
  const response = await guest.get('/health');
  expect(response.body).toEqual({ status: 'ok' });
});

it('is ready while the database answers', async () => {
  const { guest } = await startTestServer();
  await guest.get('/ready').expect(200, { status: 'ready' });
});

it('reports a missing gateway as an unavailable capability', async () => {
  const { guest } = await startTestServer({ smsGateway: null });
  const response = await guest.get('/capabilities');
  expect(response.body.hasSms).toBe(false);
});

it('writes an error message in the language of the request', async () => {
  const { guest } = await startTestServer();
  const response = await guest.get('/unknown').set('Accept-Language', 'ko-KR');
  expect(response.body).toEqual({
    code: 'not_found',
    message: '요청한 정보를 찾을 수 없어요.',
  });
});
