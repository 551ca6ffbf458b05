import { expect } from '@playwright/test';
import { LINE_REASON_NAMES } from '../../server/src/input-rules/inspection';
import { storeSession } from './device';
import { createDueSale } from './inspections';
import { getExactButton, getField } from './locators';

export const NOTES =
  '무사고 차량이고 실내가 깨끗해요. 뒤 범퍼에 긁힘이 있어요.';

export const BUMPER_LINE = {
  reason: 'bodywork',
  detail: '뒤 범퍼 긁힘, 판금 도색 필요',
  amountKrw: -300_000,
};

/** Opens `subpath` of a new job as its appraiser. Returns `{ seller, appraiser, saleRequest }`. */
export async function openJob(
  page,
  backend,
  createSale,
  subpath = '',
  overrides,
) {
  const seller = await backend.createUser({ name: '김도윤' });
  const sale = await createSale(backend, seller, overrides);
  await storeSession(page, sale.appraiser);
  await page.goto(`/jobs/${sale.saleRequest.id}${subpath}`);
  return { ...sale, seller };
}

export function openForm(page, backend) {
  return openJob(page, backend, createDueSale, '/inspection');
}

export function getUploadedBadge(page, t, number) {
  return page.getByRole('img', { name: t('photos.uploaded', { number }) });
}

export function getReasonChip(page, reason) {
  const { en, ko } = LINE_REASON_NAMES[reason];
  return page.getByRole('radio', { name: new RegExp(`^(${en}|${ko})$`) });
}

/** A row of the Jobs list. A map marker's name is the time alone. */
export function getJobRow(page, time = '10:00') {
  return page.getByRole('button', { name: new RegExp(`^${time}.+`) });
}

export async function fillFindings(page, t, mileage = '52000') {
  await getField(page, t('inspections.measuredMileage')).fill(mileage);
  await getField(page, t('inspections.form.notes')).fill(NOTES);
}

/** Fills the open line sheet. A negative `amountKrw` is a deduction. */
export async function fillLine(page, t, { reason, detail = '', amountKrw }) {
  const direction = t(`inspections.line.${amountKrw < 0 ? 'deduct' : 'add'}`);
  await page.getByRole('radio', { name: direction, exact: true }).click();
  await getField(page, t('inspections.line.amount')).fill(
    String(Math.abs(amountKrw)),
  );
  await getReasonChip(page, reason).click();
  await getField(page, t('inspections.line.detail')).fill(detail);
}

export async function addLine(page, t, line) {
  await getExactButton(page, t('inspections.line.create')).click();
  await fillLine(page, t, line);
  await getExactButton(page, t('common.save')).click();
}

export async function submitInspectionForm(page, t) {
  await getExactButton(page, t('inspections.form.submit')).click();
  await expect(getExactButton(page, t('inspections.offer.send'))).toBeVisible();
}

/** Presses the button of the open confirmation sheet. */
export function confirmSending(page, t) {
  return getExactButton(
    page.getByRole('dialog'),
    t('inspections.offer.send'),
  ).click();
}

/** Takes the job at `time` on the open Jobs tab to a sent offer with a mileage line and one deduction. */
export async function inspectAndOffer(page, t, time = '10:00') {
  await getJobRow(page, time).click();
  await getExactButton(page, t('inspections.job.start')).click();
  await fillFindings(page, t);
  await addLine(page, t, {
    reason: 'bodywork',
    detail: '뒤 범퍼 긁힘',
    amountKrw: -300_000,
  });
  await submitInspectionForm(page, t);
  await getExactButton(page, t('inspections.offer.send')).click();
  await confirmSending(page, t);
  await expect(
    getExactButton(page, t('inspections.job.backToJobs')),
  ).toBeVisible();
}
