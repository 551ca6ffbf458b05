export function openSale(page, { saleRequest }, subpath = '') {
  return page.goto(`/sales/${saleRequest.id}${subpath}`);
}

export function getStatusHeading(page, t, status) {
  return page.getByRole('heading', {
    name: t(`saleRequests.status.${status}.title`),
  });
}

/** The progress card of an open sale, on Home or in the list. */
export function getSaleCard(page, t, status) {
  return page.getByRole('button', {
    name: t(`saleRequests.status.${status}.title`),
  });
}
