import { createTestDeviceAdapters } from '../../../../test/deviceAdapters';
import { stubApi } from '../../../../test/stubApi';
import { sessionStarted } from '../../../store/sessionSlice';
import { createStore } from '../../../store/store';
import { api } from '../generated';

function startStore(responses) {
  const requests = stubApi(responses);
  const { store } = createStore(
    createTestDeviceAdapters(),
    'https://api.example.com',
  );
  return {
    store,
    requests,
    getCapabilities: () =>
      store.dispatch(api.endpoints.getCapabilities.initiate()),
  };
}

it('limits a request to 15 seconds', async () => {
  const { requests, getCapabilities } = startStore({ 'GET /capabilities': {} });
  await getCapabilities();
  expect(requests[0].timeout).toBe(15_000);
});

it('serves the stored response after a restart without a connection', async () => {
  await startStore({ 'GET /capabilities': { hasSms: true } }).getCapabilities();
  await jest.advanceTimersByTimeAsync(10);
  const { data } = await startStore({}).getCapabilities();
  expect(data).toEqual({ hasSms: true });
});

it('serves the stored orders without a connection', async () => {
  const listOrders = responses =>
    startStore(responses).store.dispatch(api.endpoints.listOrders.initiate());
  await listOrders({ 'GET /orders': [{ id: 'order-id' }] });
  await jest.advanceTimersByTimeAsync(10);
  expect((await listOrders({})).data).toEqual([{ id: 'order-id' }]);
});

it('reports a network failure when nothing is stored', async () => {
  const { error } = await startStore({}).getCapabilities();
  expect(error).toEqual({ kind: 'network' });
});

it('expires the session on a 401', async () => {
  const { store, getCapabilities } = startStore({
    'GET /capabilities': () => ({
      status: 401,
      data: { code: 'unauthenticated', message: 'Sign in' },
    }),
  });
  store.dispatch(sessionStarted({ token: 'token', userId: 'user-id' }));
  await getCapabilities();
  expect(store.getState().session).toMatchObject({
    token: null,
    isExpired: true,
  });
});
