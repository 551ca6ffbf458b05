import { estimate } from '../estimate';

const { plate, reason } = estimate.en;

test.each([
  ['Enter a valid plate number.', plate.invalid],
  ['Link your connected car to price by plate', reason.unlinked],
  ['Connected car link unavailable.', reason.linkUnavailable],
])('has the specified message "%s"', (expected, actual) => {
  expect(actual).toBe(expected);
});
