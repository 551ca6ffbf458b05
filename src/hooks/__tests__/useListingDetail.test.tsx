import { act } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { networkChanged } from '../../store/networkSlice';
import { useListingDetail } from '../useListingDetail';
import { useAppDispatch } from '../useStore';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

/** The listing arrives only after the connection is lost, as a cached one does. */
async function openListingOffline() {
  let dispatch;
  let releaseListing;
  function ListingProbe() {
    dispatch = useAppDispatch();
    useListingDetail('listing-id');
    return null;
  }
  const { requests } = await renderApp({
    element: <ListingProbe />,
    responses: {
      'GET /listings/listing-id': async () => {
        if (!releaseListing) {
          await new Promise(resolve => (releaseListing = resolve));
        }
        return { data: { id: 'listing-id', state: 'available' } };
      },
      'POST /listings/listing-id/views': {},
    },
  });
  const setOffline = isOffline =>
    act(async () => {
      dispatch(networkChanged({ isOffline }));
      releaseListing();
      await jest.advanceTimersByTimeAsync(100);
    });
  await setOffline(true);
  return {
    setOffline,
    countViews: () => requests.filter(({ method }) => method === 'post').length,
  };
}

it('records no view offline', async () => {
  const { countViews } = await openListingOffline();
  expect(countViews()).toBe(0);
});

it('records the view once when the connection returns', async () => {
  const { setOffline, countViews } = await openListingOffline();
  await setOffline(false);
  await setOffline(true);
  await setOffline(false);
  expect(countViews()).toBe(1);
});
