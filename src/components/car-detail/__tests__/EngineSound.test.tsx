import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppState } from 'react-native';
import { renderApp } from '../../../../test/renderApp';
import { Button } from '../../ui';
import { EngineSound } from '../EngineSound';

const Stack = createNativeStackNavigator();
const SENSORY = { engineAudioUrl: '/media/engine.wav', engineNoiseDb: 42.5 };

function PlayerScreen({ navigation }) {
  return (
    <>
      <EngineSound sensory={SENSORY} hasEngine />
      <Button label="Leave" onPress={() => navigation.navigate('Other')} />
    </>
  );
}

function EmptyScreen() {
  return null;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  return act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses play. The clip loads when `finishLoading` is called. */
async function startPlayback() {
  const clip = {
    durationSeconds: 6,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    getPositionSeconds: async () => 2,
  };
  let resolveClip;
  const loadClip = jest.fn(
    () => new Promise(resolve => (resolveClip = resolve)),
  );
  await renderApp({
    element: (
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={PlayerScreen} />
        <Stack.Screen name="Other" component={EmptyScreen} />
      </Stack.Navigator>
    ),
    adapters: { audio: { loadClip } },
  });
  await pressButton('Play the recording');
  const finishLoading = () => act(async () => resolveClip(clip));
  return { clip, loadClip, finishLoading };
}

it('resumes without downloading the clip again', async () => {
  const { loadClip, finishLoading } = await startPlayback();
  await finishLoading();
  await pressButton('Pause the recording');
  await pressButton('Play the recording');
  expect(loadClip).toHaveBeenCalledTimes(1);
});

it('resets the position when the clip ends', async () => {
  const { clip, finishLoading } = await startPlayback();
  await finishLoading();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByText('0:02')).toBeOnTheScreen();
  act(() => clip.play.mock.lastCall[0]());
  expect(screen.getByText('0:00')).toBeOnTheScreen();
});

it('releases the clip when another screen opens', async () => {
  const { clip, finishLoading } = await startPlayback();
  await finishLoading();
  await pressButton('Leave');
  expect(clip.release).toHaveBeenCalledTimes(1);
});

it('does not play a clip that loads after the screen lost focus', async () => {
  const { clip, finishLoading } = await startPlayback();
  await pressButton('Leave');
  await finishLoading();
  expect(clip.play).not.toHaveBeenCalled();
});

it('reports a failure when loading times out', async () => {
  await startPlayback();
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(screen.getByText(/did not load/)).toBeOnTheScreen();
});

it('pauses when the app moves to the background', async () => {
  const { clip, finishLoading } = await startPlayback();
  await finishLoading();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
  act(() => notifyAppState('background'));
  expect(clip.pause).toHaveBeenCalledTimes(1);
});
