import { formatPrice } from '../../src/utils/formatNumbers';
import { test as base, expect } from './fixtures';

const CARD_NAME = /\dkm|\d km/;

/** Locators and actions for the Buy tab and the other lists of cars. */
function createBuyPage(page, t, language) {
  const getButton = name => page.getByRole('button', { name, exact: true });
  const getListingName = (year, model) =>
    t('estimate.vehicleName', { year, model: model[language] });
  const searchField = page.getByRole('searchbox', { name: t('search.label') });
  const cards = page.getByRole('button', { name: CARD_NAME });
  return {
    getButton,
    getListingName,
    searchField,
    cards,
    getCardByPrice: priceKrw =>
      cards.filter({ hasText: formatPrice(priceKrw, language) }),
    getTab: name => page.getByRole('tab', { name: t(`common.tabs.${name}`) }),
    getHeart: (action, name) =>
      getButton(t(`listings.favorites.${action}`, { name })),
    getCount: count =>
      page
        .getByRole('status')
        .getByText(t('listings.count', { count, figure: count }), {
          exact: true,
        }),
    async submitSearch(text) {
      await searchField.fill(text);
      await searchField.press('Enter');
    },
    async scrollUntilVisible(locator) {
      await cards.first().hover();
      await expect(async () => {
        await page.mouse.wheel(0, 1500);
        await expect(locator).toBeInViewport({ timeout: 300 });
      }).toPass({ intervals: [100] });
    },
  };
}

export const test = base.extend({
  buyPage: ({ page, t, language }, use) =>
    use(createBuyPage(page, t, language)),
});
