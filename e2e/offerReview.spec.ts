import { formatPrice } from '../src/utils/formatNumbers';
import { storeSession } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addLine,
  BUMPER_LINE,
  confirmSending,
  fillFindings,
  fillLine,
  getUploadedBadge,
  inspectAndOffer,
  openForm,
  openJob,
  submitInspectionForm,
} from './support/inspectionForm';
import {
  createDueSale,
  createInspectedSale,
  fetchJob,
  getJobPath,
} from './support/inspections';
import { getExactButton, getField } from './support/locators';
import { pickPhotos } from './support/photos';

test('sends the total that the form showed, with every line', async ({
  page,
  t,
  language,
  backend,
  checkScreen,
}) => {
  const sale = await openForm(page, backend);
  await expect(page.getByText(t('inspections.form.autosave'))).toBeVisible();
  await checkScreen('inspection-empty');

  await fillFindings(page, t);
  await pickPhotos(page, t, 3);
  await getExactButton(page, t('inspections.line.create')).click();
  await fillLine(page, t, BUMPER_LINE);
  await checkScreen('inspection-line');
  await getExactButton(page, t('common.save')).click();
  await addLine(page, t, { reason: 'serviceHistory', amountKrw: 200_000 });
  const quote = await backend.sendRequest(
    'GET',
    `${getJobPath(sale)}/mileage-quote?mileage=52000`,
    sale.appraiser,
  );
  const offerKrw =
    sale.saleRequest.estimate.baseKrw + quote.amountKrw - 100_000;
  await expect(page.getByText(formatPrice(offerKrw, language))).toBeVisible();
  await expect(getUploadedBadge(page, t, 3)).toBeVisible();
  await checkScreen(
    'inspection-filled',
    page.getByRole('button', { name: BUMPER_LINE.detail }),
  );

  await submitInspectionForm(page, t);
  await checkScreen('job-review');
  await getExactButton(page, t('inspections.offer.send')).click();
  await checkScreen('job-confirm');
  await confirmSending(page, t);
  await expect(
    getExactButton(page, t('inspections.job.backToJobs')),
  ).toBeVisible();
  await checkScreen('job-offered');

  const job = await fetchJob(backend, sale);
  expect(job.finalOfferKrw).toBe(offerKrw);
  expect(job.inspection.offer.lines).toHaveLength(3);
});

test('marks the visit done in the list after its offer', async ({
  page,
  t,
  backend,
}) => {
  const sale = await createDueSale(backend, await backend.createUser());
  await storeSession(page, sale.appraiser);
  await page.goto('/jobs');

  await inspectAndOffer(page, t);
  await getExactButton(page, t('inspections.job.backToJobs')).click();

  await expect(
    page.getByText(
      t('inspections.jobs.progress', { offeredCount: 1, jobCount: 1 }),
    ),
  ).toBeVisible();
});

test('asks for an offer far from the estimate to be typed again', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const { job } = await openJob(page, backend, createInspectedSale, '', {
    inspection: { lines: [{ ...BUMPER_LINE, amountKrw: -8_000_000 }] },
  });
  await getExactButton(page, t('inspections.offer.send')).click();
  await checkScreen('job-confirm-deviation');
  await getField(page, t('inspections.offer.retype')).fill('1897000');
  await confirmSending(page, t);
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen('job-confirm-mismatch');

  await getField(page, t('inspections.offer.retype')).fill(
    String(job.inspection.offer.totalKrw),
  );
  await confirmSending(page, t);

  await expect(page.getByText(t('inspections.offer.sent'))).toBeVisible();
});

test('withholds Send offer while edits are not submitted', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openJob(page, backend, createInspectedSale);
  await getExactButton(page, t('inspections.job.edit')).click();
  await addLine(page, t, BUMPER_LINE);
  await getExactButton(page, t('common.back')).click();
  await expect(
    getExactButton(page, t('inspections.job.continue')),
  ).toBeVisible();
  await checkScreen('job-review-edited');

  await getExactButton(page, t('inspections.offer.discardEdits')).click();
  await checkScreen('job-discard-edits');
  await getExactButton(page, t('inspections.discard.confirm')).click();

  await expect(getExactButton(page, t('inspections.offer.send'))).toBeVisible();
});
