import { expect, it } from 'vitest';

import { parseTranscription } from '../phonetics/transcription';
import { slotsOf } from './slots';

const acceptedAt = (text, index) =>
  slotsOf(parseTranscription(text, 'de')._unsafeUnwrap(), 'de')[index].sounds;

it('keeps Beet from Bett, and lets eː open only before r', () => {
  expect(acceptedAt('b eː t', 1)).toEqual(['eː']);
  expect(acceptedAt('m eː ɐ̯', 1)).toEqual(['eː', 'ɛː']);
});
