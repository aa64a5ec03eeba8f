import { expect, it } from 'vitest';

import { parseTranscription } from '../phonetics/transcription';
import { slotsOf } from './slots';

const acceptedAt = (text, index) =>
  slotsOf(parseTranscription(text, 'de')._unsafeUnwrap(), 'de')[index].sounds;

it('keeps Beet from Bett, and lets eː open only before r', () => {
  expect(acceptedAt('b eː t', 1)).toEqual(['eː']);
  expect(acceptedAt('m eː ɐ̯', 1)).toEqual(['eː', 'ɛː']);
});

it('lets German vowels weaken only where they are unstressed', () => {
  expect(acceptedAt('f ɛ ʁ ˈb a n t', 1)).toEqual(['ɛ', 'ɐ']);
  expect(acceptedAt('ˈf ɛ ʁ t ɪ ç', 1)).toEqual(['ɛ']);
  expect(acceptedAt('m u ˈz iː k', 1)).toEqual(['uː', 'ʊ']);
  expect(acceptedAt('m u ˈz iː k', 3)).toEqual(['iː']);
  expect(acceptedAt('ˈoː p a', 2)).toEqual(['a', 'aː']);
});
