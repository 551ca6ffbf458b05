import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  checkLoadingAndErrorStates,
  expectDisabledOffline,
} from './support/screenStates';

const BUSINESS = { businessNo: '123-45-67891', company: '한빛렌터카' };

const getField = (page, t, name) =>
  page.getByRole('textbox', { name: t(`corporate.form.${name}`) });
const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function fillFields(page, t, values) {
  for (const [name, value] of Object.entries(values)) {
    await getField(page, t, name).fill(value);
  }
}

function sendInquiry(backend, { token }, overrides = {}) {
  return backend.sendRequest('POST', '/corporate-inquiries', {
    token,
    body: {
      ...BUSINESS,
      idempotencyKey: randomUUID(),
      contactPhone: '02-555-0123',
      vehicleCount: 12,
      direction: 'buy',
      ...overrides,
    },
  });
}

test('sends an enquiry with a number from contacts and lists it', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my');
  await getButton(page, t('corporate.title')).click();
  await expect(getButton(page, t('corporate.newInquiry'))).toBeVisible();
  await checkScreen('corporate-empty');
  await getButton(page, t('corporate.newInquiry')).click();
  await page.getByRole('radio', { name: t('corporate.form.sell') }).click();
  await fillFields(page, t, { vehicleCount: '8', ...BUSINESS });
  await getButton(page, t('accounts.phone.fillFromContacts')).click();
  await checkScreen('corporate-form');

  await getButton(page, t('corporate.form.submit')).click();

  await expect(page.getByText(t('corporate.sell', { count: 8 }))).toBeVisible();
  await expect(page.getByText('010-2345-6789')).toBeVisible();
  await checkScreen('corporate-sent');
});

test('marks the call as the current step of a new enquiry', async ({
  page,
  t,
  signIn,
  backend,
}) => {
  await sendInquiry(backend, await signIn());
  await page.goto('/my/corporate');
  await expect(
    page.getByRole('listitem', { name: t('common.timeline.current') }),
  ).toHaveText(t('corporate.steps.call'));
});

test('names the invalid fields', async ({ page, t, signIn, checkScreen }) => {
  await signIn();
  await page.goto('/my/corporate/inquiry');
  await fillFields(page, t, { vehicleCount: '0', businessNo: '123-45-67890' });
  await getButton(page, t('corporate.form.submit')).click();
  await expect(
    page.getByText(t('corporate.form.businessNoInvalid')),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await checkScreen('corporate-form-errors');
});

test('hyphenates a business number as it is typed', async ({
  page,
  t,
  signIn,
}) => {
  await signIn();
  await page.goto('/my/corporate/inquiry');
  await getField(page, t, 'businessNo').pressSequentially('1234567891');
  await expect(getField(page, t, 'businessNo')).toHaveValue(
    BUSINESS.businessNo,
  );
});

test('creates one enquiry when a lost response is retried', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my/corporate/inquiry');
  await fillFields(page, t, { vehicleCount: '3', ...BUSINESS });
  await page.route(
    /corporate-inquiries/,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await getButton(page, t('corporate.form.submit')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await checkScreen('corporate-form-failure');

  await getButton(page, t('common.retry')).click();

  await expect(page.getByText(t('corporate.buy', { count: 3 }))).toHaveCount(1);
});

test('shows a corporate account as pending until verify-business', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const { user } = await signIn({ accountType: 'corporate' });
  await page.goto('/my');
  await expect(
    getVisibleText(page, t('corporate.registrationStates.missing')),
  ).toBeVisible();
  await getButton(page, t('corporate.title')).click();
  await getButton(page, t('corporate.registration.verify')).click();
  await fillFields(page, t, BUSINESS);
  await checkScreen('corporate-verify-sheet');
  await getButton(page, t('corporate.registration.submit')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, t('common.back')).click();
  await expect(
    getVisibleText(page, t('corporate.registrationStates.pending')),
  ).toBeVisible();
  await checkScreen('my-page-corporate-pending');

  await backend.runCommand('verify-business', user.id, BUSINESS.businessNo);
  await page.reload();

  await expect(
    getVisibleText(page, t('accounts.roles.corporate')),
  ).toBeVisible();
  await checkScreen('my-page-corporate');
});

test("shows a verified member's enquiries in each state", async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn({ accountType: 'corporate' });
  for (const [state, vehicleCount] of [
    ['closed', 1],
    ['contacted', 120],
    ['new', 12],
  ]) {
    const { id } = await sendInquiry(backend, account, { vehicleCount });
    await backend.runCommand('update-inquiry', id, state);
  }
  await backend.runCommand(
    'verify-business',
    account.user.id,
    BUSINESS.businessNo,
  );
  await page.goto('/my/corporate');

  for (const state of ['new', 'contacted', 'closed']) {
    await expect(
      getVisibleText(page, t(`corporate.inquiryStates.${state}`)),
    ).toBeVisible();
  }
  await checkScreen('corporate-verified');
});

test('sends the enquiry of a verified member without asking for the business', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn({ accountType: 'corporate' });
  await sendInquiry(backend, account);
  await backend.runCommand(
    'verify-business',
    account.user.id,
    BUSINESS.businessNo,
  );
  await page.goto('/my/corporate/inquiry');
  await fillFields(page, t, { vehicleCount: '5' });
  await expect(getField(page, t, 'businessNo')).toBeHidden();
  await checkScreen('corporate-form-verified');
  await getButton(page, t('corporate.form.submit')).click();
  await expect(page.getByText(t('corporate.buy', { count: 5 }))).toBeVisible();
});

test('offers a correction after a rejection', async ({
  page,
  t,
  signIn,
  backend,
  checkScreen,
}) => {
  const account = await signIn();
  await sendInquiry(backend, account, {
    company: 'Hanbit International Mobility and Fleet Services Co., Ltd.',
  });
  await backend.runCommand(
    'verify-business',
    account.user.id,
    BUSINESS.businessNo,
    '--reject',
  );
  await page.goto('/my/corporate');
  await expect(
    page.getByText(t('corporate.registrationDetails.rejected')),
  ).toBeVisible();
  await expect(
    getButton(page, t('corporate.registration.change')),
  ).toBeEnabled();
  await checkScreen('corporate-rejected');
});

test('disables the enquiry offline', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await page.goto('/my/corporate/inquiry');
  await expectDisabledOffline(
    page,
    getButton(page, t('corporate.form.submit')),
  );
  await checkScreen('corporate-form-offline');
});

test('shows the loading and error states', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    {
      name: 'corporate',
      path: '/my/corporate',
      urlPattern: /api\/me\/corporate/,
    },
  );
});

test('shows the loading and error states of the form', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn();
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    {
      name: 'corporate-form',
      path: '/my/corporate/inquiry',
      urlPattern: /api\/me\/corporate/,
    },
  );
});
