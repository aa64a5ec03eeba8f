/** Pitch is found at 4 kHz, where a frame costs a sixteenth of what it does at 16 kHz. */
export const PITCH_RATE_HZ = 4000;
export const PITCH_FILTER = { cutoffHz: 1100, lobes: 2 };

const COMPARED_SAMPLES = 80;
/** 667 Hz, a child's high note, down to 61 Hz. */
const MIN_LAG = 6;
const MAX_LAG = 66;
/** Samples read on each side of a frame's centre. */
export const PITCH_REACH = (COMPARED_SAMPLES + MAX_LAG) / 2 + 1;
/** Multiples of the period correlate about as well as the period, so the first peak this near the best wins. */
const PEAK_SHARE = 0.9;

export interface PitchEstimate {
  hz: number;
  /** 0 for noise, 1 for a perfectly periodic sound. */
  periodicity: number;
}

const frame = new Float32Array(2 * PITCH_REACH);
const energyBefore = new Float64Array(2 * PITCH_REACH + 1);
const correlation = new Float64Array(MAX_LAG + 2);

function correlate(lag: number): number {
  const first = PITCH_REACH - ((COMPARED_SAMPLES + lag + 1) >> 1);
  const last = first + COMPARED_SAMPLES;
  const x = frame;
  let sum = 0;
  for (let i = first, j = first + lag; i < last; i += 4, j += 4) {
    sum += x[i] * x[j] + x[i + 1] * x[j + 1] + x[i + 2] * x[j + 2] + x[i + 3] * x[j + 3];
  }
  const energy =
    energyBefore[last] - energyBefore[first] + energyBefore[last + lag] - energyBefore[first + lag];
  return energy > 1e-14 ? (2 * sum) / energy : 0;
}

/** The normalised square difference method of McLeod and Wyvill (2005), around `centre`. */
export function detectPitch(samples: Float32Array, centre: number): PitchEstimate {
  const start = centre - PITCH_REACH;
  let mean = 0;
  for (let i = 0; i < frame.length; i++) mean += samples[start + i];
  mean /= frame.length;
  for (let i = 0; i < frame.length; i++) {
    const value = samples[start + i] - mean;
    frame[i] = value;
    energyBefore[i + 1] = energyBefore[i] + value * value;
  }
  for (let lag = MIN_LAG - 1; lag <= MAX_LAG + 1; lag++) correlation[lag] = correlate(lag);

  const peaks: PitchEstimate[] = [];
  let best = 0;
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const before = correlation[lag - 1];
    const here = correlation[lag];
    const after = correlation[lag + 1];
    if (here <= 0 || here <= before || here < after) continue;
    const shift = (0.5 * (before - after)) / (before - 2 * here + after);
    const periodicity = Math.min(1, here - 0.25 * (before - after) * shift);
    peaks.push({ hz: PITCH_RATE_HZ / (lag + shift), periodicity });
    if (periodicity > best) best = periodicity;
  }
  return peaks.find((peak) => peak.periodicity >= PEAK_SHARE * best) ?? { hz: 0, periodicity: 0 };
}
