import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { responses } from '../../../test/fixtures/responses';
import { renderApp, settleRequests } from '../../../test/renderApp';
import { createI18n } from '../../locales';

const { t } = createI18n('en');
const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => exitApp.mockClear());

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleRequests();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleRequests();
}

async function renderEditedProfile() {
  await renderApp({
    route: { name: 'EditProfile' },
    responses,
    isSignedIn: true,
  });
  await settleRequests();
  fireEvent.changeText(
    screen.getByLabelText(t('accounts.signUp.name')),
    'Edited',
  );
  await settleRequests();
}

it('leaves the app from Home', async () => {
  await renderApp();
  await pressBackButton();
  expect(exitApp).toHaveBeenCalled();
});

it('returns to Home from another tab', async () => {
  await renderApp({ route: { name: 'Tabs', params: { screen: 'MyPage' } } });
  await pressBackButton();
  expect(
    screen.getByRole('tab', { name: t('common.tabs.Home') }),
  ).toBeSelected();
});

it('returns from the code step to the typed number', async () => {
  await renderApp({ route: { name: 'SignIn' }, responses });
  await settleRequests();
  fireEvent.changeText(
    screen.getByLabelText(t('accounts.recipient.sms.label')),
    '01000000001',
  );
  await pressButton(t('accounts.recipient.submit'));
  expect(screen.getByLabelText(t('accounts.code.label'))).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.getByDisplayValue('010-0000-0001')).toBeOnTheScreen();
});

it('asks before discarding typed input', async () => {
  await renderEditedProfile();
  await pressBackButton();
  await pressButton(t('common.discard.cancel'));
  expect(screen.getByDisplayValue('Edited')).toBeOnTheScreen();
});

it('leaves the form once discarding is confirmed', async () => {
  await renderEditedProfile();
  await pressBackButton();
  await pressButton(t('common.discard.confirm'));
  expect(screen.queryByText(t('accounts.profile.title'))).toBeNull();
});
