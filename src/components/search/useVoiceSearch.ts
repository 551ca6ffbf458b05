import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useLanguage } from '../../hooks/useFormat';
import { useDeviceAdapters } from '../../hooks/useServices';

export type VoiceStatus =
  'idle' | 'listening' | 'denied' | 'noMatch' | 'unavailable';

/** Recognition runs exactly while `status` is `listening`, so a cancel or an unmount releases the microphone. */
export function useVoiceSearch(onResult: (text: string) => void) {
  const { permissions, speech } = useDeviceAdapters();
  const language = useLanguage();
  const [status, setStatus] = useState<VoiceStatus>('idle');
  const [transcript, setTranscript] = useState('');

  const finishListening = useEffectEvent((text: string) => {
    setStatus('idle');
    onResult(text);
  });

  useEffect(() => {
    if (status !== 'listening') {
      return;
    }
    const cancelRecognition = speech.startRecognition(language, {
      onPartialResult: setTranscript,
      onResult: text => finishListening(text),
      onError: setStatus,
    });
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        setStatus('idle');
      }
    });
    return () => {
      subscription.remove();
      cancelRecognition();
    };
  }, [status, speech, language]);

  async function startListening() {
    Keyboard.dismiss();
    const permission = await permissions
      .requestPermission('microphone')
      .catch(() => 'unavailable' as const);
    setTranscript('');
    if (permission === 'requestable' || permission === 'blocked') {
      setStatus('denied');
    } else {
      setStatus(permission === 'unavailable' ? 'unavailable' : 'listening');
    }
  }

  const closeSearch = () => setStatus('idle');

  function openSettings() {
    closeSearch();
    permissions.openSettings();
  }

  return { status, transcript, startListening, closeSearch, openSettings };
}
