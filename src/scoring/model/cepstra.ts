import { clamp } from '../numbers';
import { MEL_BANDS } from '../signal/mel-spectrum';
import type { PitchEstimate } from '../signal/pitch-detector';

const COEFFICIENTS = 13;
export const INPUTS_PER_HOP = COEFFICIENTS + 4;

/** Natural-log power a hop: about 2 dB a second, so that an early click is forgotten. */
const PEAK_DECAY = 0.005;
const FLOOR_UNDER_PEAK = 3e-7;
const SILENCE_POWER = 1e-8;
const MAX_LEVEL_STEP = 3;
const MIDDLE_PITCH_HZ = 160;
/** Octaves a frame; more is an error of the detector. */
const MAX_PITCH_STEP = 0.25;

/** The cosine transform, scaled so that each coefficient varies about as much. */
const COSINES = Float32Array.from({ length: COEFFICIENTS * MEL_BANDS }, (_, i) => {
  const order = Math.floor(i / MEL_BANDS);
  return (Math.cos((Math.PI * order * ((i % MEL_BANDS) + 0.5)) / MEL_BANDS) * (order + 2)) / 160;
});

const UNVOICED = { voicing: 0, octaves: 0 };

/**
 * The model's input layer: 13 MFCC relative to the loudest sound so far, level change, periodicity, pitch and pitch change.
 * None depends on the microphone's gain. training/cepstra.py is its twin.
 */
export class Cepstra {
  private peak = -Infinity;
  private previousLevel: number | undefined;
  /** The last two hops, which make a frame. */
  private earlier = [UNVOICED, UNVOICED];
  private readonly bands = new Float64Array(MEL_BANDS);
  private readonly inputs = new Float32Array(INPUTS_PER_HOP);

  /** The result is reused by the next call. */
  next(melPower: ArrayLike<number>, { hz, periodicity }: PitchEstimate): Float32Array {
    const { bands, inputs } = this;
    const { log } = Math;
    let total = SILENCE_POWER;
    for (let band = 0; band < MEL_BANDS; band++) total += melPower[band];
    const level = log(total);
    const peak = (this.peak = Math.max(level, this.peak - PEAK_DECAY));
    const floor = Math.exp(peak) * FLOOR_UNDER_PEAK + SILENCE_POWER;
    for (let band = 0; band < MEL_BANDS; band++) bands[band] = log(melPower[band] + floor) - peak;

    for (let order = 0, at = 0; order < COEFFICIENTS; order++) {
      let sum = 0;
      for (let band = 0; band < MEL_BANDS; band++) sum += bands[band] * COSINES[at++];
      inputs[order] = sum;
    }
    inputs[0] += 3.5;
    const step = level - (this.previousLevel ?? level);
    inputs[COEFFICIENTS] = clamp(step, -MAX_LEVEL_STEP, MAX_LEVEL_STEP);
    inputs[COEFFICIENTS + 1] = 4 * periodicity - 2.5;
    this.previousLevel = level;

    const voicing = clamp((periodicity - 0.6) / 0.3, 0, 1);
    const octaves = voicing > 0 ? Math.log2(hz / MIDDLE_PITCH_HZ) : 0;
    const [before, previous] = this.earlier;
    const rise = octaves - before.octaves;
    inputs[COEFFICIENTS + 2] = 2 * voicing * octaves;
    inputs[COEFFICIENTS + 3] = Math.abs(rise) < MAX_PITCH_STEP ? 16 * voicing * before.voicing * rise : 0;
    this.earlier = [previous, { voicing, octaves }];
    return inputs;
  }
}
