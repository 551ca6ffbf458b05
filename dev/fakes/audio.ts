import type { AudioPlayer } from '../../src/services/device/types';

export const audio: AudioPlayer = {
  async loadClip(url) {
    const element = new Audio(url);
    await new Promise((resolve, reject) => {
      element.oncanplaythrough = resolve;
      element.onerror = () =>
        reject(new Error(`Cannot load audio from ${url}`));
    });
    return {
      durationSeconds: element.duration,
      play(onEnd) {
        element.onended = onEnd;
        element.play().catch(onEnd);
      },
      pause: () => element.pause(),
      getPositionSeconds: async () => element.currentTime,
      release: () => element.pause(),
    };
  },
};
