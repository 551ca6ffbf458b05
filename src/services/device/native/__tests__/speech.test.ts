import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The library's own JavaScript runs against a stub of its native module.
NativeModules.Voice = {
  startSpeech: jest.fn((...callArguments) => callArguments.at(-1)(false)),
  destroySpeech: jest.fn(callback => callback(false)),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { speech } = require('../speech');

let cancelRecognition;

async function startRecognition(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listeners = {
    onPartialResult: jest.fn(),
    onResult: jest.fn(),
    onError: jest.fn(),
  };
  cancelRecognition = speech.startRecognition('ko', listeners);
  await jest.advanceTimersByTimeAsync(0);
  return listeners;
}

afterEach(async () => {
  cancelRecognition();
  await jest.advanceTimersByTimeAsync(0);
});

it('ends with the final result on Android', async () => {
  const { onResult } = await startRecognition('android');
  DeviceEventEmitter.emit('onSpeechResults', { value: ['그랜저', '그랜져'] });
  expect(onResult.mock.calls).toEqual([['그랜저']]);
});

it('ends with the last result after a pause on iOS', async () => {
  const { onResult } = await startRecognition('ios');
  DeviceEventEmitter.emit('onSpeechResults', { value: ['그랜'] });
  DeviceEventEmitter.emit('onSpeechResults', { value: ['그랜저'] });
  await jest.advanceTimersByTimeAsync(2000);
  expect(onResult.mock.calls).toEqual([['그랜저']]);
});

it('reports no match when nothing is said', async () => {
  const { onError } = await startRecognition('ios');
  await jest.advanceTimersByTimeAsync(8000);
  expect(onError.mock.calls).toEqual([['noMatch']]);
});

it.each([
  ['7/No match', 'noMatch'],
  ['6/No speech input', 'noMatch'],
  ['1110/No speech detected', 'noMatch'],
  ['2/Network error', 'unavailable'],
  ['User denied access to speech recognition', 'unavailable'],
])('reports the error "%s" as %s', async (message, expected) => {
  const { onError } = await startRecognition('android');
  DeviceEventEmitter.emit('onSpeechError', { error: { message } });
  expect(onError.mock.calls).toEqual([[expected]]);
});

it('reports a recogniser that fails to start', async () => {
  NativeModules.Voice.startSpeech.mockImplementationOnce(
    (_locale, _options, callback) => callback('Not bound'),
  );
  const { onError } = await startRecognition('android');
  expect(onError.mock.calls).toEqual([['unavailable']]);
});

it('removes its listeners when cancelled', async () => {
  await startRecognition('android');
  cancelRecognition();
  await jest.advanceTimersByTimeAsync(0);
  expect(DeviceEventEmitter.listenerCount('onSpeechResults')).toBe(0);
});

it('delivers results to a recognition started right after a cancellation', async () => {
  await startRecognition('android');
  cancelRecognition();
  const { onResult } = await startRecognition('android');
  DeviceEventEmitter.emit('onSpeechResults', { value: ['투싼'] });
  expect(onResult.mock.calls).toEqual([['투싼']]);
});
