import type { Alignment } from '../alignment/alignment';
import { weigh } from '../model/calibration';
import { clamp, indexOfLargest, logSumExp } from '../numbers';
import { isLong, withoutLength } from '../phonetics/inventory';
import type { Speech } from '../speech';
import type { Timing } from './durations';
import { foreignLead, hasTwoLengths, lengthCounts, lengthFeatures, readingsAt, readingsOf } from './evidence';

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
const LOG_PRIORS = {
  swapped: { common: -1.6, other: -4 },
  dropped: { common: -2.4, last: -3.3, other: -4.6 },
  added: { last: -2, other: -3.2 },
};
/** Turns a difference in cosine into log odds. */
const FOREIGN_SCALE = 25;

/** Echo and noise make right sounds doubtful too, and must not be blamed on the learner. */
const HAZE = { harmless: 0.2, allowance: 3.3 };

/** A sound that is barely speech is like every word, and with any allowance would pass for each. */
const LEAD = { barely: 1.5, clear: 3.5 };

const hazeAllowance = ({ haze, lead }: Speech): number =>
  HAZE.allowance *
  Math.max(0, haze - HAZE.harmless) *
  clamp((lead - LEAD.barely) / (LEAD.clear - LEAD.barely), 0, 1);

interface Rival {
  sound: string;
  score: number;
}

const CLEAR: Verdict = { doubt: NO_DOUBT, heard: '', share: 0, lengthDoubt: NO_DOUBT };

function verdictFrom(right: number, rivals: Rival[]): Verdict {
  if (rivals.length === 0) return CLEAR;
  const scores = rivals.map(({ score }) => score);
  const wrong = logSumExp(scores);
  const best = rivals[indexOfLargest(scores)];
  return { ...CLEAR, doubt: wrong - right, heard: best.sound, share: Math.exp(best.score - wrong) };
}

/** A quality that is only ever long, as German eː, is written so. */
function soundFor({ speech }: Alignment, quality: string): string {
  const { sounds } = speech.model.languages[speech.language];
  return !sounds.includes(quality) && sounds.includes(`${quality}ː`) ? `${quality}ː` : quality;
}

/** The language's own outputs know no foreign sound, so the embedding sets each against the best that they found. */
function foreignRivals(alignment: Alignment, slot: number, found: Rival): Rival[] {
  const { speech, slots } = alignment;
  const { sounds } = slots[slot];
  const nativeLeads = speech.model.calibration.languages[speech.language].foreignLeads[sounds[0]] ?? {};
  return Object.entries(nativeLeads).map(([sound, nativeLead]) => ({
    sound,
    score:
      found.score +
      FOREIGN_SCALE * (foreignLead(alignment, slot, sound, [...sounds, found.sound]) - nativeLead),
  }));
}

/** Weighs the sounds that are accepted in a slot against everything else that could have been said there. */
export function judgeSlot(alignment: Alignment, timing: Timing, slot: number): Verdict {
  const { speech } = alignment;
  const { calibration } = speech.model;
  const { index, sounds: accepted, optional } = alignment.slots[slot];
  if (accepted.length === 0) return CLEAR;
  const [asked] = accepted;
  const place = timing.places[index];
  const own = [...accepted.map(withoutLength), ...(optional ? [''] : [])];
  const common = (calibration.languages[speech.language].confusions[asked] ?? []).map(withoutLength);
  const priorOf = (sound: string): number =>
    sound
      ? LOG_PRIORS.swapped[common.includes(sound) ? 'common' : 'other']
      : LOG_PRIORS.dropped[common.includes(sound) ? 'common' : place.after ? 'other' : 'last'];

  const readings = readingsAt(alignment, timing, slot).map(({ quality, features }) => ({
    sound: quality,
    score: weigh(calibration.sound, features),
  }));
  const right = logSumExp(readings.filter(({ sound }) => own.includes(sound)).map(({ score }) => score));
  const verdict = verdictFrom(right + hazeAllowance(speech), [
    ...readings
      .filter(({ sound }) => !own.includes(sound))
      .map(({ sound, score }) => ({ sound, score: score + priorOf(sound) })),
    ...foreignRivals(alignment, slot, readings[indexOfLargest(readings.map(({ score }) => score))]),
  ]);

  const longOdds = (quality: string): number =>
    weigh(calibration.long, lengthFeatures(alignment, timing, slot, quality));
  const heardLong = hasTwoLengths(speech, place, verdict.heard) && longOdds(verdict.heard) > 0;
  return {
    ...verdict,
    heard: heardLong ? `${verdict.heard}ː` : soundFor(alignment, verdict.heard),
    lengthDoubt: lengthCounts(speech, place, accepted)
      ? longOdds(own[0]) * (isLong(asked) ? -1 : 1) - hazeAllowance(speech)
      : NO_DOUBT,
  };
}

/** Weighs nothing against each sound that could have been added before a slot, or after the last. */
export function judgeGap(alignment: Alignment, gap: number): Verdict {
  const { slots, speech } = alignment;
  const beside = [slots[gap - 1], slots[gap]].flatMap((slot) => slot?.sounds.map(withoutLength) ?? []);
  const additions = alignment.additions(gap).filter(({ quality }) => !beside.includes(quality));
  const readings = readingsOf([alignment.fit, ...additions], ['']).map(({ quality, features }) => ({
    sound: quality,
    score:
      weigh(speech.model.calibration.sound, features) +
      (quality ? LOG_PRIORS.added[gap === slots.length ? 'last' : 'other'] : 0),
  }));
  const [nothing, ...rivals] = readings;
  const verdict = verdictFrom(nothing.score + hazeAllowance(speech), rivals);
  return { ...verdict, heard: soundFor(alignment, verdict.heard) };
}
