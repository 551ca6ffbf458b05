import { expect, test } from 'vitest';
import { canTransition, OPEN_STATES, SALE_STATES } from './states.js';

test('permits exactly the specified transitions', () => {
  const transitions = SALE_STATES.flatMap(from =>
    SALE_STATES.filter(to => canTransition(from, to)).map(
      to => `${from} > ${to}`,
    ),
  );

  expect(transitions).toEqual([
    'requested > scheduled',
    'requested > cancelled',
    'scheduled > requested',
    'scheduled > inspected',
    'scheduled > cancelled',
    'inspected > offered',
    'offered > accepted',
    'offered > declined',
    'accepted > paid',
  ]);
});

test('counts a request as open until it is declined, paid or cancelled', () => {
  expect(OPEN_STATES).toEqual([
    'requested',
    'scheduled',
    'inspected',
    'offered',
    'accepted',
  ]);
});
