import type { Result } from 'neverthrow';
import { z } from 'zod';

import { alignWord } from './assessment/hearing';
import { CURVE_POINTS, PitchTrack } from './assessment/pitch-track';
import { spokenFrames } from './assessment/sound';
import { int8Bytes, readAsset, writeAsset } from './model/binary-asset';
import { EMBEDDING_SIZE } from './model/phone-model';
import type { Phone } from './phonetics/transcription';
import type { Speech } from './speech';
import type { Take } from './take';
import type { Reference } from './types';

const FORMAT = 1;

const toBytes = (values: ArrayLike<number>): Int8Array =>
  Int8Array.from(values, (value) => Math.round(127 * value));

/** A native's take as a reference; null if it holds no speech. */
export const referenceFrom = (take: Take, phones: readonly Phone[]): Reference | null =>
  take.speech.map((speech) => referenceOf(speech, phones)).unwrapOr(null);

export function referenceOf(speech: Speech, phones: readonly Phone[]): Reference | null {
  const { timing } = alignWord(speech, phones);
  const { spans, word } = timing;
  if (word.end === word.start) return null;
  return {
    frames: toBytes(spokenFrames(speech, timing)),
    pitch: PitchTrack.of(speech, word)?.curve(word) ?? null,
    phoneEnds: spans.map(({ end }) => end - word.start),
  };
}

const entrySchema = z
  .object({
    phones: z.array(z.string()).min(1),
    references: z.array(
      z.object({
        frames: int8Bytes.refine(({ length }) => length > 0 && length % EMBEDDING_SIZE === 0),
        pitch: int8Bytes.refine(({ length }) => length === CURVE_POINTS).nullable(),
        phoneEnds: z.array(z.int().nonnegative()),
      }),
    ),
  })
  .refine(({ phones, references }) =>
    references.every(({ phoneEnds }) => phoneEnds.length === phones.length),
  );

// Checking every word would hold up the screen, so each is checked when it is asked for.
const bankSchema = z.object({ format: z.literal(FORMAT), words: z.record(z.string(), z.unknown()) });

/** One language's references, filed by word id. */
export interface ReferenceBank {
  /** None for a word with no recording, a damaged one, or one made for another transcription. */
  referencesFor(word: { id: string; phones: readonly Phone[] }): Reference[];
  /** The phones that a word's references were aligned with. */
  phonesOf(wordId: string): string[] | undefined;
}

export function readReferenceBank(bytes: Uint8Array): Result<ReferenceBank, string> {
  return readAsset(bytes, bankSchema, 'references').map(({ words }) => {
    const entryOf = (wordId: string): z.output<typeof entrySchema> | undefined =>
      entrySchema.safeParse(words[wordId]).data;
    return {
      phonesOf: (wordId) => entryOf(wordId)?.phones,
      referencesFor({ id, phones }) {
        const entry = entryOf(id);
        if (!entry || String(entry.phones) !== String(phones.map(({ ipa }) => ipa))) return [];
        return entry.references.map(({ pitch, ...rest }) => ({
          ...rest,
          pitch: pitch && Array.from(pitch, (value) => value / 127),
        }));
      },
    };
  });
}

export function writeReferenceBank(
  words: { id: string; phones: readonly Phone[]; references: Reference[] }[],
): Uint8Array {
  const entries = words.map(({ id, phones, references }) => [
    id,
    {
      phones: phones.map(({ ipa }) => ipa),
      references: references.map(({ pitch, ...rest }) => ({ ...rest, pitch: pitch && toBytes(pitch) })),
    },
  ]);
  return writeAsset({ format: FORMAT, words: Object.fromEntries(entries) });
}
