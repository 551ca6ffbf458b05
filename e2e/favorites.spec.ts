import { signInWithCode } from './support/accounts';
import { test } from './support/buyPage';
import { delayRequests, failRequests } from './support/device';
import { expect } from './support/fixtures';
import { createListing } from './support/listings';

const GRANDEUR = { en: 'Grandeur', ko: '그랜저' };

async function createFavorite(backend, { token }, overrides) {
  const listing = await createListing(backend, overrides);
  await backend.sendRequest('PUT', `/favorites/${listing.id}`, { token });
  return listing;
}

test('saves a favourite after a guest signs in', async ({
  page,
  backend,
  t,
  buyPage,
}) => {
  const { user } = await backend.createUser();
  const { plate } = await createListing(backend);
  const name = buyPage.getListingName(2022, GRANDEUR);
  await page.goto(`/buy?query=${plate}`);
  await buyPage.getHeart('add', name).click();
  await signInWithCode(page, t, backend, user.email);

  await expect(buyPage.getHeart('remove', name)).toBeVisible();
  await buyPage.getButton(t('listings.favorites.title')).click();
  await expect(
    page.getByRole('heading', { name: t('listings.favorites.title') }),
  ).toBeVisible();
  await expect(buyPage.cards).toHaveCount(1);
});

test('reverts the heart with a message when saving fails', async ({
  page,
  backend,
  t,
  signIn,
  buyPage,
  checkScreen,
}) => {
  await signIn();
  const { plate } = await createListing(backend);
  const name = buyPage.getListingName(2022, GRANDEUR);
  await failRequests(page, /\/api\/favorites\//);
  const releaseRequests = await delayRequests(page, /\/api\/favorites\//);
  await page.goto(`/buy?query=${plate}`);
  await buyPage.getHeart('add', name).click();
  await expect(buyPage.getHeart('remove', name)).toBeVisible();

  releaseRequests();
  await expect(
    page.getByText(
      t('listings.favorites.failed', { reason: t('common.failure.server') }),
    ),
  ).toBeVisible();
  await expect(buyPage.getHeart('add', name)).toBeVisible();
  await checkScreen('favorites-save-failed');
});

test('marks reserved and sold favourites', async ({
  page,
  backend,
  t,
  signIn,
  buyPage,
  checkScreen,
}) => {
  const account = await signIn();
  await createFavorite(backend, account, { model: 'Tucson', state: 'sold' });
  await createFavorite(backend, account, {
    model: 'G90',
    year: 2023,
    priceKrw: 128_800_000,
  });
  await createFavorite(backend, account, {
    model: 'Santa Fe',
    state: 'reserved',
    reservedBy: account.user.id,
  });
  await page.goto('/my');
  await page
    .getByRole('button', { name: t('listings.favorites.title') })
    .click();

  await expect(
    buyPage.cards.filter({ hasText: t('listings.state.sold') }),
  ).toHaveCount(1);
  await expect(
    buyPage.cards.filter({ hasText: t('listings.state.reserved') }),
  ).toHaveCount(1);
  await checkScreen('favorites-list');
});

test('offers the Buy tab after the last favourite is removed', async ({
  page,
  backend,
  t,
  signIn,
  buyPage,
  checkScreen,
}) => {
  await createFavorite(backend, await signIn());
  await page.goto('/my/favorites');
  await buyPage
    .getHeart('remove', buyPage.getListingName(2022, GRANDEUR))
    .click();
  const browseButton = buyPage.getButton(t('listings.browse'));
  await expect(browseButton).toBeVisible();
  await checkScreen('favorites-empty');

  await browseButton.click();
  await expect(buyPage.getTab('Buy')).toHaveAttribute('aria-selected', 'true');
});

test('retries favourites that fail to load', async ({
  page,
  backend,
  t,
  signIn,
  buyPage,
  checkScreen,
}) => {
  await createFavorite(backend, await signIn());
  await failRequests(page, /\/api\/favorites/);
  const releaseRequests = await delayRequests(page, /\/api\/favorites/);
  await page.goto('/my/favorites');
  await page.getByRole('progressbar').waitFor();
  await checkScreen('favorites-loading');
  releaseRequests();
  await expect(
    page.getByRole('heading', { name: t('common.failure.title') }),
  ).toBeVisible();
  await checkScreen('favorites-error');

  await page.unrouteAll();
  await buyPage.getButton(t('common.retry')).click();
  await expect(buyPage.cards).toHaveCount(1);
});

for (const isColdStart of [false, true]) {
  test(`acceptance check 11: offline${isColdStart ? ' after a cold start' : ''}, favourites are shown under the banner and Buy is disabled`, async ({
    page,
    context,
    backend,
    t,
    signIn,
    buyPage,
    checkScreen,
  }) => {
    const listing = await createFavorite(backend, await signIn());
    const banner = page
      .getByRole('status')
      .filter({ hasText: t('common.offline.title') });
    await page.goto('/my');
    // The car's page is never opened online: the app stores it in the background.
    await expect
      .poll(() =>
        page.evaluate(() => localStorage.getItem('responses:listingDetails')),
      )
      .toContain(listing.id);
    const favoritesRow = page.getByRole('button', {
      name: t('listings.favorites.title'),
    });
    if (isColdStart) {
      await page.route(/\/api\//, route => route.abort());
      await page.reload();
      await expect(favoritesRow).toBeVisible();
    }
    await context.setOffline(true);

    await favoritesRow.click();
    await expect(buyPage.getCardByPrice(listing.priceKrw)).toBeVisible();
    await expect(banner).toBeVisible();
    await expect(
      buyPage.getHeart('remove', buyPage.getListingName(2022, GRANDEUR)),
    ).toBeDisabled();
    await checkScreen('favorites-offline');

    await buyPage.getCardByPrice(listing.priceKrw).click();
    await expect(buyPage.getButton(t('checkout.buyBar.buy'))).toBeDisabled();
    await expect(banner).toBeVisible();
  });
}
