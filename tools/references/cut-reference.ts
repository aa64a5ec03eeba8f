import type { Word } from '@/catalogue';
import { PASS_SCORE, type Phone, type Reference } from '@/scoring';
import { alignWord } from '@/scoring/assessment/hearing';
import { assessSpeech } from '@/scoring/assessment/assess';
import { mean } from '@/scoring/numbers';
import { referenceOf } from '@/scoring/references';
import { FRAME_MS } from '@/scoring/signal/front-end';
import { sliceSpeech } from '@/scoring/speech';

import type { SpokenClip } from '../corpus/spoken-words';
import { tokensOf } from './find-recordings';

export interface Cut {
  reference: Reference;
  /** How well the recording matches the word's transcription, 0–100. */
  fit: number;
  startMs: number;
  endMs: number;
  /** Whether other words come before or after it. */
  fromPhrase: boolean;
  /** Whether its stress or accent is the dictionary's. */
  pitchAgrees: boolean;
}

const MARGIN_MS = 120;
/** A recording with a phone under this, or phones that average under the pass mark, is of something else. */
const LEAST_PHONE_SCORE = 25;

/** The phones that are said before and after the word. */
function surroundings({ phones, words, clip }: SpokenClip, word: Word): [Phone[], Phone[]] | undefined {
  if (clip.language === 'ja') return [[], []];
  const wanted = tokensOf(word.text).join('');
  const texts = words.map(({ text }) => tokensOf(text).join(''));
  const phonesBefore = (count: number): number =>
    words.slice(0, count).reduce((total, { phoneCount }) => total + phoneCount, 0);
  for (let first = 0; first < texts.length; first++) {
    for (let end = first + 1; end <= texts.length; end++) {
      if (texts.slice(first, end).join('') === wanted)
        return [phones.slice(0, phonesBefore(first)), phones.slice(phonesBefore(end))];
    }
  }
  return undefined;
}

/** Finds the word in a recording by alignment. Undefined if what is said there is not the word's transcription. */
export function cutReference(spoken: SpokenClip, word: Word): Cut | undefined {
  const [before, after] = surroundings(spoken, word) ?? [];
  if (!before || !after) return undefined;
  const { spans } = alignWord(spoken.speech, [...before, ...word.phones, ...after]).timing;
  const start = before.length > 0 ? spans[before.length].start : 0;
  const end = after.length > 0 ? spans[before.length + word.phones.length - 1].end : spoken.speech.frameCount;
  if (end - start < word.phones.length) return undefined;
  const speech = sliceSpeech(spoken.speech, { start, end });
  const reference = referenceOf(speech, word.phones);
  const language = word.languageCode;
  const { phones, faults, pitch } = assessSpeech(speech, {
    language,
    phones: word.phones,
    accentKnown: true,
    references: [],
  });
  const scores = phones.map(({ score }) => score);
  const fit = mean(scores);
  if (!reference || fit < PASS_SCORE || Math.min(...scores) < LEAST_PHONE_SCORE) return undefined;

  const fromPhrase = before.length + after.length > 0;
  const pitchAgrees =
    (pitch ?? 0) >= 82 && !faults.some(({ kind }) => kind === 'stress' || kind === 'accent');
  const clipMs = 1000 * Number(spoken.clip.seconds);
  return {
    reference: { ...reference, pitch: pitchAgrees && after.length === 0 ? reference.pitch : null },
    fit,
    startMs: Math.max(0, phones[0].startMs - (before.length > 0 ? FRAME_MS : MARGIN_MS)),
    endMs: Math.round(
      Math.min(clipMs, phones[phones.length - 1].endMs + (after.length > 0 ? FRAME_MS : MARGIN_MS)),
    ),
    fromPhrase,
    pitchAgrees,
  };
}
