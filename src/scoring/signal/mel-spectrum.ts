import FFT from 'fft.js';

export const SAMPLE_RATE_HZ = 16_000;
/** 25 ms. */
export const WINDOW_SAMPLES = 400;
/** 10 ms. */
export const HOP_SAMPLES = 160;
export const MEL_BANDS = 40;

const FFT_SIZE = 512;
const LOWEST_HZ = 60;
const HIGHEST_HZ = 7600;
const PRE_EMPHASIS = 0.97;

const toMel = (hz: number): number => 1127 * Math.log(1 + hz / 700);

const WINDOW = Float32Array.from(
  { length: WINDOW_SAMPLES },
  (_, i) => 0.5 - 0.5 * Math.cos((2 * Math.PI * (i + 0.5)) / WINDOW_SAMPLES),
);

/** Each FFT bin's place among the bands' centres, counted from 1: it is shared between the two nearest. */
const BIN_PLACES = Float32Array.from(
  { length: Math.ceil((HIGHEST_HZ * FFT_SIZE) / SAMPLE_RATE_HZ) },
  (_, bin) =>
    ((toMel((bin * SAMPLE_RATE_HZ) / FFT_SIZE) - toMel(LOWEST_HZ)) / (toMel(HIGHEST_HZ) - toMel(LOWEST_HZ))) *
    (MEL_BANDS + 1),
);
const FIRST_BIN = BIN_PLACES.findIndex((place) => place > 0);

const fft = new FFT(FFT_SIZE);
const frame: number[] = new Array<number>(FFT_SIZE).fill(0);
const spectrum: number[] = fft.createComplexArray();
const bands = new Float64Array(MEL_BANDS + 2);

/** Power in each mel band of the window that begins at `start` (1 or more). The result is reused by the next call. */
export function melSpectrum(samples: Float32Array, start: number): Float64Array {
  let previous = samples[start - 1];
  for (let i = 0; i < WINDOW_SAMPLES; i++) {
    const sample = samples[start + i];
    frame[i] = (sample - PRE_EMPHASIS * previous) * WINDOW[i];
    previous = sample;
  }
  fft.realTransform(spectrum, frame);
  bands.fill(0);
  for (let bin = FIRST_BIN, end = BIN_PLACES.length; bin < end; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    const power = real * real + imaginary * imaginary;
    const place = BIN_PLACES[bin];
    const below = place | 0;
    const upperShare = power * (place - below);
    bands[below] += power - upperShare;
    bands[below + 1] += upperShare;
  }
  return bands.subarray(1, MEL_BANDS + 1);
}
