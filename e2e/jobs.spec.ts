import { createEstimate } from './support/vehicles';
import { setDeviceState, storeSession } from './support/device';
import { expect, test } from './support/fixtures';
import { getJobRow } from './support/inspectionForm';
import { getExactButton } from './support/locators';
import {
  confirmOffer,
  createDueSale,
  createInspectedSale,
  submitInspection,
} from './support/inspections';
import {
  bookInspection,
  createScheduledSale,
  DAY_MS,
  getSlotStart,
  replaceAppraisers,
} from './support/saleRequests';
import { checkLoadingAndErrorStates } from './support/screenStates';

const SCHEDULE_URL = /\/api\/appraiser\/jobs$/;
const JOB_URL = /\/api\/appraiser\/jobs\/[\w-]+$/;

const VISITS = [
  [1, 9, 'Santa Fe', '11680', 37.4979, 127.0576, '테헤란로 152, 지하 2층'],
  [1, 11, 'GV80', '11710', 37.5126, 127.1025, '올림픽로 300, 정문 앞'],
  [1, 14, 'Grandeur', '11200', 37.5479, 127.0436, '왕십리로 83'],
  [1, 17, 'Avante', '11650', 37.4837, 127.0124, '반포대로 58'],
  [2, 13, 'Tucson', '11170', 37.5299, 126.9686, '한강대로 100'],
];

/** Books `VISITS` for one appraiser and advances to their first day, whose first offer is sent. */
async function createWorkingDay(backend) {
  const [appraiser] = await replaceAppraisers(backend);
  const saleRequests = [];
  for (const [days, hour, model, districtCode, lat, lng, detail] of VISITS) {
    const seller = await backend.createUser({ name: '김도윤' });
    saleRequests.push(
      await bookInspection(backend, seller, {
        estimateId: (await createEstimate(backend, seller, { model })).id,
        slotStart: getSlotStart(days, hour),
        address: { districtCode, lat, lng, detail },
      }),
    );
  }
  await backend.runJob('assignAppraisers');
  await backend.advanceClock(DAY_MS);
  const sale = { appraiser, saleRequest: saleRequests[0] };
  await confirmOffer(backend, sale, await submitInspection(backend, sale));
  return appraiser;
}

async function openAsAppraiser(page, { appraiser }, path = '/jobs') {
  await storeSession(page, appraiser);
  await page.goto(path);
}

function getTab(page, t, name) {
  return page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true });
}

test('a member who follows a link to Jobs gets the Sell button instead', async ({
  page,
  t,
  signIn,
}) => {
  await signIn();
  await page.goto('/jobs');

  await expect(getTab(page, t, 'Sell')).toBeVisible();
  await expect(getTab(page, t, 'Jobs')).toBeHidden();
});

test('lists today’s visits and then the coming days', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  await openAsAppraiser(
    page,
    { appraiser: await createWorkingDay(backend) },
    '/',
  );
  await getTab(page, t, 'Jobs').click();

  await expect(
    page.getByText(t('inspections.jobs.today', { count: 4 })),
  ).toBeVisible();
  await expect(getJobRow(page, '\\d\\d:00')).toHaveText([
    /^09:00/,
    /^11:00/,
    /^14:00/,
    /^17:00/,
    /^13:00/,
  ]);
  await expect(getJobRow(page, '11:00')).toContainText(
    t('inspections.status.next'),
  );
  await checkScreen('jobs');
});

test('opens a job with its seller from a map marker', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const seller = await backend.createUser({ name: '김도윤' });
  await openAsAppraiser(page, await createDueSale(backend, seller));

  await getExactButton(page, '10:00').click();

  await expect(
    getExactButton(page, t('saleRequests.seller.call', { name: '김도윤' })),
  ).toBeVisible();
  await checkScreen('job-scheduled');
});

test('lists the visits when the map cannot load', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await createDueSale(backend, await backend.createUser());
  await setDeviceState(page, { isMapAvailable: false });
  await openAsAppraiser(page, sale);

  await expect(getJobRow(page)).toBeVisible();
  await expect(page.getByLabel(t('inspections.jobs.map'))).toBeHidden();
  await checkScreen('jobs-without-map');
});

test('keeps an unsent offer of an earlier day in the list', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await createInspectedSale(backend, await backend.createUser());
  await backend.advanceClock(DAY_MS);
  await openAsAppraiser(page, sale);

  await expect(getJobRow(page)).toContainText(
    t('inspections.status.inspected'),
  );
  await checkScreen('jobs-unfinished');
});

test('keeps the form closed before the day of the visit', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await createScheduledSale(backend, await backend.createUser());
  await openAsAppraiser(page, sale, `/jobs/${sale.saleRequest.id}/inspection`);
  await expect(page.getByText(t('inspections.form.closed'))).toBeVisible();
  await checkScreen('inspection-closed');

  await getExactButton(page, t('inspections.form.viewJob')).click();

  const notice = new RegExp(t('inspections.job.opensOn', { day: '.+' }));
  await expect(page.getByText(notice)).toBeVisible();
  await checkScreen('job-upcoming');
});

test('shows the loading, error and empty states of the list', async ({
  page,
  t,
  signIn,
  checkScreen,
}) => {
  await signIn({ role: 'appraiser' });
  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    { name: 'jobs', path: '/jobs', urlPattern: SCHEDULE_URL },
  );

  await page.unroute(SCHEDULE_URL);
  await getExactButton(page, t('common.retry')).click();
  await expect(page.getByText(t('inspections.jobs.empty'))).toBeVisible();
  await checkScreen('jobs-empty');
});

test('shows the loading and error states of a job', async ({
  page,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await createDueSale(backend, await backend.createUser());
  await storeSession(page, sale.appraiser);

  await checkLoadingAndErrorStates(
    { page, t, checkScreen },
    { name: 'job', path: `/jobs/${sale.saleRequest.id}`, urlPattern: JOB_URL },
  );
});

test('opens today’s form offline without an earlier visit to the job', async ({
  page,
  context,
  t,
  backend,
  checkScreen,
}) => {
  const sale = await createDueSale(backend, await backend.createUser());
  const prefetch = page.waitForResponse(JOB_URL);
  await openAsAppraiser(page, sale);
  await (await prefetch).finished();
  await context.setOffline(true);
  await expect(page.getByText(t('common.offline.detail'))).toBeVisible();
  await checkScreen('jobs-offline');

  await getJobRow(page).click();
  await getExactButton(page, t('inspections.job.start')).click();

  await expect(
    getExactButton(page, t('inspections.form.submit')),
  ).toBeDisabled();
});
