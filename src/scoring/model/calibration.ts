import { z } from 'zod';

import { LANGUAGE_CODES } from '../phonetics/inventory';

/** A linear model: each named feature's weight. A feature with no weight counts for nothing. */
const weightsSchema = z.record(z.string(), z.number());
export type Weights = z.infer<typeof weightsSchema>;
export type Features = Record<string, number>;

export function weigh(weights: Weights, features: Features): number {
  let sum = 0;
  for (const name in features) sum += features[name] * (weights[name] ?? 0);
  return sum;
}

/** What was learnt from the corpus after the network was trained. */
export const calibrationSchema = z.object({
  /** Which sound was said; whether it was long; which syllable was stressed; which mora was accented. */
  sound: weightsSchema,
  long: weightsSchema,
  stress: weightsSchema,
  accent: weightsSchema,
  /** Whether a teacher would mark a phone of a sentence down. */
  rating: weightsSchema,
  /** Japanese: the pitch of a mora, from -1 to 1. */
  melody: weightsSchema,
  languages: z.record(
    z.enum(LANGUAGE_CODES),
    z.object({
      /** The natural log of a sound's duration in frames. */
      duration: weightsSchema,
      /** For each sound, what learners tend to say instead, in this language or another. */
      confusions: z.record(z.string(), z.array(z.string())),
      /** For each sound, its foreign confusions, with the most that natives seem like them. */
      foreignLeads: z.record(z.string(), weightsSchema),
    }),
  ),
});
export type Calibration = z.infer<typeof calibrationSchema>;
