import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { useAppDispatch } from '../../../hooks/useStore';
import { networkChanged } from '../../../store/networkSlice';
import { PhotoPickerGrid } from '../PhotoPickerGrid';
import { usePhotoUploads } from '../usePhotoUploads';

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));
const createPermissions = (...refusedNames) => ({
  requestPermission: async name =>
    refusedNames.includes(name) ? 'blocked' : 'granted',
});

async function renderGrid({
  pickedCount = 1,
  initialPhotos,
  respond,
  permissions = createPermissions(),
} = {}) {
  const state = {};
  function Form() {
    state.dispatch = useAppDispatch();
    state.uploads = usePhotoUploads(initialPhotos);
    return <PhotoPickerGrid uploads={state.uploads} />;
  }
  let uploadCount = 0;
  state.pickPhotos = jest.fn(async () =>
    Array.from({ length: pickedCount }, (_, index) => ({
      uri: `file:///${index}.jpg`,
    })),
  );
  const { requests } = await renderApp({
    element: <Form />,
    isSignedIn: true,
    adapters: {
      permissions,
      photoPicker: {
        pickPhotos: state.pickPhotos,
        createUploadBody: async () => new FormData(),
      },
    },
    responses: {
      'POST /photos':
        respond ?? (() => ({ data: { id: `id-${++uploadCount}` } })),
    },
  });
  await flushUpdates();
  state.requests = requests;
  return state;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

it('uploads the picked photos in order', async () => {
  const state = await renderGrid({ pickedCount: 2 });
  await pressButton('Library');
  await flushUpdates();
  expect(state.uploads).toMatchObject({
    photoIds: ['id-1', 'id-2'],
    isComplete: true,
  });
});

it('gives an upload a 60-second timeout', async () => {
  const state = await renderGrid();
  await pressButton('Camera');
  expect(state.requests.find(({ url }) => url === '/photos').timeout).toBe(
    60_000,
  );
});

it('shows the progress of an upload', async () => {
  await renderGrid({
    respond: request =>
      new Promise(() => request.onUploadProgress({ progress: 0.4 })),
  });
  await pressButton('Library');
  expect(
    screen.getByRole('progressbar', { name: 'Uploading photo 1' }),
  ).toHaveTextContent('40%');
});

it('keeps at most 10 photos', async () => {
  const state = await renderGrid({ pickedCount: 12 });
  await pressButton('Library');
  expect(state.uploads.photos).toHaveLength(10);
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

it('retries a failed upload', async () => {
  const respond = jest
    .fn()
    .mockReturnValueOnce({ status: 500 })
    .mockReturnValue({ data: { id: 'id-1' } });
  const state = await renderGrid({ respond });
  await pressButton('Library');
  await pressButton('Upload photo 1 again');
  expect(state.uploads.photoIds).toEqual(['id-1']);
});

it('is complete once a failed photo is removed', async () => {
  const state = await renderGrid({ respond: () => ({ status: 500 }) });
  await pressButton('Library');
  await pressButton('Remove photo 1');
  expect(state.uploads).toMatchObject({ isComplete: true, hasFailure: false });
});

it('aborts the upload of a removed photo', async () => {
  const state = await renderGrid({
    respond: () => new Promise(() => undefined),
  });
  await pressButton('Library');
  await pressButton('Remove photo 1');
  expect(
    state.requests.find(({ url }) => url === '/photos').signal.aborted,
  ).toBe(true);
});

it('uploads only the initial photos that have no ID', async () => {
  const initialPhotos = [
    { key: 'a', uri: 'file:///a.jpg', photoId: 'stored' },
    { key: 'b', uri: 'file:///b.jpg', photoId: null },
  ];
  const state = await renderGrid({ initialPhotos });
  expect(state.uploads.photoIds).toEqual(['stored', 'id-1']);
});

it('defers an upload until the device is online', async () => {
  const state = await renderGrid();
  act(() => {
    state.dispatch(networkChanged({ isOffline: true }));
  });
  await pressButton('Library');
  expect(state.uploads.photoIds).toEqual([]);
  act(() => {
    state.dispatch(networkChanged({ isOffline: false }));
  });
  await flushUpdates();
  expect(state.uploads.photoIds).toEqual(['id-1']);
});

it('falls back to the library when the camera is refused', async () => {
  const state = await renderGrid({ permissions: createPermissions('camera') });
  await pressButton('Camera');
  expect(state.pickPhotos).toHaveBeenCalledWith('library', 10);
});

it('offers the settings when both sources are refused', async () => {
  await renderGrid({
    permissions: createPermissions('camera', 'photoLibrary'),
  });
  await pressButton('Camera');
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

it('reports a picker failure', async () => {
  const state = await renderGrid();
  state.pickPhotos.mockRejectedValue(new Error('Picker failed'));
  await pressButton('Library');
  expect(screen.getByText(/could not open that photo/)).toBeOnTheScreen();
});
