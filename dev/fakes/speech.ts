import type { SpeechRecognizer } from '../../src/services/device/types';
import { readDeviceState } from './deviceState';

export const speech: SpeechRecognizer = {
  startRecognition(_language, listeners) {
    const { transcript, speechDurationMs } = readDeviceState();
    const timers = [
      setTimeout(() => listeners.onPartialResult(transcript), 600),
      setTimeout(
        () =>
          transcript
            ? listeners.onResult(transcript)
            : listeners.onError('noMatch'),
        speechDurationMs,
      ),
    ];
    return () => timers.forEach(clearTimeout);
  },
};
