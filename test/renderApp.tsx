import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../src/components/AppProviders';
import { ToastHost } from '../src/components/ui/ToastHost';
import { AppNavigationContainer } from '../src/navigation/navigators/AppNavigationContainer';
import { RootNavigator } from '../src/navigation/navigators/RootNavigator';
import { createTestDeviceAdapters } from './deviceAdapters';
import { stubApi } from './stubApi';

/** Renders the app, with `route` (`{ name, params }`) above the tabs, or renders only `element` in its providers. */
export async function renderApp({
  route,
  element,
  responses,
  isSignedIn = false,
  hasTabsBeneath = true,
  adapters,
} = {}) {
  const requests = stubApi(responses);
  const deviceAdapters = createTestDeviceAdapters(adapters);
  if (isSignedIn) {
    await deviceAdapters.secureStorage.setToken('session-token');
    await AsyncStorage.setItem(
      'persist:session',
      JSON.stringify({ userId: '"user-id"' }),
    );
  }
  const routes =
    route?.name === 'Tabs' || !hasTabsBeneath
      ? [route]
      : [{ name: 'Tabs' }, ...(route ? [route] : [])];
  render(
    <AppProviders
      deviceAdapters={deviceAdapters}
      apiBaseUrl="https://api.example.com"
    >
      <AppNavigationContainer initialState={{ routes }}>
        {element ?? <RootNavigator />}
      </AppNavigationContainer>
      <ToastHost />
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { requests, deviceAdapters };
}

/** Answers pending requests, and those that rendering their responses starts. */
export async function settleRequests() {
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}
