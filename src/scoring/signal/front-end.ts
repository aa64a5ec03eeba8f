import { HOP_SAMPLES, melSpectrum, SAMPLE_RATE_HZ, WINDOW_SAMPLES } from './mel-spectrum';
import { detectPitch, PITCH_FILTER, PITCH_RATE_HZ, PITCH_REACH, type PitchEstimate } from './pitch-detector';
import { Resampler } from './resampler';
import { SampleBuffer } from './sample-buffer';

/** A frame is two hops: the step of the phone model, the pitch track and the alignment. */
export const FRAME_MS = 20;
export const FRAME_SAMPLES = 2 * HOP_SAMPLES;

/** Silence before the take, so that the first windows have something to read. */
const LEAD_IN = FRAME_SAMPLES;
const DECIMATION = SAMPLE_RATE_HZ / PITCH_RATE_HZ;

/** Called for each 10 ms hop. `melPower` is only valid during the call. */
export type HopListener = (melPower: Float64Array, pitch: PitchEstimate) => void;

/** Samples in at any rate; spectra, pitch and level out, as the audio arrives. */
export class FrontEnd {
  /** One value a frame. */
  readonly pitchHz: number[] = [];
  readonly periodicity: number[] = [];
  /** Mean square with any DC offset removed; 1 is full scale. */
  readonly power: number[] = [];

  private readonly audio = new SampleBuffer();
  private readonly lowBand = new SampleBuffer();
  private readonly decimator = new Resampler(SAMPLE_RATE_HZ, PITCH_RATE_HZ, this.lowBand, PITCH_FILTER);
  private resampler: Resampler | undefined;
  private decimatedCount = 0;

  constructor(private readonly onHop: HopListener) {
    this.audio.appendSilence(LEAD_IN);
  }

  push(samples: Float32Array, sampleRateHz: number): void {
    const rateHz = Math.round(sampleRateHz);
    if (this.resampler?.fromHz !== rateHz) {
      this.resampler?.flush();
      this.resampler =
        rateHz === SAMPLE_RATE_HZ ? undefined : new Resampler(rateHz, SAMPLE_RATE_HZ, this.audio);
    }
    if (this.resampler) this.resampler.push(samples);
    else this.audio.append(samples);
    this.analyse(Infinity);
  }

  /** Analyses what is left, and returns the whole take at 16 kHz. */
  finish(): Float32Array {
    this.resampler?.flush();
    const end = this.audio.length;
    this.audio.appendSilence(2 * FRAME_SAMPLES);
    this.analyse(Math.floor((end - LEAD_IN) / FRAME_SAMPLES));
    return this.audio.data.slice(LEAD_IN, end);
  }

  private analyse(frameLimit: number): void {
    this.decimator.push(this.audio.data.subarray(this.decimatedCount, this.audio.length));
    this.decimatedCount = this.audio.length;
    while (this.power.length < frameLimit) {
      const start = LEAD_IN + this.power.length * FRAME_SAMPLES;
      const centre = (start + HOP_SAMPLES) / DECIMATION;
      // The pitch window reaches further ahead than the spectra do.
      if (centre + PITCH_REACH > this.lowBand.length) return;
      const pitch = detectPitch(this.lowBand.data, centre);
      this.pitchHz.push(pitch.hz);
      this.periodicity.push(pitch.periodicity);
      this.power.push(variance(this.audio.data, start, FRAME_SAMPLES));
      const windowStart = start - (WINDOW_SAMPLES - HOP_SAMPLES) / 2;
      this.onHop(melSpectrum(this.audio.data, windowStart), pitch);
      this.onHop(melSpectrum(this.audio.data, windowStart + HOP_SAMPLES), pitch);
    }
  }
}

function variance(samples: Float32Array, start: number, count: number): number {
  let sum = 0;
  let squares = 0;
  for (let i = start, end = start + count; i < end; i++) {
    const sample = samples[i];
    sum += sample;
    squares += sample * sample;
  }
  return Math.max(0, squares / count - (sum / count) ** 2);
}
