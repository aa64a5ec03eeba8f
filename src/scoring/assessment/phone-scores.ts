import { weigh } from '../model/calibration';
import { logSumExp } from '../numbers';
import { isLong, withoutLength } from '../phonetics/inventory';
import { soundOf } from '../phonetics/sounds';
import { FRAME_MS } from '../signal/front-end';
import type { Speech } from '../speech';
import type { Fault, Focus, PhoneScore, Prompt } from '../types';
import type { Hearing } from './hearing';
import { scoreSegmentLength } from './length';
import { passes, scoreOf } from './scale';
import { ratingFeatures, sentenceShare } from './sentence';
import { NO_DOUBT } from './verdicts';

export interface JudgedPhone {
  shown: PhoneScore;
  practised: boolean;
  /** 0–100 and unrounded: the sound alone, its length alone, and both together. */
  sound: number;
  length: number;
  score: number;
  faults: Fault[];
}

/** A learner who is attending to one sound is seldom helped by a doubtful remark on another. */
const UNPRACTISED_ALLOWANCE = 2;
const LENGTH_ALLOWANCE = 0.5;
/** A substitute is named only when it holds this share of the doubt. */
const NAMING_SHARE = 0.45;

/** The log odds of being marked down at which a phone of a sentence just passes, and the doubt for each unit more. */
const RATED = { pass: -1.5, scale: 2.2 };

/** However good the rest of a sentence is, a sure mistake in it still shows. */
const MOST_FORGIVEN = 4;

const isPractised = (focus: Focus | undefined, index: number): boolean =>
  focus?.feature === 'sound' && index >= focus.index && index < focus.index + focus.count;

/** Each phone's doubt when it is not the one being practised. */
function unpractisedDoubts(speech: Speech, focus: Focus | undefined, hearing: Hearing): number[] {
  const doubts = hearing.phones.map(({ doubt }) => doubt - UNPRACTISED_ALLOWANCE);
  const share = focus ? 0 : sentenceShare(doubts.length);
  if (share === 0) return doubts;
  return ratingFeatures(speech, hearing).map((features, index) => {
    const rated = RATED.scale * (weigh(speech.model.calibration.rating, features) - RATED.pass);
    return (1 - share) * doubts[index] + share * Math.max(rated, doubts[index] - MOST_FORGIVEN);
  });
}

export function judgePhones(
  speech: Speech,
  { phones, focus, language }: Prompt,
  hearing: Hearing,
): JudgedPhone[] {
  const addedAt = (gap: number): string | undefined => {
    const { doubt, heard } = hearing.gaps[gap];
    return passes(scoreOf(doubt)) ? undefined : heard;
  };
  const unpractised = unpractisedDoubts(speech, focus, hearing);
  return phones.map(({ ipa }, index) => {
    const verdict = hearing.phones[index];
    const practised = isPractised(focus, index);
    const isStrict = practised && !focus?.absent;
    const soundDoubt = isStrict ? verdict.doubt : unpractised[index];
    const lengthDoubt = verdict.lengthDoubt - LENGTH_ALLOWANCE - (isStrict ? 0 : UNPRACTISED_ALLOWANCE);
    const sound = scoreOf(soundDoubt);
    const score = scoreOf(logSumExp([soundDoubt, lengthDoubt]));
    const asked = soundOf(language, ipa);
    const length =
      verdict.lengthDoubt === NO_DOUBT
        ? 100
        : Math.min(scoreOf(lengthDoubt), scoreSegmentLength(hearing.timing, index, isLong(asked)));

    const { start, end } = hearing.timing.spans[index];
    const [startMs, endMs] = [start, end].map((frame) => (speech.firstFrame + frame) * FRAME_MS);
    const shown: PhoneScore = { ipa, score: Math.round(score), startMs, endMs };
    const faults: Fault[] = [];
    // The right sound must have been said before its length can be the fault.
    if (!passes(score) && passes(sound) && lengthDoubt > soundDoubt) {
      shown.heard = isLong(asked) ? withoutLength(asked) : `${asked}ː`;
      faults.push({ kind: isLong(asked) ? 'too-short' : 'too-long', index });
    } else if (!passes(score)) {
      if ((isStrict || verdict.doubt > 0) && verdict.share >= NAMING_SHARE) shown.heard = verdict.heard;
      faults.push({ kind: 'sound', index });
    }
    const [before, after] = [index === 0 ? addedAt(0) : undefined, addedAt(index + 1)];
    if (before) shown.addedBefore = before;
    if (after) shown.added = after;
    for (const added of [before, after]) if (added) faults.push({ kind: 'added', index, sound: added });
    return { shown, practised, sound, length, score, faults };
  });
}
