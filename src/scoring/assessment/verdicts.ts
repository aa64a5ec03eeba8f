import type { Alignment } from '../alignment/alignment';
import { weigh } from '../model/calibration';
import { indexOfLargest, logSumExp } from '../numbers';
import { isLong, isVowel, withoutLength } from '../phonetics/inventory';
import type { Timing } from './durations';
import { hasTwoLengths, lengthFeatures, likeness, readingsAt, readingsOf } from './evidence';

/** A doubt is the natural log of the odds that something was said wrongly. */
export interface Verdict {
  doubt: number;
  /** The likeliest thing said instead ('' for nothing), and its share of the doubt. */
  heard: string;
  share: number;
  /** Where only length would tell two words apart, the doubt that the length was right. */
  lengthDoubt: number;
}

export const NO_DOUBT = -12;

/** How much less likely than the right sound each kind of mistake is held to be, before listening. */
const LOG_PRIORS = { common: -0.7, dropped: -2, other: -2, added: -4, foreign: -4 };
/** Turns a difference in cosine into log odds. */
const FOREIGN_SCALE = 12;

const CLEAR: Verdict = { doubt: NO_DOUBT, heard: '', share: 0, lengthDoubt: NO_DOUBT };

function verdictFrom(right: number, rivals: { sound: string; score: number }[]): Verdict {
  if (rivals.length === 0) return CLEAR;
  const scores = rivals.map(({ score }) => score);
  const wrong = logSumExp(scores);
  const best = rivals[indexOfLargest(scores)];
  return { ...CLEAR, doubt: wrong - right, heard: best.sound, share: Math.exp(best.score - wrong) };
}

/** Weighs the sounds that are accepted in a slot against everything else that could have been said there. */
export function judgeSlot(alignment: Alignment, timing: Timing, slot: number): Verdict {
  const { model, language } = alignment.speech;
  const { calibration } = model;
  const { sounds, qualities } = model.languages[language];
  const { index, sounds: accepted, optional } = alignment.slots[slot];
  if (accepted.length === 0) return CLEAR;
  const [asked] = accepted;
  const own = [...accepted.map(withoutLength), ...(optional ? [''] : [])];
  const common = (calibration.languages[language].confusions[asked] ?? []).map(withoutLength);

  const readings = readingsAt(alignment, timing, slot).map(({ quality, features }) => ({
    sound: quality,
    score: weigh(calibration.sound, features),
  }));
  const right = logSumExp(readings.filter(({ sound }) => own.includes(sound)).map(({ score }) => score));
  const rivals = readings
    .filter(({ sound }) => !own.includes(sound))
    .map(({ sound, score }) => ({
      sound,
      score: score + LOG_PRIORS[common.includes(sound) ? 'common' : sound ? 'other' : 'dropped'],
    }));
  const { start, end } = alignment.spans[slot];
  const foreign = end > start ? common.filter((sound) => sound && !qualities.includes(sound)) : [];
  if (foreign.length > 0) {
    // The language's own outputs know no foreign sound, so the embedding sets it against the best that they found.
    const found = readings[indexOfLargest(readings.map(({ score }) => score))];
    const native = Math.max(
      ...[...own, found.sound].filter(Boolean).map((sound) => likeness(alignment, slot, sound)),
    );
    for (const sound of foreign) {
      const lead = FOREIGN_SCALE * (likeness(alignment, slot, sound) - native);
      rivals.push({ sound, score: found.score + lead + LOG_PRIORS.foreign });
    }
  }

  const place = timing.places[index];
  const longOdds = (quality: string): number =>
    weigh(calibration.long, lengthFeatures(alignment, timing, slot, quality));
  const verdict = verdictFrom(right, rivals);
  const quality = withoutLength(asked);
  const twin = isLong(asked) ? quality : `${quality}ː`;
  // German ɛ and ɛː aside, which many natives do not tell apart by length.
  const lengthCounts =
    hasTwoLengths(alignment.speech, place, quality) && !accepted.includes(twin) && quality !== 'ɛ';
  let { heard } = verdict;
  if (
    hasTwoLengths(alignment.speech, place, heard)
      ? longOdds(heard) > 0
      : isVowel(heard) && !sounds.includes(heard)
  ) {
    if (sounds.includes(`${heard}ː`)) heard += 'ː';
  }
  return {
    ...verdict,
    heard,
    lengthDoubt: lengthCounts ? longOdds(quality) * (isLong(asked) ? -1 : 1) : NO_DOUBT,
  };
}

/** Weighs nothing against each sound that could have been added before a slot, or after the last. */
export function judgeGap(alignment: Alignment, gap: number): Verdict {
  const { slots, speech } = alignment;
  const beside = [slots[gap - 1], slots[gap]].flatMap((slot) => slot?.sounds.map(withoutLength) ?? []);
  const additions = alignment.additions(gap).filter(({ quality }) => !beside.includes(quality));
  const readings = readingsOf([alignment.fit, ...additions], ['']).map(({ quality, features }) => ({
    sound: quality,
    score: weigh(speech.model.calibration.sound, features) + (quality ? LOG_PRIORS.added : 0),
  }));
  const [nothing, ...rivals] = readings;
  const verdict = verdictFrom(nothing.score, rivals);
  const { sounds } = speech.model.languages[speech.language];
  return { ...verdict, heard: sounds.includes(verdict.heard) ? verdict.heard : `${verdict.heard}ː` };
}
