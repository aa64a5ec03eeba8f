import { SampleBuffer } from './sample-buffer';

const MAX_PHASES = 320;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

interface Filter {
  cutoffHz: number;
  /** Lobes of the sinc on each side: more gives a sharper edge. */
  lobes: number;
}

/** Hann-windowed sinc kernels, one for each fractional position, each with a gain of 1. */
function designKernels(cutoff: number, taps: number, phases: number): Float32Array {
  const kernels = new Float32Array(phases * taps);
  for (let phase = 0; phase < phases; phase++) {
    const kernel = Array.from({ length: taps }, (_, tap) => {
      const x = tap - (taps / 2 - 1) - phase / phases;
      const sinc = x === 0 ? 1 : Math.sin(2 * Math.PI * cutoff * x) / (2 * Math.PI * cutoff * x);
      return sinc * (1 + Math.cos((2 * Math.PI * x) / taps));
    });
    const gain = kernel.reduce((sum, value) => sum + value);
    kernels.set(
      kernel.map((value) => value / gain),
      phase * taps,
    );
  }
  return kernels;
}

/** Streaming rate conversion with no delay. The output does not depend on how the input is cut up. */
export class Resampler {
  private readonly pending = new SampleBuffer();
  private readonly taps: number;
  private readonly phases: number;
  private readonly kernels: Float32Array;
  /** Where the next output lies in `pending`, in units of 1 / `toHz` input samples. */
  private position = 0;

  constructor(
    readonly fromHz: number,
    private readonly toHz: number,
    private readonly output: SampleBuffer,
    filter: Filter = { cutoffHz: Math.min(fromHz, toHz) / 2, lobes: 9 },
  ) {
    const cutoff = filter.cutoffHz / fromHz;
    this.taps = 4 * Math.ceil(filter.lobes / cutoff / 4);
    this.phases = Math.min(toHz / gcd(fromHz, toHz), MAX_PHASES);
    this.kernels = designKernels(cutoff, this.taps, this.phases);
    this.pending.appendSilence(this.taps / 2 - 1);
  }

  push(samples: Float32Array): void {
    this.pending.append(samples);
    this.convert();
  }

  /** Ends the stream, giving out the samples that waited for their right-hand neighbours. */
  flush(): void {
    this.pending.appendSilence(this.taps / 2);
    this.convert();
  }

  private convert(): void {
    const { taps, phases, kernels, fromHz, toHz, output, pending } = this;
    const count = Math.ceil(((pending.length - taps + 1) * toHz - this.position) / fromHz);
    if (count <= 0) return;
    output.reserve(count);
    const input = pending.data;
    const out = output.data;
    let position = this.position;
    for (let at = output.length, end = at + count; at < end; at++) {
      const fraction = position % toHz;
      let i = ((position - fraction) / toHz) | 0;
      let k = (((fraction * phases) / toHz) | 0) * taps;
      let sum = 0;
      // Unrolled, because Hermes pays for every loop test.
      for (const last = k + taps; k < last; i += 4, k += 4) {
        sum +=
          input[i] * kernels[k] +
          input[i + 1] * kernels[k + 1] +
          input[i + 2] * kernels[k + 2] +
          input[i + 3] * kernels[k + 3];
      }
      out[at] = sum;
      position += fromHz;
    }
    output.length += count;
    pending.drop(Math.floor(position / toHz));
    this.position = position % toHz;
  }
}

export function resample(samples: Float32Array, fromHz: number, toHz: number): Float32Array {
  const output = new SampleBuffer();
  const resampler = new Resampler(fromHz, toHz, output);
  resampler.push(samples);
  resampler.flush();
  return output.view();
}
