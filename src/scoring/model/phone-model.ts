import type { Result } from 'neverthrow';
import { z } from 'zod';

import { LANGUAGE_CODES, withoutLength } from '../phonetics/inventory';
import { soundsOf } from '../phonetics/sounds';
import { float32Bytes, int8Bytes, readAsset } from './binary-asset';
import { calibrationSchema } from './calibration';
import { type DenseLayer, MAX_INPUTS, OUTPUT_GROUP } from './dense';
import { BLOCK_TAPS, FRAME_INPUTS, STEM_TAPS } from './network';

export const MODEL_FORMAT = 2;
export const EMBEDDING_SIZE = 24;

const finite = float32Bytes.refine((values) => values.every(Number.isFinite));
const denseSchema = z.object({ weights: int8Bytes, scales: finite, biases: finite });

const readsInputs = ({ weights, scales, biases }: DenseLayer, inputs: number): boolean =>
  biases.length % OUTPUT_GROUP === 0 &&
  scales.length === biases.length &&
  weights.length === biases.length * inputs;

const partsSchema = z.object({
  format: z.literal(MODEL_FORMAT),
  stem: denseSchema,
  blocks: z.array(z.object({ depthwise: finite, pointwise: denseSchema })),
  languages: z.record(
    z.enum(LANGUAGE_CODES),
    z.object({
      /** The classes of the sequence output, after its blank. */
      sounds: z.array(z.string()),
      /** The sounds without their length. The frame output has silence, then two halves of each. */
      qualities: z.array(z.string()),
      /** The sequence output, the frame output, the embedding, stress, then haze. */
      output: denseSchema,
    }),
  ),
  /** Every language's qualities, and a unit vector in the embedding for silence and for two halves of each. */
  universal: z.array(z.string()),
  prototypes: finite,
  calibration: calibrationSchema,
});

export type PhoneModel = z.output<typeof partsSchema>;

function partsFit({ stem, blocks, languages, universal, prototypes }: PhoneModel): boolean {
  const channels = stem.biases.length;
  return (
    channels <= MAX_INPUTS &&
    readsInputs(stem, STEM_TAPS * FRAME_INPUTS) &&
    blocks.every(
      ({ depthwise, pointwise }) =>
        depthwise.length === BLOCK_TAPS * channels &&
        pointwise.biases.length === channels &&
        readsInputs(pointwise, channels),
    ) &&
    LANGUAGE_CODES.every((language) => {
      const { sounds, qualities, output } = languages[language];
      const expected = soundsOf(language);
      return (
        String(sounds) === String(expected) &&
        String(qualities) === String([...new Set(expected.map(withoutLength))]) &&
        qualities.every((quality) => universal.includes(quality)) &&
        readsInputs(output, channels) &&
        output.biases.length >= 4 + sounds.length + 2 * qualities.length + EMBEDDING_SIZE
      );
    }) &&
    prototypes.length === (1 + 2 * universal.length) * EMBEDDING_SIZE
  );
}

const modelSchema = partsSchema.pipe(z.custom<PhoneModel>((model) => partsFit(model as PhoneModel)));

export const readPhoneModel = (bytes: Uint8Array): Result<PhoneModel, string> =>
  readAsset(bytes, modelSchema, 'phone model');

/** Where a half of a sound typically lies in the embedding; undefined for a sound that the model does not know. */
export function prototypeOf(model: PhoneModel, sound: string, half: number): Float32Array | undefined {
  const index = model.universal.indexOf(withoutLength(sound));
  const start = (1 + 2 * index + half) * EMBEDDING_SIZE;
  return index < 0 ? undefined : model.prototypes.subarray(start, start + EMBEDDING_SIZE);
}
