import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp } from '../../../../test/renderApp';
import { SearchField } from '../SearchField';

async function startVoiceSearch({ permission = 'granted' } = {}) {
  const onSearch = jest.fn();
  const cancelRecognition = jest.fn();
  const startRecognition = jest.fn(() => cancelRecognition);
  await renderApp({
    element: <SearchField onSearch={onSearch} />,
    adapters: {
      speech: { startRecognition },
      permissions: { requestPermission: async () => permission },
    },
  });
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Voice search' })),
  );
  const listeners = startRecognition.mock.lastCall?.[1];
  return { onSearch, startRecognition, cancelRecognition, listeners };
}

it('does not write to the input while Hangul is composed', async () => {
  await renderApp({ element: <SearchField onSearch={jest.fn()} /> });
  fireEvent.changeText(screen.getByLabelText('Search cars'), '그랜ㅈ');
  const { value, defaultValue } = screen.getByLabelText('Search cars').props;
  expect({ value, defaultValue }).toEqual({ defaultValue: '' });
});

it('shows the text recognized so far', async () => {
  const { listeners } = await startVoiceSearch();
  act(() => listeners.onPartialResult('Santa'));
  expect(screen.getByText('Santa')).toBeOnTheScreen();
});

it('searches for the final result', async () => {
  const { listeners, onSearch } = await startVoiceSearch();
  act(() => listeners.onResult('Santa Fe'));
  expect(onSearch).toHaveBeenCalledWith('Santa Fe');
});

it('listens again after no match', async () => {
  const { listeners, startRecognition } = await startVoiceSearch();
  act(() => listeners.onError('noMatch'));
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Speak again' })),
  );
  expect(startRecognition).toHaveBeenCalledTimes(2);
});

it('reports an unavailable recognizer', async () => {
  const { listeners } = await startVoiceSearch();
  act(() => listeners.onError('unavailable'));
  expect(screen.getByText('Voice search is not available')).toBeOnTheScreen();
});

it('cancels recognition on Cancel', async () => {
  const { cancelRecognition } = await startVoiceSearch();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(cancelRecognition).toHaveBeenCalledTimes(1);
});

it('cancels recognition on unmount', async () => {
  const { cancelRecognition } = await startVoiceSearch();
  screen.unmount();
  expect(cancelRecognition).toHaveBeenCalledTimes(1);
});

it('cancels recognition when the app enters the background', async () => {
  const { cancelRecognition } = await startVoiceSearch();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
  act(() => notifyAppState('background'));
  expect(cancelRecognition).toHaveBeenCalledTimes(1);
});

it('does not start recognition without the permission', async () => {
  const { startRecognition } = await startVoiceSearch({
    permission: 'blocked',
  });
  expect(startRecognition).not.toHaveBeenCalled();
});
