import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import { responses } from '../../../test/fixtures/responses';
import { renderApp, settleRequests } from '../../../test/renderApp';
import { createI18n } from '../../locales';

const { t } = createI18n('en');
const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;
const BOTTOM_INSET = 34;
const FOOTER_MARGIN = 12;

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 47, bottom: 34, left: 0, right: 0 }),
}));

async function renderScreen(name) {
  await renderApp({ route: { name }, responses, isSignedIn: true });
  await settleRequests();
}

/** Opens the keyboard and returns the distance from it to the topmost footer's button. */
async function measureFooterMargin() {
  const [container] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)
    .findAll(node => node.type === 'View');
  await act(async () =>
    fireEvent(container, 'layout', {
      persist() {},
      nativeEvent: {
        layout: { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT },
      },
    }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {
        endCoordinates: {
          screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
          height: KEYBOARD_HEIGHT,
        },
      },
    ),
  );
  const { paddingBottom } = StyleSheet.flatten(container.props.style);
  return paddingBottom + BOTTOM_INSET - KEYBOARD_HEIGHT;
}

it("keeps a screen's button just above the keyboard", async () => {
  await renderScreen('EditProfile');
  expect(await measureFooterMargin()).toBe(FOOTER_MARGIN);
});

it("keeps a sheet's button just above the keyboard", async () => {
  await renderScreen('DataDeletion');
  fireEvent.press(screen.getByRole('button', { name: t('deletion.request') }));
  await settleRequests();
  expect(await measureFooterMargin()).toBe(FOOTER_MARGIN);
});
