import type { Word } from '@/catalogue';
import { isVowel } from '@/scoring';

import { align, type Step } from './align';
import { ACCENT_MARK, isMark, STRESS_MARK } from './keys';
import { spellingsOf } from './spellings';

export interface Marking {
  right: boolean;
  /** Right, but not with the dictionary's own symbols. */
  isVariant: boolean;
  /** The sounds that were wrong, missing or extra, in order. */
  errors: Step[];
  /** A stress or accent mark that was written in the wrong place. Leaving it out is no error. */
  misplacedMark: string | undefined;
}

function isStressRight({ phones }: Word, steps: Step[], at: number): boolean {
  const marked = steps.find(
    ({ phoneIndex, start }) => phoneIndex !== null && start >= at && isVowel(phones[phoneIndex].ipa),
  );
  // A word of one syllable has no mark in the catalogue, and may have one in an answer.
  const stressed = phones.findIndex(({ stress }) => stress === 'primary');
  return marked !== undefined && (stressed < 0 || marked.phoneIndex === stressed);
}

function isAccentRight({ phones }: Word, steps: Step[], at: number): boolean {
  const marked = steps.filter(({ start }) => start < at).pop();
  return marked?.phoneIndex === phones.findIndex(({ accent }) => accent);
}

const MARK_CHECKS = { [STRESS_MARK]: isStressRight, [ACCENT_MARK]: isAccentRight };

/** Judges a transcription written on the keypad, accepting whatever natives also say. */
export function markTranscription(word: Word, written: readonly string[]): Marking {
  const soundsIn = (keys: readonly string[]): string[] => keys.filter((key) => !isMark(key));
  const steps = align(spellingsOf(word), soundsIn(written));
  const errors = steps.filter(({ right }) => !right);
  const misplacedMark = Object.entries(MARK_CHECKS).find(([mark, isRight]) => {
    const position = written.indexOf(mark);
    return position >= 0 && !isRight(word, steps, soundsIn(written.slice(0, position)).join('').length);
  })?.[0];
  const right = errors.length === 0 && !misplacedMark;
  const isVariant = right && soundsIn(written).join('') !== word.phones.map(({ ipa }) => ipa).join('');
  return { right, isVariant, errors, misplacedMark };
}
