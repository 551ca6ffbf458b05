import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { findNativeFaults } from '../../../test/findNativeFaults';
import { listing } from '../../../test/fixtures/buying';
import { NOW } from '../../../test/fixtures/catalog';
import { member, responses } from '../../../test/fixtures/responses';
import { estimate, PLATE } from '../../../test/fixtures/selling';
import { renderApp, settleRequests } from '../../../test/renderApp';
import { createI18n } from '../../locales';
import { linking } from '../navigators/linking';
import { stackRoutes } from '../navigators/stackRoutes';

const { t } = createI18n('en');
const TAB_NAMES = Object.keys(linking.config.screens.Tabs.screens);
const listingId = listing.id;
const estimateId = estimate.id;

/** `text` appears only once the screen has its data. Each of `sheetButtons` opens a sheet. */
const CASES = [
  { name: 'Home', text: 'Reading a tyre' },
  { name: 'Buy', text: '2 cars', sheetButtons: [t('listings.filter.title')] },
  { name: 'Jobs', role: 'appraiser', text: /Sejong-daero/ },
  { name: 'Insights', text: /1,240/ },
  {
    name: 'MyPage',
    text: member.name,
    sheetButtons: [t('accounts.signOut.action')],
  },
  { name: 'MyPage', role: 'guest', text: t('accounts.myPage.signIn') },

  { name: 'SignIn', role: 'guest', text: t('accounts.recipient.submit') },
  { name: 'EditProfile', text: member.email },
  {
    name: 'VerifyContact',
    params: { channel: 'email' },
    text: t('accounts.profile.email.replaceTitle'),
  },
  { name: 'AppSettings', text: t('settings.permissionStates.granted') },
  { name: 'Licenses', text: 'Pretendard' },
  {
    name: 'Corporate',
    text: 'Test Fleet',
    sheetButtons: [t('corporate.registration.change')],
  },
  { name: 'CorporateInquiry', text: t('corporate.form.submit') },
  {
    name: 'DataDeletion',
    text: t('deletion.headline'),
    sheetButtons: [t('deletion.request')],
  },

  { name: 'PlateEntry', text: '2022 Grandeur' },
  { name: 'ManualEstimate', text: 'Grandeur' },
  {
    name: 'ManualEstimate',
    params: { model: 'Grandeur', year: 2022 },
    text: 'Sunroof',
    sheetButtons: [/Premium/],
  },
  { name: 'Estimate', params: { estimateId }, text: '₩23.75–26.25M' },
  { name: 'MyCars', text: '2022 Grandeur' },
  { name: 'ConnectedCar', text: '2022 Grandeur' },
  {
    name: 'BookInspection',
    params: { estimateId },
    text: '09:00',
    sheetButtons: [new RegExp(t('address.districtPlaceholder'))],
  },
  {
    name: 'BookingConfirmation',
    params: { saleRequestId: 'scheduled' },
    text: '14:00',
  },
  { name: 'SaleRequests', text: '₩24,600,000' },
  {
    name: 'SaleRequestDetail',
    params: { saleRequestId: 'scheduled' },
    text: 'Test Appraiser',
    sheetButtons: [
      t('saleRequests.reschedule.action'),
      t('saleRequests.cancel.action'),
    ],
  },
  {
    name: 'SaleRequestDetail',
    params: { saleRequestId: 'offered' },
    text: '₩24,600,000',
    sheetButtons: [t('offers.accepted.action')],
  },
  {
    name: 'SaleRequestDetail',
    params: { saleRequestId: 'paid' },
    text: 'KB Kookmin Bank',
  },
  {
    name: 'PayoutAccount',
    params: { saleRequestId: 'accepted' },
    text: /₩24,600,000/,
    sheetButtons: [new RegExp(t('offers.payout.chooseBank'))],
  },
  {
    name: 'JobDetail',
    role: 'appraiser',
    params: { jobId: 'scheduled' },
    text: 'Test Seller',
  },
  {
    name: 'JobDetail',
    role: 'appraiser',
    params: { jobId: 'inspected' },
    text: '₩24,600,000',
    sheetButtons: [t('inspections.offer.send')],
  },
  {
    name: 'InspectionForm',
    role: 'appraiser',
    params: { jobId: 'scheduled' },
    text: '₩25,000,000',
    sheetButtons: [t('inspections.line.create')],
  },

  {
    name: 'CarDetail',
    params: { listingId },
    text: '41.0 dB',
    sheetButtons: [t('carDetail.gallery.zoom', { number: 1 })],
  },
  { name: 'Diagnosis', params: { listingId }, text: 'Roof' },
  { name: 'HistoryLookup', text: t('history.lookup.submit') },
  { name: 'HistoryReport', params: { plate: PLATE }, text: 'Oil change' },
  { name: 'Favorites', text: '1 car' },
  { name: 'Preferences', text: '#Family' },
  {
    name: 'Checkout',
    params: { listingId },
    text: '₩787,363',
    sheetButtons: [t('checkout.release.action')],
  },
  { name: 'Orders', text: '₩28,800,000' },
  {
    name: 'OrderDetail',
    params: { orderId: 'pending' },
    text: 'C-270111-01',
    sheetButtons: [t('orders.card.open')],
  },
  {
    name: 'OrderDetail',
    params: { orderId: 'delivered' },
    text: 'reference-1',
  },

  {
    name: 'Trends',
    text: '1,240',
    sheetButtons: [new RegExp(t('trends.month.choose'))],
  },
  {
    name: 'ModelTrend',
    params: { model: 'Grandeur' },
    text: '1,240',
    sheetButtons: [t('trends.model.compare')],
  },
  {
    name: 'MarketPrice',
    text: '₩29,000,000',
    sheetButtons: [new RegExp(t('marketPrice.changeModel'))],
  },
  { name: 'Tips', text: 'Reading a tyre' },
  {
    name: 'TipArticle',
    params: { slug: 'tyres' },
    text: 'Depth decides grip.',
  },
].map(screenCase => ({
  role: 'member',
  sheetButtons: [],
  title: [
    screenCase.name,
    screenCase.role,
    ...Object.values(screenCase.params ?? {}),
  ]
    .filter(Boolean)
    .join(' '),
  ...screenCase,
}));

let consoleMessages;

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(values.join(' ')),
      );
  }
});

function findOpenModals() {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .filter(modal => modal.props.visible !== false);
}

async function checkSheet(buttonName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await settleRequests();
  expect(findOpenModals()).toHaveLength(1);
  expect(findNativeFaults()).toEqual([]);

  // The event of Android's back button.
  fireEvent(findOpenModals()[0], 'requestClose');
  expect(findOpenModals()).toHaveLength(0);
}

it('has a case for every route and tab', () => {
  expect(new Set(CASES.map(({ name }) => name))).toEqual(
    new Set([...TAB_NAMES, ...Object.keys(stackRoutes)]),
  );
});

it.each(CASES)(
  `renders $title on ${Platform.OS}`,
  async ({ name, params, role, text, sheetButtons }) => {
    const { requests } = await renderApp({
      route: TAB_NAMES.includes(name)
        ? { name: 'Tabs', params: { screen: name } }
        : { name, params },
      hasTabsBeneath: false,
      isSignedIn: role !== 'guest',
      responses: { ...responses, 'GET /me': { ...member, role } },
    });
    await settleRequests();

    expect(screen.getAllByText(text)).not.toHaveLength(0);
    expect(findNativeFaults()).toEqual([]);
    for (const buttonName of sheetButtons) {
      await checkSheet(buttonName);
    }
    expect(Object.keys(responses)).toEqual(
      expect.arrayContaining(
        requests.map(({ method, url }) => `${method.toUpperCase()} ${url}`),
      ),
    );
    expect(consoleMessages).toEqual([]);
  },
);
