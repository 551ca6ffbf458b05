import type { Fuel } from '../../src/features/pricing/schemas.js';
import { createRandom } from './random.js';

const SAMPLE_RATE_HZ = 16_000;
const DURATION_SECONDS = 6;
const FADE_SECONDS = 0.3;
const PEAK_AMPLITUDE = 0.7 * 32_767;

interface SoundProfile {
  /** The firing frequency of an engine, or the whine of a motor or compressor. */
  idleHz: number;
  peakHz: number;
  /** Amplitude of each harmonic, from the fundamental up. */
  harmonics: number[];
  /** Noise that pulses with each firing. */
  clatterLevel: number;
  /** Steady noise of fans and intake air. */
  airLevel: number;
}

// Phone speakers reproduce little under 200 Hz, so the engines need their upper harmonics.
const ENGINE_HARMONICS = [0.6, 0.8, 0.6, 0.5, 0.35, 0.35, 0.2, 0.25, 0.12, 0.1];

// Four cylinders fire twice per revolution: 750 rpm is 25 Hz.
const SOUND_PROFILES: Record<Fuel, SoundProfile> = {
  gasoline: {
    idleHz: 25,
    peakHz: 100,
    harmonics: ENGINE_HARMONICS,
    clatterLevel: 2.5,
    airLevel: 0.5,
  },
  lpg: {
    idleHz: 24,
    peakHz: 88,
    harmonics: ENGINE_HARMONICS,
    clatterLevel: 1.5,
    airLevel: 0.7,
  },
  diesel: {
    idleHz: 27,
    peakHz: 72,
    harmonics: ENGINE_HARMONICS,
    clatterLevel: 9,
    airLevel: 0.8,
  },
  hybrid: {
    idleHz: 42,
    peakHz: 85,
    harmonics: ENGINE_HARMONICS,
    clatterLevel: 1,
    airLevel: 0.6,
  },
  electric: {
    idleHz: 220,
    peakHz: 760,
    harmonics: [0.6, 0.25, 0.12],
    clatterLevel: 0,
    airLevel: 0.6,
  },
  hydrogen: {
    idleHz: 330,
    peakHz: 1100,
    harmonics: [0.35, 0.1],
    clatterLevel: 0,
    airLevel: 2,
  },
};

/** 0 at idle, rising to 1 and back between the second and the fifth second. */
function getThrottle(seconds: number): number {
  return seconds > 2 && seconds < 5
    ? Math.sin(((seconds - 2) / 3) * Math.PI) ** 2
    : 0;
}

function synthesizeSamples(fuel: Fuel): Float64Array {
  const { idleHz, peakHz, harmonics, clatterLevel, airLevel } =
    SOUND_PROFILES[fuel];
  const random = createRandom(fuel);
  const samples = new Float64Array(SAMPLE_RATE_HZ * DURATION_SECONDS);
  let cycleCount = 0;
  let lowPassNoise = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const seconds = index / SAMPLE_RATE_HZ;
    const throttle = getThrottle(seconds);
    cycleCount += (idleHz + (peakHz - idleHz) * throttle) / SAMPLE_RATE_HZ;
    const phase = cycleCount % 1;
    lowPassNoise += 0.2 * (random.getNumber(-1, 1) - lowPassNoise);
    const tone = harmonics.reduce(
      (sum, amplitude, order) =>
        sum +
        amplitude * Math.sin(2 * Math.PI * phase * (order + 1) + order ** 2),
      0,
    );
    const noise =
      lowPassNoise * (airLevel + clatterLevel * Math.exp(-8 * phase));
    const fade = Math.min(
      1,
      Math.min(seconds, DURATION_SECONDS - seconds) / FADE_SECONDS,
    );
    samples[index] = (tone + noise) * (0.5 + 0.5 * throttle) * fade;
  }
  return samples;
}

/** Mono 16-bit PCM. */
function encodeWav(samples: Float64Array): Buffer {
  const dataLength = samples.length * 2;
  const wav = Buffer.alloc(44 + dataLength);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataLength, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk length
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataLength, 40);
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  samples.forEach((sample, index) =>
    wav.writeInt16LE(
      Math.round((sample / peak) * PEAK_AMPLITUDE),
      44 + index * 2,
    ),
  );
  return wav;
}

/** Returns a six-second WAV clip: idle, one rev, idle. */
export function synthesizeEngineAudio(fuel: Fuel): Buffer {
  return encodeWav(synthesizeSamples(fuel));
}
