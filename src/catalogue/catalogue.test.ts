import { describe, expect, it } from 'vitest';

import { adviceForPhone, LANGUAGE_CODES, phonesOf } from '@/scoring';

import {
  catalogueOf,
  contrastById,
  contrastForPhones,
  exampleById,
  findWord,
  nearestSymbolForPhone,
  promptFor,
  symbolById,
  symbolCountOf,
  symbolsForPhone,
  wordById,
} from '.';

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const { symbols, words, tips, contrasts, soundCheck } = catalogueOf(language);

  it('has a symbol for every phone of the inventory', () => {
    expect(phonesOf(language).filter((ipa) => symbolsForPhone(ipa, language).length === 0)).toEqual([]);
    expect(symbolCountOf(language)).toBe(symbols.length);
  });

  it('has enough to drill and to check a newcomer', () => {
    expect(contrasts.length).toBeGreaterThanOrEqual(15);
    expect(soundCheck.length).toBeGreaterThanOrEqual(12);
  });

  it('finds everything by its ASCII id', () => {
    const examples = symbols.flatMap((symbol) => symbol.examples);
    const lookups = [
      [symbols, symbolById],
      [examples, exampleById],
      [words, wordById],
      [contrasts, contrastById],
    ];
    for (const [items, byId] of lookups) expect(items.filter((item) => byId(item.id) !== item)).toEqual([]);
    expect([...examples, ...tips, ...contrasts].filter(({ id }) => !/^[\w.-]+$/.test(id))).toEqual([]);
  });

  it('has names that a screen reader can say, and no two alike', () => {
    const names = symbols.map(({ name }) => name);
    expect(names.filter((name) => /[\u0250-\u036f]/.test(name))).toEqual([]);
    expect(new Set(names).size).toBe(names.length);
  });

  it('links only to symbols that exist', () => {
    const links = symbols.flatMap(({ counterparts }) => counterparts.map(({ symbolId }) => symbolId));
    expect(links.filter((id) => !symbolById(id))).toEqual([]);
  });
});

it.each(['en.dropped', 'en.ih.dropped', 'xx.ih', '', 'constructor', 'en.__proto__'])(
  'has nothing under "%s"',
  (id) => {
    expect([symbolById, exampleById, wordById, contrastById].map((byId) => byId(id))).toEqual(
      Array(4).fill(undefined),
    );
  },
);

it.each([
  [' SHIP ', 'en', 'ship'],
  ['e\u0301te\u0301', 'fr', 'été'],
  ['soeur', 'fr', 'sœur'],
  ['licht', 'de', 'Licht'],
  ['傘', 'ja', '傘'],
  ['かさ', 'ja', '傘'],
  ['カサ', 'ja', '傘'],
  ['shp', 'en', undefined],
  ['', 'en', undefined],
])('finds the word typed as "%s"', (typed, language, text) => {
  expect(findWord(typed, language)?.text).toBe(text);
});

it('puts a phone’s own symbol before those that cover several', () => {
  expect(symbolsForPhone('aː', 'de').map(({ glyph }) => glyph)).toEqual(['aː', 'ː']);
});

it('finds a learner’s substitute in another language', () => {
  expect(nearestSymbolForPhone('ɹ', 'fr').id).toBe('en.r');
  expect(nearestSymbolForPhone('u', 'fr').id).toBe('fr.u');
});

it('finds the drill for a confusion in either direction', () => {
  expect(contrastForPhones('ɪ', 'i', 'en').id).toBe('en.ih-ee');
  expect(contrastForPhones('i', 'ɪ', 'en').id).toBe('en.ih-ee');
  expect(contrastForPhones('ɪ', 'ʒ', 'en')).toBeUndefined();
});

it('advises on a dropped ɹ with the tip of ɹ itself, not that of ɑɹ', () => {
  const assessment = { phones: [{ ipa: 'ɹ', score: 5, heard: '' }], faults: [{ kind: 'sound', index: 0 }] };
  expect(adviceForPhone(assessment, 0, catalogueOf('en').tips).id).toMatch(/^en\.r\./);
});

it('prompts for an example with its focus, and for a word without', () => {
  const example = exampleById('en.ih.ship');
  expect(promptFor(example, [])).toMatchObject({
    language: 'en',
    focus: { feature: 'sound', index: 1, count: 1 },
  });
  expect(promptFor(example.word, []).focus).toBeUndefined();
  expect(promptFor(findWord('傘', 'ja'), []).accentKnown).toBe(true);
});
