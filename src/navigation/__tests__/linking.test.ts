import { findFocusedRoute } from '@react-navigation/native';
import { linking } from '../navigators/linking';

function parseLink(path) {
  const state = linking.getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state);
}

it('parses the year of a link as a number', () => {
  expect(parseLink('buy?model=Santa%20Fe&year=2022')).toMatchObject({
    name: 'Buy',
    params: { model: 'Santa Fe', year: 2022 },
  });
});

it.each(['buy?query=a&query=b', 'sell/manual?options=a&options=b'])(
  'ignores the repeated parameter link %s',
  path => expect(parseLink(path)).toBeUndefined(),
);
