import type { Result } from 'neverthrow';

import { mean } from '../numbers';
import type { Speech } from '../speech';
import type { Take } from '../take';
import type { Assessment, Fault, Prompt, Refusal } from '../types';
import { hear, type Hearing } from './hearing';
import { scoreWordLength } from './length';
import { type JudgedPhone, judgePhones } from './phone-scores';
import { judgeProminence, type Prominence, scorePitch } from './pitch';
import { PitchTrack } from './pitch-track';
import { PASS_SCORE, passes, PRAISE_SCORE, scoreOf } from './scale';
import { referenceDistance, scoreSound } from './sound';

/** Stored with each attempt. Raise it whenever the same take would score differently. */
export const SCORER_VERSION = 1;

const WEIGHTS = { sound: 0.6, length: 0.2, pitch: 0.2 };
/** With no one sound being practised, a phone under this fails the word. */
const CLEARLY_WRONG = 45;
/** Another word: phones that average under this, and more than one of them wrong. */
const OTHER_WORD_MEAN = 58;

/** The score of the thing being practised. */
function practisedScore(
  prompt: Prompt,
  phones: JudgedPhone[],
  hearing: Hearing,
  prominence: Prominence,
): number | undefined {
  const { focus } = prompt;
  if (focus?.feature === 'stress' || focus?.feature === 'accent') return scoreOf(prominence.doubt);
  if (focus?.absent) return scoreOf(hearing.gaps[focus.index].doubt);
  const scores = phones.filter(({ practised }) => practised).map(({ score }) => score);
  if (scores.length > 0) return Math.min(...scores);
  const worst = Math.min(...phones.map(({ score }) => score));
  return worst < CLEARLY_WRONG ? worst : undefined;
}

/** The highest total that a take may have, given the score of what was practised. It falls with that score. */
const capFor = (score: number): number =>
  passes(score)
    ? PASS_SCORE + (score - PASS_SCORE) * 1.25 + 0.5
    : PASS_SCORE - 1 - (PASS_SCORE - 1 - score) * 0.4;

export function assessSpeech(speech: Speech, prompt: Prompt): Assessment {
  const hearing = hear(speech, prompt);
  const { timing } = hearing;
  const phones = judgePhones(speech, prompt, hearing);
  const track = PitchTrack.of(speech, timing.word);
  const prominence = judgeProminence(speech, prompt, timing, track);
  const contour = track && scorePitch(speech, prompt, timing, track, prominence);
  const wordLength = scoreWordLength(timing, prompt.references);
  const practised = practisedScore(prompt, phones, hearing, prominence);

  const practisedSounds = prompt.focus?.absent
    ? [scoreOf(hearing.gaps[prompt.focus.index].doubt)]
    : phones.filter((phone) => phone.practised).map((phone) => phone.sound);
  const practisedSound = practisedSounds.length > 0 ? Math.min(...practisedSounds) : undefined;
  const additions = hearing.gaps.map(({ doubt }) => scoreOf(doubt - 1.5)).filter((score) => !passes(score));
  const soundScores = [...phones.map((phone) => phone.sound), ...additions];
  let sound = scoreSound(referenceDistance(speech, timing, prompt.references), soundScores, practisedSound);
  if (practisedSound !== undefined && !passes(practisedSound)) sound = Math.min(sound, practisedSound);
  const length = Math.min(wordLength.score, ...phones.map((phone) => phone.length));

  const isOtherWord =
    mean(soundScores) < OTHER_WORD_MEAN && soundScores.filter((score) => !passes(score)).length > 1;
  const byImportance = [...phones].sort(
    (a, b) => Number(b.practised) - Number(a.practised) || a.score - b.score,
  );
  const phoneFaults = byImportance.flatMap((phone) => phone.faults);
  const pitchFaults = prominence.fault && !passes(scoreOf(prominence.doubt)) ? [prominence.fault] : [];
  const pitchFirst = prompt.focus?.feature === 'stress' || prompt.focus?.feature === 'accent';
  const faults: Fault[] = isOtherWord
    ? [{ kind: 'other-word' }]
    : [
        ...(pitchFirst ? [...pitchFaults, ...phoneFaults] : [...phoneFaults, ...pitchFaults]),
        ...(track ? [] : [{ kind: 'whispered' } as const]),
        ...(passes(wordLength.score) ? [] : [{ kind: wordLength.slow ? 'slow' : 'fast' } as const]),
      ];

  const weighted =
    WEIGHTS.sound * sound + WEIGHTS.length * length + (contour ? WEIGHTS.pitch * contour.score : 0);
  const total = Math.min(
    weighted / (contour ? 1 : 1 - WEIGHTS.pitch),
    practised === undefined ? 100 : capFor(practised),
    faults.length > 0 ? PRAISE_SCORE - 1 : 100,
    isOtherWord ? sound : 100,
  );
  return {
    total: Math.round(total),
    sound: Math.round(sound),
    length: Math.round(length),
    pitch: contour && Math.round(contour.score),
    phones: phones.map(({ shown }) => shown),
    faults,
    curves: contour && contour.curves,
  };
}

/** Compares a take with what was asked. The take is not changed, so it may be compared with several words. */
export const assess = (take: Take, prompt: Prompt): Result<Assessment, Refusal> =>
  take.speech.map((speech) => assessSpeech(speech, prompt));

/** The lead in total that one word of a minimal pair needs over the other, and the least total for it. */
const CLEAR_LEAD = 4;
const RECOGNISABLE = 60;

/** Which of the words was said; null for none of them, or when it could be either. */
export function chooseSpoken(take: Take, prompts: readonly Prompt[]): Result<number | null, Refusal> {
  return take.speech.map((speech) => {
    const [best, second] = prompts
      .map((prompt, index) => ({ index, total: assessSpeech(speech, prompt).total }))
      .sort((a, b) => b.total - a.total);
    return best.total >= RECOGNISABLE && best.total - (second?.total ?? 0) >= CLEAR_LEAD ? best.index : null;
  });
}
