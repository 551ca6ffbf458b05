import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp } from '../../../../test/renderApp';

const route = { name: 'AppSettings' };

function createPermissions(states = {}) {
  return {
    checkPermission: async name => states[name] ?? 'requestable',
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
  };
}

const getCameraRow = () => screen.getByRole('button', { name: /Camera/ });

it.each([
  ['a guest', false],
  ['a member', true],
])('requests no permission when %s launches the app', async (_, isSignedIn) => {
  const permissions = createPermissions();
  await renderApp({ isSignedIn, adapters: { permissions } });
  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

it('requests no permission to show the states', async () => {
  const permissions = createPermissions();
  await renderApp({ route, adapters: { permissions } });
  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

it.each([
  ['granted', /Allowed/],
  ['limited', /Limited/],
  ['requestable', /Not allowed/],
  ['blocked', /Denied/],
  ['notRequired', /Not needed/],
  ['unavailable', /Unavailable/],
])('labels the state %s', async (camera, expectedLabel) => {
  await renderApp({
    route,
    adapters: { permissions: createPermissions({ camera }) },
  });
  expect(getCameraRow()).toHaveTextContent(expectedLabel);
});

it('opens the system settings from a permission', async () => {
  const permissions = createPermissions();
  await renderApp({ route, adapters: { permissions } });
  fireEvent.press(getCameraRow());
  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('reads the states again on return to the app', async () => {
  const states = { camera: 'blocked' };
  AppState.addEventListener.mockClear();
  await renderApp({
    route,
    adapters: { permissions: createPermissions(states) },
  });
  states.camera = 'granted';
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    );
  });
  expect(getCameraRow()).toHaveTextContent(/Allowed/);
});
