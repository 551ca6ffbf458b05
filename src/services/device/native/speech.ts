import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { SpeechRecognizer } from '../types';

const LOCALES = { en: 'en-US', ko: 'ko-KR' };
const FIRST_RESULT_TIMEOUT_MS = 8000;
// iOS never ends a recognition by itself, so a pause after the last partial result ends it.
const SILENCE_TIMEOUT_MS = 1800;
// Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and iOS's "Retry" and "No speech detected".
const NO_MATCH_MESSAGE = /^(6|7|203|1110)\//;

// The library binds its handlers at start and removes them only when destroy completes.
let pendingTeardown: Promise<unknown> = Promise.resolve();

export const speech: SpeechRecognizer = {
  startRecognition(language, listeners) {
    let isActive = true;
    let transcript = '';
    let timer = setTimeout(() => finishRecognition(), FIRST_RESULT_TIMEOUT_MS);

    function cancelRecognition() {
      if (isActive) {
        isActive = false;
        clearTimeout(timer);
        pendingTeardown = pendingTeardown
          .then(() => Voice.destroy())
          .catch(() => undefined);
      }
    }

    function finishRecognition(reason: 'noMatch' | 'unavailable' = 'noMatch') {
      if (isActive) {
        cancelRecognition();
        return transcript
          ? listeners.onResult(transcript)
          : listeners.onError(reason);
      }
    }

    function updateTranscript({ value }: SpeechResultsEvent) {
      if (isActive && value?.[0]) {
        transcript = value[0];
        listeners.onPartialResult(transcript);
        clearTimeout(timer);
        timer = setTimeout(() => finishRecognition(), SILENCE_TIMEOUT_MS);
      }
    }

    async function startVoice() {
      await pendingTeardown;
      if (!isActive) {
        return;
      }
      Voice.onSpeechPartialResults = updateTranscript;
      Voice.onSpeechResults = event => {
        updateTranscript(event);
        // iOS also sends this event for partial results.
        if (Platform.OS === 'android') {
          finishRecognition();
        }
      };
      Voice.onSpeechError = ({ error }: SpeechErrorEvent) =>
        finishRecognition(
          NO_MATCH_MESSAGE.test(error?.message ?? '')
            ? 'noMatch'
            : 'unavailable',
        );
      await Voice.start(LOCALES[language], { REQUEST_PERMISSIONS_AUTO: false });
    }

    startVoice().catch(() => finishRecognition('unavailable'));
    return cancelRecognition;
  },
};
