import { describe, expect, it } from 'vitest';

import { wordById } from '@/catalogue';
import type { Fault, PhoneScore } from '@/scoring';

import type { Outcome } from './outcome';
import { firstSubstitution, markPhone } from './phone-marks';
import { announcementOf, describeChange, describePhone } from './wording';

/** "ship", with its vowel as given and its consonants right. */
function ship(vowel: Partial<PhoneScore>, faults: Fault[] = []): Outcome {
  const word = wordById('en.ship')!;
  const phones = word.phones.map(({ ipa }, index) => ({
    ipa,
    score: 95,
    startMs: 0,
    endMs: 0,
    ...(index === 1 && vowel),
  }));
  const assessment = { total: 58, sound: 41, length: 92, pitch: 75, phones, faults, curves: null };
  return { word, assessment, tips: [], samples: new Float32Array() };
}

describe('markPhone', () => {
  it.each<[Partial<PhoneScore>, Fault[], object]>([
    [{ score: 70 }, [], { verdict: 'good' }],
    [{ score: 69 }, [], { verdict: 'close' }],
    [{ score: 49 }, [], { verdict: 'off' }],
    [{ score: 12, heard: 'i' }, [], { verdict: 'off', note: '/i/', named: 'i' }],
    [{ score: 12, heard: 'i' }, [{ kind: 'other-word' }], { verdict: 'off' }],
    [{ score: 5, heard: '' }, [], { verdict: 'off', note: 'missing' }],
    [{ score: 90 }, [{ kind: 'too-long', index: 1 }], { verdict: 'close', note: 'too long' }],
    [{ score: 90 }, [{ kind: 'too-long', index: 2 }], { verdict: 'good' }],
    [{ score: 90, added: 'ə' }, [], { verdict: 'close', note: '+ ə', named: 'ə' }],
  ])('marks %j with faults %j', (vowel, faults, mark) => {
    expect(markPhone(ship(vowel, faults).assessment, 1)).toEqual(mark);
  });
});

it('draws a mouth only for a known substitute in the right word', () => {
  const fault: Fault = { kind: 'sound', index: 1 };
  expect(firstSubstitution(ship({ heard: 'i' }, [fault]).assessment)).toBe(1);
  expect(firstSubstitution(ship({ heard: '' }, [fault]).assessment)).toBeNull();
  expect(firstSubstitution(ship({ heard: 'i' }, [{ kind: 'other-word' }, fault]).assessment)).toBeNull();
});

it('gives screen readers names in place of IPA', () => {
  const outcome = {
    ...ship({ score: 12, heard: 'i' }),
    tips: [{ id: 'tip', text: 'It sounded closer to /i/.' }],
  };
  expect(describePhone(outcome, 1)).toBe(
    'short i, as in ship: off, 12, sounded closer to long ee, as in sheep',
  );
  expect(announcementOf(outcome)).toBe('Score 58 out of 100. It sounded closer to long ee, as in sheep.');
});

it.each([
  [null, 'First try at this word'],
  [60, 'Up 12 since your last try'],
  [72, 'Same as your last try'],
  [80, 'Down 8 since your last try'],
])('describes the change from %s to 72', (previous, words) => {
  expect(describeChange(72, previous)).toBe(words);
});
