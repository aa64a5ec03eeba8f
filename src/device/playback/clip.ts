/** Mono audio from -1 to 1. */
export interface Clip {
  samples: Float32Array;
  sampleRateHz: number;
}

export interface Excerpt {
  startMs?: number;
  endMs?: number;
  /** 0–1. */
  volume?: number;
}

export const DECODING_RATE_HZ = 48_000;

const TARGET_PEAK = 0.8;
/** 20 dB: more would turn a quiet take into hiss. */
const MAX_GAIN = 10;
const FADE_MS = 6;

export const peakOf = (samples: Float32Array): number =>
  samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);

/** A copy of part of a clip, brought to a comfortable level and faded so that its cuts do not click. */
export function excerptOf(clip: Clip, { startMs = 0, endMs = Infinity, volume = 1 }: Excerpt): Clip {
  const { samples, sampleRateHz } = clip;
  const indexAt = (timeMs: number): number => Math.max(0, Math.round((timeMs * sampleRateHz) / 1000));
  // The whole clip sets the level, so that a weak sound stays weak.
  const gain = volume * Math.min(MAX_GAIN, TARGET_PEAK / peakOf(samples));
  const fadeLength = indexAt(FADE_MS);
  const part = samples.subarray(indexAt(startMs), indexAt(endMs));
  return {
    sampleRateHz,
    samples: part.map(
      (sample, index) =>
        sample * gain * Math.min(1, index / fadeLength, (part.length - 1 - index) / fadeLength),
    ),
  };
}
