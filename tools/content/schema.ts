import { z } from 'zod';

import { SYMBOL_GROUPS } from '@/catalogue/languages';
import type { Features } from '@/catalogue/types';
import { LANGUAGE_CODES } from '@/scoring';

const key = z.string().regex(/^[A-Za-z0-9][\w-]*$/, 'a key holds only ASCII letters, digits, "-" and "_"');
const text = z
  .string()
  .trim()
  .min(1)
  .transform((value) => value.normalize('NFC'));
/** '' is a dropped sound. */
const phoneOrNone = z.string().transform((value) => value.normalize('NFC'));

const vowelShape = z.strictObject({
  height: z.enum(['close', 'near-close', 'close-mid', 'mid', 'open-mid', 'near-open', 'open']),
  backness: z.enum(['front', 'near-front', 'central', 'near-back', 'back']),
  lips: z.enum(['spread', 'neutral', 'rounded', 'compressed']),
  rhotic: z.boolean().optional(),
});

const features: z.ZodType<Features> = z.discriminatedUnion('kind', [
  vowelShape.extend({
    kind: z.literal('vowel'),
    nasal: z.boolean().optional(),
    long: z.boolean().optional(),
    voiceless: z.boolean().optional(),
    glide: vowelShape.optional(),
  }),
  z.strictObject({
    kind: z.literal('consonant'),
    place: z.enum([
      'bilabial',
      'labiodental',
      'dental',
      'alveolar',
      'postalveolar',
      'alveolo-palatal',
      'palatal',
      'velar',
      'uvular',
      'glottal',
    ]),
    manner: z.enum(['plosive', 'affricate', 'fricative', 'nasal', 'tap', 'approximant', 'lateral']),
    voiced: z.boolean(),
    lips: z.enum(['rounded', 'compressed']).optional(),
    secondary: z.enum(['palatalised', 'velarised']).optional(),
    aspirated: z.boolean().optional(),
  }),
  z.strictObject({ kind: z.literal('prosodic') }),
]);

const word = z.strictObject({
  text,
  ipa: text,
  meaning: text.optional(),
  reading: text.optional(),
  speech: text.optional(),
  headword: text.optional(),
  headwordReading: text.optional(),
});

const mistake = z
  .strictObject({ asked: text.optional(), heard: phoneOrNone.optional(), added: text.optional(), tip: text })
  .refine(({ heard, added }) => (heard === undefined) !== (added === undefined), 'give "heard" or "added"');

const example = z.preprocess(
  (value) => (typeof value === 'string' ? { word: value } : value),
  z.strictObject({ word: key, at: z.int().nonnegative().optional(), absent: text.optional() }),
);

const symbol = z.strictObject({
  key,
  glyph: text,
  group: z.enum(SYMBOL_GROUPS),
  phones: z.array(text).optional(),
  feature: z.enum(['sound', 'stress', 'accent', 'word']).default('sound'),
  name: text,
  features,
  description: text,
  spellings: z.array(text),
  sample: text,
  note: text.optional(),
  british: text.optional(),
  kana: z.array(text).optional(),
  tips: z.strictObject({ sound: text, length: text.optional(), pitch: text.optional() }),
  mistakes: z.array(mistake).default([]),
  across: z
    .partialRecord(z.enum(LANGUAGE_CODES), z.strictObject({ glyph: text, same: z.boolean(), note: text }))
    .default({}),
  examples: z.array(example).min(1),
});

const contrast = z.strictObject({
  key,
  kind: z.enum(['sound', 'length', 'stress', 'accent']),
  symbols: z.tuple([key, key]),
  title: text.optional(),
  hint: text,
  pairs: z.array(z.tuple([key, key])).min(1),
});

/** One schema for each file of content/<language>/. */
export const FILE_SCHEMAS = {
  words: z.record(key, word),
  symbols: z.array(symbol),
  contrasts: z.array(contrast),
  course: z.strictObject({
    order: z.array(key),
    soundCheck: z.array(key),
    mistakes: z.array(mistake).default([]),
  }),
};

/** Just enough of symbols.yaml for the other languages to point at it. */
export const GLYPHS_SCHEMA = z.array(z.object({ key, glyph: text }));

export type LanguageSource = { [File in keyof typeof FILE_SCHEMAS]: z.infer<(typeof FILE_SCHEMAS)[File]> };
export type WordSource = z.infer<typeof word>;
export type SymbolSource = z.infer<typeof symbol>;
export type ExampleSource = z.infer<typeof example>;
export type MistakeSource = z.infer<typeof mistake>;
export type ContrastSource = z.infer<typeof contrast>;
export type Glyphs = z.infer<typeof GLYPHS_SCHEMA>;
