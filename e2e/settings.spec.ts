import { createI18n } from '../src/locales';
import { setDeviceState } from './support/device';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });

test('shows each permission with its state and opens the system settings', async ({
  page,
  t,
  checkScreen,
}) => {
  const permissions = {
    photoLibrary: 'notRequired',
    camera: 'granted',
    phone: 'notRequired',
    contacts: 'requestable',
    microphone: 'blocked',
    location: 'limited',
  };
  await setDeviceState(page, { permissions });
  await page.goto('/my');
  await getButton(page, t('settings.title')).click();

  for (const [name, state] of Object.entries(permissions)) {
    await expect(
      getButton(page, t(`settings.permissionPurposes.${name}`)),
    ).toContainText(t(`settings.permissionStates.${state}`));
  }
  await checkScreen('app-settings');

  await getButton(page, t('settings.permissionPurposes.microphone')).click();
  expect(
    await page.evaluate(
      () => JSON.parse(localStorage.getItem('dev:device')).settingsOpenCount,
    ),
  ).toBe(1);
});

test('keeps the chosen language after a restart', async ({
  page,
  t,
  language,
  checkScreen,
}) => {
  const otherLanguage = language === 'ko' ? 'en' : 'ko';
  const heading = page.getByRole('heading', {
    name: createI18n(otherLanguage).t('settings.title'),
  });
  await page.goto('/settings');
  await getButton(page, t('settings.language.title')).click();
  await checkScreen('app-settings-language');
  await page
    .getByRole('radio', {
      name: otherLanguage === 'ko' ? '한국어' : 'English',
      exact: true,
    })
    .click();
  await expect(heading).toBeVisible();

  await page.reload();

  await expect(heading).toBeVisible();
});

test('credits the data, the fonts and the libraries', async ({
  page,
  t,
  checkScreen,
}) => {
  await page.goto('/my');
  await getButton(page, t('settings.licenses.title')).click();
  for (const credit of [
    /Encar|엔카/,
    'SGIS',
    'Pretendard',
    'react-native-maps',
  ]) {
    await expect(page.getByText(credit)).toBeVisible();
  }
  await checkScreen('licenses');
});
