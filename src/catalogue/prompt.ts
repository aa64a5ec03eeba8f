import type { Prompt, Reference } from '@/scoring';

import type { ExampleWord, Word } from './types';

/** What the scorer needs to judge a take. A bare word has no focus, so all its phones weigh alike. */
export function promptFor(target: ExampleWord | Word, references: readonly Reference[]): Prompt {
  const word = 'word' in target ? target.word : target;
  return {
    language: word.languageCode,
    phones: word.phones,
    focus: 'focus' in target ? target.focus : undefined,
    accentKnown: word.languageCode === 'ja',
    references,
  };
}
