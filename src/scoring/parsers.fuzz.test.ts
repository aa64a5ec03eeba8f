import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { catalogueOf } from '@/catalogue';

import { LANGUAGE_CODES, parseTranscription, phonesOf, readPhoneModel, readReferenceBank } from '.';

const asset = (name: string) => new Uint8Array(readFileSync(`assets/scoring/${name}`));

/** A file with a few bytes changed, most of them near its start or end, where its structure is. */
const damaged = (file: Uint8Array) =>
  fc
    .array(
      fc.tuple(
        fc.oneof(fc.nat(300), fc.integer({ min: -3000, max: -1 }), fc.nat(file.length - 1)),
        fc.nat(255),
      ),
      {
        minLength: 1,
        maxLength: 4,
      },
    )
    .map((changes) => {
      const bytes = file.slice();
      for (const [at, value] of changes) bytes[(at + bytes.length) % bytes.length] = value;
      return bytes;
    });

test.each(LANGUAGE_CODES)(
  'any text is %s phones or a refusal, and what is read can be read back',
  (language) => {
    const piece = fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(...phonesOf(language)) },
      { weight: 4, arbitrary: fc.constantFrom(..."  ˈˌꜜ‿|/[].:'g\u0303\u0361") },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
    );
    const outcomes = new Set<boolean>();
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 10 }), (text) => {
        const read = parseTranscription(text, language);
        outcomes.add(read.isOk());
        if (read.isErr()) return void expect(read.error).toMatch(/not a sound of|no vowel|no sounds/);
        const phones = read.value.map(({ ipa }) => ipa);
        expect(phonesOf(language)).toEqual(expect.arrayContaining(phones));
        const again = parseTranscription(phones.join(' '), language)._unsafeUnwrap();
        expect(again.map(({ ipa }) => ipa)).toEqual(phones);
      }),
      { seed: 1, numRuns: 1500 },
    );
    expect(outcomes.size).toBe(2);
  },
);

test.each([
  ['model.bin', readPhoneModel],
  ['references-de.bin', readReferenceBank],
])('random bytes, and %s cut short, are refused', (name, read) => {
  const file = asset(name);
  const cut = fc.nat(file.length - 1).map((length) => file.subarray(0, length));
  fc.assert(
    fc.property(fc.oneof(cut, fc.uint8Array({ maxLength: 200 })), (bytes) => read(bytes).isErr()),
    { seed: 1, numRuns: 200 },
  );
});

test('a damaged model or bank is refused or usable, and never throws', () => {
  const { words } = catalogueOf('de');
  const refused = new Set<string>();
  fc.assert(
    fc.property(damaged(asset('model.bin')), damaged(asset('references-de.bin')), (model, bank) => {
      readPhoneModel(model).orTee(() => refused.add('model'));
      readReferenceBank(bank).match(
        (read) =>
          words.slice(0, 20).forEach((word) => expect(read.referencesFor(word)).toBeInstanceOf(Array)),
        () => refused.add('bank'),
      );
    }),
    { seed: 1, numRuns: 150 },
  );
  expect(refused.size).toBe(2);
});
