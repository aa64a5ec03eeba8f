import FFT from 'fft.js';

import { SAMPLE_RATE_HZ } from '@/scoring/signal/mel-spectrum';

/** What happens to speech on its way to a phone. All audio here is at 16 kHz. */

/** Uniform in [0, 1). */
export type Random = () => number;

const meanSquare = (samples: Float32Array): number =>
  samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;

export const withGain = (samples: Float32Array, gainDb: number): Float32Array => {
  const gain = 10 ** (gainDb / 20);
  return samples.map((sample) => sample * gain);
};

export function withSilence(samples: Float32Array, beforeMs: number, afterMs: number): Float32Array {
  const perMs = SAMPLE_RATE_HZ / 1000;
  const padded = new Float32Array(samples.length + (beforeMs + afterMs) * perMs);
  padded.set(samples, beforeMs * perMs);
  return padded;
}

export function withNoise(
  samples: Float32Array,
  noise: Float32Array,
  snrDb: number,
  random: Random,
): Float32Array {
  const offset = Math.floor(random() * noise.length);
  const stretch = samples.map((_, i) => noise[(offset + i) % noise.length]);
  const gain = Math.sqrt(meanSquare(samples) / (meanSquare(stretch) + 1e-12)) * 10 ** (-snrDb / 20);
  return samples.map((sample, i) => sample + gain * stretch[i]);
}

const LONGEST_ECHO_SAMPLES = SAMPLE_RATE_HZ;
/** Reflections sooner than this only colour the sound. */
const EARLY_SAMPLES = 0.025 * SAMPLE_RATE_HZ;

function fromDirectSound(response: Float32Array): Float32Array {
  const direct = response.reduce(
    (best, value, i) => (Math.abs(value) > Math.abs(response[best]) ? i : best),
    0,
  );
  return response.subarray(direct, direct + LONGEST_ECHO_SAMPLES);
}

/** The share of a room's sound that comes late enough to blur speech. */
export function echoShare(response: Float32Array): number {
  const whole = fromDirectSound(response);
  const late = whole.subarray(EARLY_SAMPLES);
  return (meanSquare(late) * late.length) / (meanSquare(whole) * whole.length);
}

const transforms = new Map<number, FFT>();

/** Convolves with a room's impulse response, keeping the clip's timing, length and level. */
export function inRoom(samples: Float32Array, response: Float32Array): Float32Array {
  const tail = fromDirectSound(response).subarray(0, samples.length);
  const size = 2 ** Math.ceil(Math.log2(samples.length + tail.length));
  const fft = transforms.get(size) ?? new FFT(size);
  transforms.set(size, fft);
  const [a, b] = [samples, tail].map((signal) => {
    const padded = new Float64Array(size);
    padded.set(signal);
    const spectrum = new Float64Array(2 * size);
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  });
  for (let i = 0; i < a.length; i += 2) {
    const real = a[i] * b[i] - a[i + 1] * b[i + 1];
    a[i + 1] = a[i] * b[i + 1] + a[i + 1] * b[i];
    a[i] = real;
  }
  fft.inverseTransform(b, a);
  const wet = samples.map((_, i) => b[2 * i]);
  return withGain(wet, 10 * Math.log10(meanSquare(samples) / (meanSquare(wet) + 1e-12)));
}

/** An invented room: the direct sound, then noise that dies away in 0.15 to 1.5 s. */
export function inventRoom(random: Random): Float32Array {
  const decaySamples = 0.15 * 10 ** random() * SAMPLE_RATE_HZ;
  const directToReverberant = 10 ** ((-6 + 20 * random()) / 10);
  const dullness = 0.7 * random();
  let smoothed = 0;
  const response = Float32Array.from({ length: decaySamples }, (_, i) => {
    smoothed = dullness * smoothed + random() - 0.5;
    return i < 40 ? 0 : smoothed * 10 ** ((-3 * i) / decaySamples);
  });
  response[0] = Math.sqrt(meanSquare(response) * response.length * directToReverberant);
  return response;
}

/** A cheap microphone: 12 dB an octave off below 300 Hz and above 4 kHz. */
export function throughThinMicrophone(samples: Float32Array): Float32Array {
  const lowPass = (input: Float32Array, hz: number): Float32Array => {
    const share = 1 - Math.exp((-2 * Math.PI * hz) / SAMPLE_RATE_HZ);
    let state = 0;
    return input.map((sample) => (state += share * (sample - state)));
  };
  const bandPass = (input: Float32Array): Float32Array => {
    const bass = lowPass(input, 300);
    return lowPass(
      input.map((sample, i) => sample - bass[i]),
      4000,
    );
  };
  return bandPass(bandPass(samples));
}
