import Sound from 'react-native-sound';
import type { AudioPlayer } from '../types';

function loadSound(url: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(url, undefined, error =>
      error
        ? reject(new Error(`Cannot load audio from ${url}`))
        : resolve(sound),
    );
  });
}

export const audio: AudioPlayer = {
  async loadClip(url) {
    // The user pressed play, so the clip is audible with the iPhone's silent switch on.
    Sound.setCategory('Playback');
    const sound = await loadSound(url);
    return {
      durationSeconds: sound.getDuration(),
      play: onEnd => sound.play(() => onEnd()),
      pause: () => sound.pause(),
      // A released sound never calls back.
      getPositionSeconds: () =>
        new Promise(resolve =>
          sound.isLoaded() ? sound.getCurrentTime(resolve) : resolve(0),
        ),
      release: () => sound.release(),
    };
  },
};
