import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createListingSummary } from '../../../../test/listings';
import { renderApp } from '../../../../test/renderApp';
import { IconButton } from '../../../components/ui/IconButton';

jest.mock('../../../components/ui/IconButton', () => ({
  IconButton: jest.fn(
    jest.requireActual('../../../components/ui/IconButton').IconButton,
  ),
}));

const ADD_LABEL = 'Add 2022 Grandeur to favourites';
const REMOVE_LABEL = 'Remove 2022 Grandeur from favourites';

const advanceTime = (durationMs = 100) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderBuyTab({ responses, ...options } = {}) {
  const listings = Array.from({ length: 5 }, (_, index) =>
    createListingSummary(index),
  );
  const favoriteIds = new Set();
  const result = await renderApp({
    ...options,
    route: { name: 'Tabs', state: { routes: [{ name: 'Buy' }] } },
    responses: {
      'GET /listings': { items: listings, nextCursor: null },
      'GET /favorites': () => ({
        data: { items: listings.filter(({ id }) => favoriteIds.has(id)) },
      }),
      'PUT /favorites/listing-2': async () => {
        await new Promise(resolve => setTimeout(resolve, 50));
        favoriteIds.add('listing-2');
        return { status: 204, data: '' };
      },
      'DELETE /favorites/listing-2': () => {
        favoriteIds.delete('listing-2');
        return { status: 204, data: '' };
      },
      ...responses,
    },
  });
  await advanceTime();
  return { ...result, favoriteIds };
}

it('re-renders only the pressed card when a favourite is toggled', async () => {
  const RemoteImage = jest.fn(() => null);
  await renderBuyTab({ isSignedIn: true, adapters: { RemoteImage } });
  RemoteImage.mockClear();
  IconButton.mockClear();

  fireEvent.press(screen.getAllByLabelText(ADD_LABEL)[2]);
  await advanceTime(1000);

  const renderedLabels = IconButton.mock.calls.map(([props]) => props.label);
  expect(new Set(renderedLabels)).toEqual(new Set([REMOVE_LABEL]));
  expect(screen.getAllByLabelText(REMOVE_LABEL)).toHaveLength(1);
  expect(RemoteImage).not.toHaveBeenCalled();
});

it('stores the last of two quick presses on a heart', async () => {
  const { favoriteIds } = await renderBuyTab({ isSignedIn: true });
  fireEvent.press(screen.getAllByLabelText(ADD_LABEL)[2]);
  fireEvent.press(screen.getByLabelText(REMOVE_LABEL));
  await advanceTime(1000);
  expect(favoriteIds.size).toBe(0);
});

it('sends one search for a burst of keystrokes', async () => {
  const { requests } = await renderBuyTab();
  for (const text of ['그', '그래', '그랜', '그랜저']) {
    fireEvent.changeText(screen.getByLabelText('Search cars'), text);
    await advanceTime();
  }
  await advanceTime(1000);
  const searchRequests = requests.filter(
    ({ url, params }) => url === '/listings' && params.query,
  );
  expect(searchRequests.map(({ params }) => params.query)).toEqual(['그랜저']);
});

it('keeps the list and reports a failed pull to refresh', async () => {
  const getPage = jest
    .fn(() => ({ status: 500 }))
    .mockReturnValueOnce({
      data: { items: [createListingSummary(0)], nextCursor: null },
    });
  await renderBuyTab({ responses: { 'GET /listings': getPage } });
  const { refreshControl } = screen.UNSAFE_getByType(FlatList).props;
  await act(() => refreshControl.props.onRefresh());
  await advanceTime();

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('2022 Grandeur')).toBeOnTheScreen();
});
