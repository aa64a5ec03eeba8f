import { clamp, logSumExp } from '../numbers';
import { isLong, withoutLength } from '../phonetics/inventory';
import { soundOf } from '../phonetics/sounds';
import { FRAME_MS } from '../signal/front-end';
import type { Speech } from '../speech';
import type { Fault, Focus, PhoneScore, Prompt } from '../types';
import { type Hearing, NATIVE_MISFIT } from './hearing';
import { scoreSegmentLength } from './length';
import { passes, scoreOf } from './scale';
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

const LONGEST_WORD = 8;

const isPractised = (focus: Focus | undefined, index: number): boolean =>
  focus?.feature === 'sound' && index >= focus.index && index < focus.index + focus.count;

/** A sentence shows how well its speaker speaks, and so how likely a doubtful sound is to be wrong. A word does not. */
function sentenceAllowance({ phones, misfit }: Hearing): number {
  const weight = clamp((phones.length - LONGEST_WORD) / 4, 0, 1);
  return weight * (1 - 2 * Math.log(clamp(misfit / NATIVE_MISFIT, 0.3, 10)));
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
  return phones.map(({ ipa }, index) => {
    const verdict = hearing.phones[index];
    const practised = isPractised(focus, index);
    const allowance = practised && !focus?.absent ? 0 : UNPRACTISED_ALLOWANCE + sentenceAllowance(hearing);
    const soundDoubt = verdict.doubt - allowance;
    const lengthDoubt = verdict.lengthDoubt - allowance - LENGTH_ALLOWANCE;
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
      if (verdict.share >= NAMING_SHARE) shown.heard = verdict.heard;
      faults.push({ kind: 'sound', index });
    }
    const [before, after] = [index === 0 ? addedAt(0) : undefined, addedAt(index + 1)];
    if (before) shown.addedBefore = before;
    if (after) shown.added = after;
    for (const added of [before, after]) if (added) faults.push({ kind: 'added', index, sound: added });
    return { shown, practised, sound, length, score, faults };
  });
}
