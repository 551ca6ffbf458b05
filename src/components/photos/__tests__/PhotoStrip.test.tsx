import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../../../test/renderApp';
import { PhotoStrip } from '../PhotoStrip';

const PHOTOS = ['a', 'b'].map(id => ({
  id,
  url: `/photos/${id}`,
  thumbnailUrl: `/photos/${id}?size=thumbnail`,
}));

/** Returns a function that gives the props of the last rendered image. */
async function renderStrip() {
  const RemoteImage = jest.fn(() => null);
  await renderApp({
    element: <PhotoStrip photos={PHOTOS} />,
    isSignedIn: true,
    adapters: { RemoteImage },
  });
  return () => RemoteImage.mock.lastCall[0];
}

it('requests thumbnails with the session token', async () => {
  const getImageProps = await renderStrip();
  expect(getImageProps()).toMatchObject({
    uri: 'https://api.example.com/photos/b?size=thumbnail',
    headers: { Authorization: 'Bearer session-token' },
  });
});

it('moves to the next photo on a swipe in the viewer', async () => {
  await renderStrip();
  fireEvent.press(screen.getByRole('button', { name: 'Photo 1' }));
  fireEvent.scroll(screen.UNSAFE_getByProps({ pagingEnabled: true }), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
  });
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

it('offers a retry when the full photo fails to load', async () => {
  const getImageProps = await renderStrip();
  fireEvent.press(screen.getByRole('button', { name: 'Photo 2' }));
  act(() => getImageProps().onError());
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
