import { signInWithCode } from './support/accounts';
import { delayRequests } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addLine,
  BUMPER_LINE,
  fillFindings,
  fillLine,
  getReasonChip,
  getUploadedBadge,
  NOTES,
  openForm,
  submitInspectionForm,
} from './support/inspectionForm';
import { fetchJob } from './support/inspections';
import { getExactButton, getField } from './support/locators';
import { pickPhotos } from './support/photos';

const SUBMISSION_URL = /\/api\/appraiser\/jobs\/.+\/inspection$/;

test('shows a skeleton until the job has loaded', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const releaseRequests = await delayRequests(page, '**/api/appraiser/jobs/*');
  await openForm(page, backend);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await checkScreen('inspection-loading');

  releaseRequests();

  await expect(getField(page, t('inspections.form.notes'))).toBeVisible();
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

test('keeps an unsaved line when discarding it is declined', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openForm(page, backend);
  await getExactButton(page, t('inspections.line.create')).click();
  await fillLine(page, t, BUMPER_LINE);

  await getExactButton(page, t('common.close')).click();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await checkScreen('inspection-line-discard');
  await getExactButton(page, t('common.discard.cancel')).click();

  await expect(getField(page, t('inspections.line.detail'))).toHaveValue(
    BUMPER_LINE.detail,
  );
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
  await checkScreen(
    'inspection-non-positive',
    page.getByRole('button', { name: BUMPER_LINE.detail }),
  );

  await page.getByRole('button', { name: BUMPER_LINE.detail }).click();
  await checkScreen('inspection-line-edit');
  await getExactButton(page, t('inspections.line.remove')).click();

  await expect(
    getExactButton(page, t('inspections.form.submit')),
  ).toBeEnabled();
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
  await checkScreen(
    'inspection-offline',
    page.getByText(t('photos.waitingOffline')),
  );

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
