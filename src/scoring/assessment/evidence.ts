import type { Alignment, Fit } from '../alignment/alignment';
import type { Features } from '../model/calibration';
import { EMBEDDING_SIZE, prototypeOf } from '../model/phone-model';
import { clamp } from '../numbers';
import { isVowel, withoutLength } from '../phonetics/inventory';
import type { Place } from '../phonetics/variants';
import type { Speech } from '../speech';
import type { Timing } from './durations';

/** One account of what was said at a place: a sound without its length, or '' for nothing. */
export interface Reading {
  quality: string;
  features: Features;
}

const MAX_GAP = 60;
/** Readings this far behind the best, by both outputs together, are left out. */
const BEAM = 26;

const gapFeatures = (frames: number, sequence: number): Features => ({
  // Neighbouring frames say much the same, so twice as many do not make the model twice as sure.
  frames: Math.asinh(frames / 8),
  sequence: Math.asinh(sequence / 8),
});

/** Each fit's distance behind the best. Those in `kept`, and a few rivals, stay however far behind they are. */
export function readingsOf(fits: Fit[], kept: readonly string[]): Reading[] {
  let bestFrames = -Infinity;
  let bestSequence = -Infinity;
  for (const { frames, sequence } of fits) {
    if (frames > bestFrames) bestFrames = frames;
    if (sequence > bestSequence) bestSequence = sequence;
  }
  let rival = -Infinity;
  for (const { quality, frames, sequence } of fits) {
    if (frames + sequence > rival && !kept.includes(quality)) rival = frames + sequence;
  }
  return fits
    .filter(({ quality, frames, sequence }) => frames + sequence >= rival - BEAM || kept.includes(quality))
    .map(({ quality, frames, sequence }) => ({
      quality,
      features: gapFeatures(
        Math.min(MAX_GAP, bestFrames - frames),
        Math.min(MAX_GAP, bestSequence - sequence),
      ),
    }));
}

/** What may have been said in a slot. */
export function readingsAt(alignment: Alignment, timing: Timing, slot: number): Reading[] {
  const { speech, slots } = alignment;
  const { index, sounds } = slots[slot];
  const own = sounds.map(withoutLength);
  const { before, after } = timing.places[index];
  // A neighbour's sound in this slot is only that neighbour drawn out, which is the same as dropping this one.
  const neighbours = [before, after].filter(Boolean).map(withoutLength);
  const fits = alignment
    .replacements(slot)
    .filter(({ quality }) => own.includes(quality) || !neighbours.includes(quality));
  const readings = readingsOf(fits, own);
  // Every Japanese vowel may be long or short, so its duration says nothing of which it is.
  for (const { quality, features } of speech.language === 'ja' ? [] : readings) {
    if (isVowel(quality))
      features[`odd duration, ${speech.language}`] = oddness(timing, index, quality, speech);
  }
  return readings;
}

function oddness(timing: Timing, index: number, quality: string, { model, language }: Speech): number {
  const forms = [quality, `${quality}ː`].filter((sound) => model.languages[language].sounds.includes(sound));
  return Math.min(1.5, ...forms.map((sound) => timing.excess(index, sound) ** 2));
}

/** Whether length alone can tell words apart here. A word cannot begin with a long consonant. */
export function hasTwoLengths({ model, language }: Speech, { before }: Place, quality: string): boolean {
  const { sounds } = model.languages[language];
  const both = sounds.includes(quality) && sounds.includes(`${quality}ː`);
  return both && (isVowel(quality) || isVowel(before));
}

/** Whether a slot takes only one of its sound's two lengths. Many Germans do not tell ɛ from ɛː by length. */
export function lengthCounts(speech: Speech, place: Place, accepted: readonly string[]): boolean {
  const quality = withoutLength(accepted[0]);
  const takesBoth = accepted.includes(quality) && accepted.includes(`${quality}ː`);
  return hasTwoLengths(speech, place, quality) && !takesBoth && quality !== 'ɛ';
}

/** The signs that `quality`, said in a slot, was long. */
export function lengthFeatures(
  alignment: Alignment,
  timing: Timing,
  slot: number,
  quality: string,
): Features {
  const { index } = alignment.slots[slot];
  const kind = !isVowel(quality) ? 'consonant' : timing.places[index].after ? 'vowel' : 'last vowel';
  const name = alignment.speech.language === 'ja' ? kind : alignment.speech.language;
  return {
    [name]: 1,
    [`${name} excess`]: clamp(timing.excess(index, quality), -0.7, 1.4),
    [`${name} sequence`]: Math.asinh(alignment.longOverShort(slot, quality) / 3),
  };
}

/** The mean cosine between a slot's frames and a sound of any language. */
function likeness({ speech, spans }: Alignment, slot: number, sound: string): number {
  const { start, end } = spans[slot];
  let total = 0;
  for (let frame = start; frame < end; frame++) {
    const prototype = prototypeOf(speech.model, sound, Number(2 * frame + 1 > start + end));
    for (let i = 0; prototype && i < EMBEDDING_SIZE; i++)
      total += prototype[i] * speech.embedding[frame * EMBEDDING_SIZE + i];
  }
  return total / Math.max(1, end - start);
}

/** How much more a slot's frames are like a sound of another language than like any of `natives`. */
export const foreignLead = (
  alignment: Alignment,
  slot: number,
  foreign: string,
  natives: readonly string[],
): number =>
  likeness(alignment, slot, foreign) -
  Math.max(...natives.filter(Boolean).map((sound) => likeness(alignment, slot, sound)));
