import { expect } from './fixtures';
import { getButton, getHeading } from './locators';

export const SANTA_FE = /^(Santa Fe|싼타페)$/;

export function getMileageField(page, t) {
  return page.getByRole('textbox', { name: t('estimate.manual.mileage') });
}

export async function submitPlate(page, t, plate) {
  await page
    .getByRole('textbox', { name: t('estimate.plate.label') })
    .fill(plate);
  await getButton(page, t('estimate.plate.submit')).click();
}

export async function expectEstimate(page, t) {
  await expect(
    getHeading(page, t('estimate.result.marketPrice')),
  ).toBeVisible();
}

/** Opens the manual form with everything chosen except the mileage. */
export async function openManualForm(page, t) {
  await page.goto('/sell/manual?model=Santa%20Fe&year=2022');
  await getButton(page, t('common.continue')).click();
  await page.getByRole('radio', { name: t('estimate.manual.notSure') }).click();
}

/** Makes the server report that it has no connected-car adapter. */
export async function disableConnectedCar(page, backend) {
  const capabilities = await backend.sendRequest('GET', '/capabilities');
  await page.route('**/capabilities', route =>
    route.fulfill({ json: { ...capabilities, hasConnectedCar: false } }),
  );
}
