import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceAdapters } from '../../hooks/useServices';
import type { AudioClip } from '../../services/device/types';

const LOAD_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 100;

type PlaybackStatus = 'stopped' | 'loading' | 'playing' | 'failed';

/** Downloads the clip on the first play, and releases it when the screen loses focus. */
export function useAudioClip(url: string) {
  const { audio } = useDeviceAdapters();
  const [status, setStatus] = useState<PlaybackStatus>('stopped');
  const [clip, setClip] = useState<AudioClip | null>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const isLoading = status === 'loading';
  const isPlaying = status === 'playing';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    audio.loadClip(url).then(
      loadedClip => {
        if (isCurrent) {
          setClip(loadedClip);
          setStatus('playing');
        } else {
          loadedClip.release();
        }
      },
      () => isCurrent && setStatus('failed'),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [audio, isLoading, url]);

  useEffect(() => {
    if (!clip || !isPlaying) {
      return;
    }
    let isCurrent = true;
    clip.play(() => {
      if (isCurrent) {
        isCurrent = false;
        setStatus('stopped');
        setPositionSeconds(0);
      }
    });
    const timer = setInterval(async () => {
      const seconds = await clip.getPositionSeconds();
      if (isCurrent) {
        setPositionSeconds(seconds);
      }
    }, PROGRESS_INTERVAL_MS);
    // In the background, Android keeps playing and iOS pauses without a callback.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        clip.pause();
        setStatus('stopped');
      }
    });
    return () => {
      subscription.remove();
      isCurrent = false;
      clearInterval(timer);
    };
  }, [clip, isPlaying]);

  useEffect(() => () => clip?.release(), [clip]);

  useFocusEffect(
    useCallback(
      () => () => {
        setClip(null);
        setStatus('stopped');
        setPositionSeconds(0);
      },
      [],
    ),
  );

  function togglePlayback() {
    if (isPlaying || isLoading) {
      clip?.pause();
      setStatus('stopped');
    } else {
      setStatus(clip ? 'playing' : 'loading');
    }
  }

  return {
    status,
    positionSeconds,
    durationSeconds: clip?.durationSeconds ?? 0,
    togglePlayback,
  };
}
