import { describe, expect, it } from 'vitest';

import { catalogueOf } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import { placeRows } from './consonant-layout';
import { kanaBlocks } from './kana-layout';
import { placeVowels, vowelFamilies } from './vowel-layout';

const cell = { width: 44, height: 50 };
const idsOf = (symbols) => symbols.map(({ id }) => id).sort();

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const { symbols } = catalogueOf(language);

  it.each([280, 350, 460])('places every vowel inside %i px with none overlapping', (width) => {
    const charts = vowelFamilies(symbols).map(({ vowels }) => placeVowels(vowels, { width, cell }));
    expect(idsOf(charts.flat().map(({ vowel }) => vowel))).toEqual(
      idsOf(symbols.filter(({ group }) => group === 'vowel')),
    );
    for (const chart of charts) {
      for (const [
        index,
        {
          at: [x, y],
        },
      ] of chart.entries()) {
        expect(Math.min(x, width - x)).toBeGreaterThan(cell.width / 2 - 0.01);
        const overlaps = ({ at }) =>
          Math.abs(at[0] - x) < cell.width - 0.01 && Math.abs(at[1] - y) < cell.height - 0.01;
        expect(chart.slice(index + 1).filter(overlaps)).toEqual([]);
      }
    }
  });

  it('has every consonant in the table', () => {
    expect(idsOf(placeRows(symbols).flatMap(({ cells }) => cells.flat()))).toEqual(
      expect.arrayContaining(idsOf(symbols.filter(({ group }) => group === 'consonant'))),
    );
  });
});

it('lays the French vowels out as the IPA does', () => {
  const [steady] = vowelFamilies(catalogueOf('fr').symbols);
  const at = Object.fromEntries(
    placeVowels(steady.vowels, { width: 350, cell }).map(({ vowel, at }) => [vowel.glyph, at]),
  );
  const along = (axis, glyphs) => [...glyphs].sort((a, b) => at[a][axis] - at[b][axis]).join('');
  expect(along(0, 'uyi')).toBe('iyu');
  expect(along(0, 'aɛei')).toBe('ieɛa');
  expect(along(1, 'ɑɔou')).toBe('uoɔɑ');
});

it('puts a voiceless consonant before its partner, and French semivowels in the table', () => {
  const velar = placeRows(catalogueOf('fr').symbols).find(({ place }) => place === 'velar');
  expect(velar.cells.map((symbols) => symbols.map(({ glyph }) => glyph).join(''))).toEqual([
    'kɡ',
    '',
    '',
    'ŋ',
    'w',
  ]);
});

it('reads every kana, with the sounds that break the pattern', () => {
  const cells = kanaBlocks().flatMap(({ rows }) => rows.flat().filter(Boolean));
  expect(cells).toHaveLength(45 + 25 + 33 + 3);
  expect(Object.fromEntries(cells.map(({ text, ipa }) => [text, ipa]))).toMatchObject({
    ...{ あ: 'a', か: 'ka', し: 'ɕi', ち: 'tɕi', つ: 'tsɯ', ひ: 'çi', ふ: 'ɸɯ', を: 'o' },
    ...{ ぢ: 'dʑi', づ: 'zɯ', きゃ: 'kʲa', にょ: 'ɲo', ん: 'ɴ' },
  });
});
