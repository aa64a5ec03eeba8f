import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { catalogueOf } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import { search } from './search';

const glyphs = (typed, language) => search(typed, language).symbols.map(({ glyph }) => glyph);
const words = (typed, language) => search(typed, language).examples.map(({ word }) => word.text);

it.each([
  ['ɪ', 'en', 'ɪ'],
  ['/ʧ/', 'en', 'tʃ'],
  ['g', 'en', 'ɡ'],
  ['i:', 'en', 'i'],
  ['ɒ', 'en', 'ɑ'],
  ['ɑr', 'en', 'ɑɹ'],
  ['th', 'en', 'θ'],
  ['schwa', 'en', 'ə'],
  ['EAU', 'fr', 'o'],
  ['e\u0301', 'fr', 'e'],
  ['liaison', 'fr', '‿'],
  ['sch', 'de', 'ʃ'],
  ['y:', 'de', 'yː'],
  ['つ', 'ja', 'ts'],
  ['キャ', 'ja', 'kʲ'],
  ['tsu', 'ja', 'ts'],
])('"%s" in %s finds the symbol %s first', (typed, language, glyph) => {
  expect(glyphs(typed, language)[0]).toBe(glyph);
});

it.each([
  ['Ship', 'en', 'ship'],
  ['/ʃi:p/', 'en', 'sheep'],
  ['ʃ ɪ p', 'en', 'ship'],
  ['ete', 'fr', 'été'],
  ['strasse', 'de', 'Straße'],
  ['カサ', 'ja', '傘'],
  ['kasa', 'ja', '傘'],
  ['umbrella', 'ja', '傘'],
])('"%s" in %s finds the word %s first', (typed, language, text) => {
  expect(words(typed, language)[0]).toBe(text);
});

it('looks between slashes at sounds alone', () => {
  expect(words('/sk/', 'en')).toContain('school');
  expect(words('/sh/', 'en')).not.toContain('ship');
});

it('lists a symbol’s own examples under it', () => {
  expect(new Set(search('ɪ', 'en').examples.map(({ symbolId }) => symbolId))).toEqual(new Set(['en.ih']));
});

it.each(LANGUAGE_CODES)('finds every symbol and example word of %s by itself', (language) => {
  const { symbols } = catalogueOf(language);
  expect(symbols.filter(({ glyph }) => !glyphs(glyph, language).includes(glyph))).toEqual([]);
  const texts = symbols.flatMap(({ examples }) => examples.map(({ word }) => word.text));
  expect(texts.filter((text) => !words(text, language).includes(text))).toEqual([]);
});

it('takes any text, and lists nothing twice', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'/aɪʃ: ˈ(*か') }),
  );
  fc.assert(
    fc.property(typed, fc.constantFrom(...LANGUAGE_CODES), (text, language) => {
      const { symbols, examples } = search(text, language);
      const ids = [...symbols, ...examples].map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
  expect(search('  ', 'en')).toEqual({ symbols: [], examples: [], pairs: [] });
});

it('finds Japanese words typed in Latin letters, and still their English meanings', () => {
  expect(words('kasa', 'ja')[0]).toBe('傘');
  expect(words('Sangatsu', 'ja')[0]).toBe('三月');
  expect(words('rain', 'ja')[0]).toBe('雨');
});

it('finds the minimal pairs that a word is in', () => {
  const pairs = (typed, language) =>
    search(typed, language).pairs.map(({ pair }) => pair.map(({ text }) => text));
  expect(pairs('hashi', 'ja')).toContainEqual(['箸', '端']);
  expect(pairs('seat', 'en')).toContainEqual(['sit', 'seat']);
});
