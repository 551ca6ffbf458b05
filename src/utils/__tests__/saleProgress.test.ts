import { getSaleStatus, listRemainingSteps } from '../saleProgress';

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
