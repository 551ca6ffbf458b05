import { formatPrice } from '../src/utils/formatNumbers';
import { signInWithCode } from './support/accounts';
import { storeSession } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addLine,
  confirmSending,
  fillFindings,
  fillLine,
  getReasonChip,
  inspectAndOffer,
  NOTES,
  submitInspectionForm,
} from './support/inspectionForm';
import { getExactButton, getField } from './support/locators';
import {
  createDueSale,
  createInspectedSale,
  getJobPath,
} from './support/inspections';
import { pickPhotos } from './support/photos';

const SUBMISSION_URL = /\/api\/appraiser\/jobs\/.+\/inspection$/;
const BUMPER_LINE = {
  reason: 'bodywork',
  detail: '뒤 범퍼 긁힘, 판금 도색 필요',
  amountKrw: -300_000,
};

/** Opens `subpath` of a new job as its appraiser. Returns `{ seller, appraiser, saleRequest }`. */
async function openJob(page, backend, createSale, subpath = '', overrides) {
  const seller = await backend.createUser({ name: '김도윤' });
  const sale = await createSale(backend, seller, overrides);
  await storeSession(page, sale.appraiser);
  await page.goto(`/jobs/${sale.saleRequest.id}${subpath}`);
  return { ...sale, seller };
}

function openForm(page, backend) {
  return openJob(page, backend, createDueSale, '/inspection');
}

function fetchJob(backend, sale) {
  return backend.sendRequest('GET', getJobPath(sale), sale.appraiser);
}

function getUploadedBadge(page, t, number) {
  return page.getByRole('img', { name: t('photos.uploaded', { number }) });
}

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
  await checkScreen('inspection-filled');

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

test('names the missing findings', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openForm(page, backend);

  await getExactButton(page, t('inspections.form.submit')).click();

  await expect(page.getByRole('alert')).toHaveText([
    t('estimate.manual.mileageInvalid', { maximum: '500,000' }),
    t('inspections.form.notesRequired'),
  ]);
  await checkScreen('inspection-errors');
});

test('refuses a line without an amount in won or an explanation', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openForm(page, backend);
  await getExactButton(page, t('inspections.line.create')).click();
  await getField(page, t('inspections.line.amount')).fill('30');
  await getExactButton(page, t('common.save')).click();
  await expect(page.getByRole('alert')).toHaveText([
    /10,000/,
    t('inspections.line.reasonRequired'),
  ]);
  await checkScreen('inspection-line-errors');

  await getReasonChip(page, 'other').click();

  await expect(
    page.getByText(t('inspections.line.detailRequired')),
  ).toBeVisible();
});

test('asks before closing a line that is not saved', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openForm(page, backend);
  await getExactButton(page, t('inspections.line.create')).click();
  await fillLine(page, t, BUMPER_LINE);

  await getExactButton(page, t('common.close')).click();

  await expect(page.getByText(t('inspections.discard.title'))).toBeVisible();
  await checkScreen('inspection-line-discard');
});

test('blocks submission until a deduction above the estimate is removed', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openForm(page, backend);
  await addLine(page, t, { ...BUMPER_LINE, amountKrw: -100_000_000 });
  await expect(
    getExactButton(page, t('inspections.form.submit')),
  ).toBeDisabled();
  await checkScreen('inspection-non-positive');

  await page.getByRole('button', { name: BUMPER_LINE.detail }).click();
  await checkScreen('inspection-line-edit');
  await getExactButton(page, t('inspections.line.remove')).click();

  await expect(
    getExactButton(page, t('inspections.form.submit')),
  ).toBeEnabled();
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
  await confirmSending(page, t);
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen('job-confirm-mismatch');

  await getField(page, t('inspections.offer.retype')).fill(
    String(job.inspection.offer.totalKrw),
  );
  await confirmSending(page, t);

  await expect(page.getByText(t('inspections.offer.sent'))).toBeVisible();
});

test('keeps the submitted photos and lines through a correction', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await openForm(page, backend);
  await fillFindings(page, t);
  await addLine(page, t, BUMPER_LINE);
  await pickPhotos(page, t, 2);
  await expect(getUploadedBadge(page, t, 2)).toBeVisible();
  await submitInspectionForm(page, t);

  await getExactButton(page, t('inspections.job.edit')).click();
  await getField(page, t('inspections.measuredMileage')).fill('45000');
  await checkScreen('inspection-correction');
  await submitInspectionForm(page, t);

  const { findings, offer } = (await fetchJob(backend, sale)).inspection;
  expect(findings.photos).toHaveLength(2);
  expect(offer.lines).toEqual([BUMPER_LINE]);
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

test('submits a draft that was written offline before a restart', async ({
  page,
  context,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await openForm(page, backend);
  await expect(page.getByText(t('inspections.form.autosave'))).toBeVisible();
  await context.setOffline(true);
  await pickPhotos(page, t, 2);
  await expect(page.getByText(t('photos.waitingOffline'))).toBeVisible();
  await addLine(page, t, BUMPER_LINE);
  await fillFindings(page, t);
  await expect(
    page.getByText(t('inspections.form.provisionalTotal')),
  ).toBeVisible();
  await checkScreen('inspection-offline');

  // The app is closed before the connection returns, so nothing uploads until it restarts.
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto(`/jobs/${sale.saleRequest.id}`);
  await getExactButton(page, t('inspections.job.continue')).click();
  await expect(getUploadedBadge(page, t, 2)).toBeVisible();
  await submitInspectionForm(page, t);

  expect((await fetchJob(backend, sale)).inspection).toMatchObject({
    findings: { mileageKm: 52_000, notes: NOTES, photos: [{}, {}] },
    offer: { lines: [{ reason: 'mileage' }, BUMPER_LINE] },
  });
});

test('keeps the form through an expired session', async ({
  page,
  t,
  backend,
}) => {
  const { appraiser } = await openForm(page, backend);
  await fillFindings(page, t, '45000');
  await backend.sendRequest('POST', '/auth/signout', appraiser);

  await getExactButton(page, t('inspections.form.submit')).click();
  await signInWithCode(page, t, backend, appraiser.user.email);

  await expect(getField(page, t('inspections.form.notes'))).toHaveValue(NOTES);
  await submitInspectionForm(page, t);
});

test('submits again after the response was lost', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openForm(page, backend);
  await fillFindings(page, t);
  await pickPhotos(page, t, 1);
  await expect(getUploadedBadge(page, t, 1)).toBeVisible();
  await page.route(
    SUBMISSION_URL,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await getExactButton(page, t('inspections.form.submit')).click();
  await expect(page.getByText(t('common.failure.network'))).toBeVisible();
  await checkScreen('inspection-failed');

  await submitInspectionForm(page, t);
});

test('reports a visit that the seller cancelled meanwhile', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const { seller, saleRequest } = await openForm(page, backend);
  await fillFindings(page, t);
  await backend.sendRequest(
    'POST',
    `/sale-requests/${saleRequest.id}/cancel`,
    seller,
  );

  await getExactButton(page, t('inspections.form.submit')).click();

  await expect(page.getByText(t('inspections.job.withdrawn'))).toBeVisible();
  await checkScreen('job-withdrawn');
});
