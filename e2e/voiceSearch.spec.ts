import { test } from './support/buyPage';
import { setDeviceState } from './support/device';
import { expect } from './support/fixtures';

const GRANDEUR = { en: 'Grandeur', ko: '그랜저' };

test('searches by voice from Home', async ({ page, t, language, buyPage }) => {
  await page.goto('/');
  await buyPage.getButton(t('search.voice.title')).click();
  await expect(buyPage.searchField).toHaveValue('그랜저');
  await expect(buyPage.cards.first()).toContainText(GRANDEUR[language]);
});

test('shows the recognized text while listening', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  await setDeviceState(page, { speechDurationMs: 600_000 });
  await page.goto('/buy');
  await buyPage.getButton(t('search.voice.title')).click();
  await expect(
    page.getByRole('dialog').getByText('그랜저', { exact: true }),
  ).toBeVisible();
  await checkScreen('voice-listening');
});

test('offers another attempt when no speech is recognized', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  await setDeviceState(page, { transcript: '' });
  await page.goto('/buy');
  await buyPage.getButton(t('search.voice.title')).click();
  await expect(buyPage.getButton(t('search.voice.retry'))).toBeVisible();
  await checkScreen('voice-no-match');
});

test('explains a device without speech recognition', async ({
  page,
  t,
  buyPage,
  checkScreen,
}) => {
  await setDeviceState(page, { permissions: { microphone: 'unavailable' } });
  await page.goto('/buy');
  await buyPage.getButton(t('search.voice.title')).click();
  await expect(
    page.getByText(t('search.voice.unavailable.title')),
  ).toBeVisible();
  await checkScreen('voice-unavailable');
});

test('acceptance check 9: with the mic denied a prompt is shown and typed search works', async ({
  page,
  t,
  language,
  buyPage,
  checkScreen,
}) => {
  await setDeviceState(page, { permissions: { microphone: 'blocked' } });
  await page.goto('/');
  await buyPage.getButton(t('search.voice.title')).click();
  await expect(page.getByText(t('search.voice.denied.title'))).toBeVisible();
  await expect(buyPage.getButton(t('common.openSettings'))).toBeVisible();
  await checkScreen('voice-denied');

  await buyPage.getButton(t('search.voice.typeInstead')).click();
  await buyPage.submitSearch('그랜저');
  await expect(buyPage.searchField).toHaveValue('그랜저');
  await expect(buyPage.cards.first()).toContainText(GRANDEUR[language]);
});
