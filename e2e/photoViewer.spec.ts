import { expect, test } from './support/fixtures';
import { createListing } from './support/listings';
import { getExactButton } from './support/locators';

test.beforeEach(async ({ page, t, backend }) => {
  const listing = await createListing(backend);
  await page.goto(`/cars/${listing.id}`);
  const thumbnail = page.getByRole('radio', {
    name: t('photos.photo', { number: 2 }),
  });
  await thumbnail.click();
  await expect(thumbnail).toBeChecked();
  await getExactButton(
    page,
    t('carDetail.gallery.zoom', { number: 2 }),
  ).click();
});

async function expectPhoto(page, t, number) {
  const viewer = page.getByRole('dialog');
  await expect(viewer.getByText(`${number} / 4`)).toBeVisible();
  await expect(
    viewer.getByRole('img', { name: t('photos.photo', { number }) }),
  ).toBeInViewport({ ratio: 0.99 });
}

test('opens at the chosen photo', async ({ page, t, checkScreen }) => {
  await expectPhoto(page, t, 2);
  await checkScreen('car-detail-viewer');
});

test('scrolls sideways to the next photo', async ({ page, t }) => {
  await expectPhoto(page, t, 2);
  await page.mouse.move(195, 420);
  await page.mouse.wheel(390, 0);
  await expectPhoto(page, t, 3);
});

test('steps to the previous photo', async ({ page, t }) => {
  await getExactButton(page, t('photos.previous')).click();
  await expectPhoto(page, t, 1);
});
