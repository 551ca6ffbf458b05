import {
  findMostUrgentSale,
  getSaleStatus,
  listRemainingSteps,
} from '../saleProgress';

test('lists the steps that follow the current state', () => {
  expect(listRemainingSteps('offered')).toEqual(['accepted', 'paid']);
});

test.each(['paid', 'declined', 'cancelled'])(
  'lists no step after %s',
  state => {
    expect(listRemainingSteps(state)).toEqual([]);
  },
);

test('reports a slot problem in place of the state', () => {
  expect(getSaleStatus({ state: 'requested', slotProblem: 'missed' })).toEqual({
    name: 'missed',
    tone: 'warning',
  });
});

test('distinguishes an expiry from a decline', () => {
  expect(getSaleStatus({ state: 'declined', isOfferExpired: true }).name).toBe(
    'expired',
  );
});

describe('findMostUrgentSale', () => {
  const earlier = {
    state: 'scheduled',
    slotProblem: null,
    slotStart: '2027-03-11T01:00:00.000Z',
  };
  const later = { ...earlier, slotStart: '2027-03-12T01:00:00.000Z' };

  test('returns the earliest visit', () => {
    expect(findMostUrgentSale([later, earlier])).toBe(earlier);
  });

  test('prefers a sale that needs a payout account', () => {
    const accepted = { ...later, state: 'accepted', needsPayoutAccount: true };

    expect(findMostUrgentSale([earlier, accepted])).toBe(accepted);
  });

  test('prefers a sale that needs a new slot', () => {
    const unassigned = { ...later, slotProblem: 'noAppraiser' };

    expect(findMostUrgentSale([earlier, unassigned])).toBe(unassigned);
  });
});
