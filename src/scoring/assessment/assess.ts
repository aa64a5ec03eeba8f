import type { Result } from 'neverthrow';

import type { Speech } from '../speech';
import type { Take } from '../take';
import type { Assessment, Fault, Prompt, Refusal } from '../types';
import { hear, type Hearing } from './hearing';
import { scoreWordLength } from './length';
import { type JudgedPhone, judgePhones } from './phone-scores';
import { isAboutPitch, judgeProminence, type Prominence, scorePitch } from './pitch';
import { PitchTrack } from './pitch-track';
import { PASS_SCORE, passes, PRAISE_SCORE, scoreOf } from './scale';
import { referenceDistance, scoreSound } from './sound';

/** Stored with each attempt. Raise it whenever the same take would score differently. */
export const SCORER_VERSION = 2;

const WEIGHTS = { sound: 0.6, length: 0.2, pitch: 0.2 };
/** With no one sound being practised, a phone under this fails the word. */
const CLEARLY_WRONG = 50;
/** Another word altogether has a sound score under this, and two or more phones wrong that make up this share. */
const OTHER_WORD_SOUND = 40;
const OTHER_WORD_SHARE = 0.4;

/** Above this haze, the learner is told that the recording was hard to judge. */
const HAZY = 0.5;

/** A take with any fault gets no praise. Under that ceiling, a better take still scores more. */
const FAULT_SLOPE = 0.45;

/** The lowest score among the sounds being practised, or of the place where one must be absent. */
function practisedSounds(
  { focus }: Prompt,
  hearing: Hearing,
  phones: JudgedPhone[],
  part: 'sound' | 'score',
): number | undefined {
  if (focus?.absent) return scoreOf(hearing.gaps[focus.index].doubt);
  const scores = phones.filter(({ practised }) => practised).map((phone) => phone[part]);
  return scores.length > 0 ? Math.min(...scores) : undefined;
}

/** The score of the thing being practised. */
function practisedScore(
  prompt: Prompt,
  hearing: Hearing,
  phones: JudgedPhone[],
  prominence: Prominence,
): number | undefined {
  if (isAboutPitch(prompt)) return scoreOf(prominence.doubt);
  const worst = Math.min(...phones.map(({ score }) => score));
  return practisedSounds(prompt, hearing, phones, 'score') ?? (worst < CLEARLY_WRONG ? worst : undefined);
}

/** The highest total that a take may have, given the score of what was practised. It falls with that score. */
const capFor = (score: number): number =>
  passes(score)
    ? PASS_SCORE + (score - PASS_SCORE) * 1.1 + 0.5
    : PASS_SCORE - 1 - (PASS_SCORE - 1 - score) * 0.55;

/** A last sound that may have been added or dropped is not named, but from this doubt on the take is not praised. */
const UNPRAISED_DOUBT = -0.5;
const POINTS_PER_DOUBT = 10;

function praiseCap({ gaps, phones }: Hearing): number {
  const last = phones[phones.length - 1];
  const worst = Math.max(gaps[gaps.length - 1].doubt, last.heard === '' ? last.doubt : -Infinity);
  return PRAISE_SCORE - 1 + POINTS_PER_DOUBT * Math.max(0, UNPRAISED_DOUBT - worst);
}

/** What was practised comes first, then the worst. */
function faultsOf(prompt: Prompt, phones: JudgedPhone[], { doubt, fault }: Prominence): Fault[] {
  const ofPhones = [...phones]
    .sort((a, b) => Number(b.practised) - Number(a.practised) || a.score - b.score)
    .flatMap(({ faults }) => faults);
  const ofPitch = fault && !passes(scoreOf(doubt)) ? [fault] : [];
  return isAboutPitch(prompt) ? [...ofPitch, ...ofPhones] : [...ofPhones, ...ofPitch];
}

export function assessSpeech(speech: Speech, prompt: Prompt): Assessment {
  const hearing = hear(speech, prompt);
  const { timing } = hearing;
  const phones = judgePhones(speech, prompt, hearing);
  const track = PitchTrack.of(speech, timing.word);
  const prominence = judgeProminence(speech, prompt, timing, track);
  const contour = track && scorePitch(speech, prompt, timing, track, prominence);
  const hazy = speech.haze > HAZY;
  const wordLength = scoreWordLength(timing, prompt.references);

  const soundScores = phones.map((phone) => phone.sound);
  const practisedSound = practisedSounds(prompt, hearing, phones, 'sound');
  const wordSound = scoreSound(
    referenceDistance(speech, timing, prompt.references),
    hearing,
    soundScores,
    practisedSound,
  );
  const sound =
    practisedSound === undefined || passes(practisedSound) ? wordSound : Math.min(wordSound, practisedSound);

  const wrongCount = soundScores.filter((score) => score < CLEARLY_WRONG).length;
  const isOtherWord =
    sound < OTHER_WORD_SOUND && wrongCount > 1 && wrongCount >= OTHER_WORD_SHARE * phones.length;
  // The length and pitch of another word deserve no more than its sound.
  const ceiling = isOtherWord ? sound : 100;
  const length = Math.min(ceiling, wordLength.score, ...phones.map((phone) => phone.length));
  const pitch = contour && Math.min(ceiling, contour.score);
  const faults: Fault[] = isOtherWord ? [{ kind: 'other-word' }] : faultsOf(prompt, phones, prominence);
  if (!isOtherWord && !track && !hazy) faults.push({ kind: 'whispered' });
  if (!isOtherWord && !passes(wordLength.score)) faults.push({ kind: wordLength.slow ? 'slow' : 'fast' });

  const weighted =
    (WEIGHTS.sound * sound + WEIGHTS.length * length + WEIGHTS.pitch * (pitch ?? 0)) /
    (pitch === null ? 1 - WEIGHTS.pitch : 1);
  const practised = practisedScore(prompt, hearing, phones, prominence);
  const total = Math.min(
    weighted,
    practised === undefined ? 100 : capFor(practised),
    praiseCap(hearing),
    faults.length > 0 || !track ? PRAISE_SCORE - 1 - (100 - weighted) * FAULT_SLOPE : 100,
  );
  return {
    total: Math.round(total),
    sound: Math.round(sound),
    length: Math.round(length),
    pitch: pitch === null ? null : Math.round(pitch),
    phones: phones.map(({ shown }) => shown),
    faults,
    curves: contour && contour.curves,
    hazy,
  };
}

/** Compares a take with what was asked. The take is not changed, so it may be compared with several words. */
export const assess = (take: Take, prompt: Prompt): Result<Assessment, Refusal> =>
  take.speech.map((speech) => assessSpeech(speech, prompt));

/** The lead in total that one word of a minimal pair needs over the other, and the least total for it. */
const CLEAR_LEAD = 10;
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
