import { expect, test } from 'vitest';
import { startTestServer } from '../testServer.js';
import { createValidRequest } from './fixtures/index.js';
import { applyMutation, listBoundaryMutations } from './mutations.js';
import { operations } from './openApi.js';
import { resetRateLimits, sendRequest } from './requests.js';

/** The fields that a user types. The app generates the others or offers them as choices. */
const TYPED_FIELDS: Record<string, string[]> = {
  requestSignInCode: ['body.recipient'],
  verifySignInCode: ['body.code'],
  signUp: ['body.name', 'body.phone'],
  updateProfile: ['body.name', 'body.phone'],
  requestContactCode: ['body.recipient'],
  verifyContact: ['body.code'],
  createInquiry: [
    'body.businessNo',
    'body.company',
    'body.contactPhone',
    'body.vehicleCount',
  ],
  submitBusiness: ['body.businessNo', 'body.company'],
  searchDistricts: ['query.query'],
  searchListings: ['query.query', 'query.maxPriceKrw', 'query.maxMileageKm'],
  savePreferences: ['body.budgetKrw'],
  lookUpHistory: ['body.plate'],
  estimateByPlate: ['body.plate'],
  estimateManually: ['body.plate', 'body.mileage'],
  createSaleRequest: ['body.address.detail'],
  savePayoutAccount: ['body.number', 'body.holder'],
  getMileageQuote: ['query.mileage'],
  submitInspection: [
    'body.mileage',
    'body.notes',
    'body.lines.0.detail',
    'body.lines.0.amountKrw',
  ],
  getQuote: ['query.depositKrw'],
  createOrder: ['body.depositKrw', 'body.address.detail', 'body.contactPhone'],
};

// The fallback for an untyped field names it: "sort: Invalid option" and "… (sort)".
const SENTENCE_PATTERNS = {
  en: /^[A-Z][^:가-힣]*(:.*)?\.$/,
  ko: /[가-힣].*요\.$/,
};

test.each(operations.filter(({ operationId }) => operationId in TYPED_FIELDS))(
  '$operationId explains each refusal of typed input in both languages',
  async operation => {
    const server = await startTestServer();
    let request = await createValidRequest(server, operation);
    const typedFields = TYPED_FIELDS[operation.operationId]!;
    const mutations = listBoundaryMutations(request.input).filter(
      ({ path, value }) =>
        typedFields.includes(path.join('.')) &&
        ['string', 'number', 'undefined'].includes(typeof value) &&
        value !== 1,
    );
    const explainedFields = new Set<string>();

    for (const mutation of mutations) {
      for (const [language, pattern] of Object.entries(SENTENCE_PATTERNS)) {
        await resetRateLimits(server);
        const input = applyMutation(request.input, mutation);
        const response = await sendRequest(
          request.owner.client,
          operation,
          input,
        ).set('Accept-Language', language);
        if (response.ok) {
          if (request.isSingleUse) {
            request = await createValidRequest(server, operation);
          }
          break;
        }
        expect(response.body.message, JSON.stringify(mutation)).toMatch(
          pattern,
        );
        explainedFields.add(mutation.path.join('.'));
      }
    }

    expect([...explainedFields].sort()).toEqual([...typedFields].sort());
  },
);

test('gives the plate message for a plate of any length', async () => {
  const { client } = await (await startTestServer()).signIn();

  const response = await client
    .post('/vehicles/by-plate')
    .send({ plate: '1'.repeat(1000) });

  expect(response.body.message).toBe('Enter a valid plate number.');
});
