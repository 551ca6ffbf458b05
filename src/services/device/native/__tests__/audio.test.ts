import { NativeModules } from 'react-native';

// A native module calls back asynchronously.
const nativeSound = {
  prepare: jest.fn((_url, _key, _options, callback) =>
    Promise.resolve().then(() => callback(null, { duration: 6 })),
  ),
  play: jest.fn((_key, callback) => callback(true)),
  release: jest.fn(),
  setCategory: jest.fn(),
  getDirectories: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNSound = nativeSound;
const { audio } = require('../audio');

const CLIP_URL = 'https://api.example.com/engine.wav';

it('reports the duration of a loaded clip', async () => {
  expect((await audio.loadClip(CLIP_URL)).durationSeconds).toBe(6);
});

it('rejects a clip that fails to load', async () => {
  nativeSound.prepare.mockImplementationOnce((_url, _key, _options, callback) =>
    callback({ code: -1 }),
  );
  await expect(audio.loadClip(CLIP_URL)).rejects.toThrow(CLIP_URL);
});

it('calls back when playback ends', async () => {
  const onEnd = jest.fn();
  (await audio.loadClip(CLIP_URL)).play(onEnd);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('releases the native player', async () => {
  nativeSound.release.mockClear();
  (await audio.loadClip(CLIP_URL)).release();
  expect(nativeSound.release).toHaveBeenCalledTimes(1);
});

it('reports position 0 after release', async () => {
  const clip = await audio.loadClip(CLIP_URL);
  clip.release();
  expect(await clip.getPositionSeconds()).toBe(0);
});
