export function openDistrictSearch(page, t) {
  return page
    .getByRole('button', { name: `${t('address.district')}, ` })
    .click();
}

/** Searches the district sheet for `query` and selects the result that matches `namePattern`. */
export async function chooseDistrict(page, t, query, namePattern) {
  await openDistrictSearch(page, t);
  await page
    .getByRole('textbox', { name: t('address.districtPlaceholder') })
    .fill(query);
  await page.getByRole('radio', { name: namePattern }).click();
}
