import { produce } from 'immer';
import { describe, expect, it } from 'vitest';

import { compileLanguage } from './compile';
import { FILE_SCHEMAS } from './schema';
import { commonEntriesOf, indexWordList } from './word-list';

const EDICT = [
  '傘 [かさ] /(n) umbrella/(P)/',
  '橋 [はし] /(n) bridge/(P)/',
  '林檎 [りんご] /(n) (uk) apple/(P)/',
  'パン /(n) bread/(P)/',
  '暈 [かさ] /(n) halo/',
].join('\n');

const surroundings = {
  glyphs: { en: [], fr: [{ key: 'i', glyph: 'i' }], ja: [], de: [] },
  wordList: indexWordList(commonEntriesOf(EDICT)),
};

const symbol = (key, glyph, examples, more = {}) => ({
  ...{ key, glyph, examples, group: 'vowel', name: key, features: { kind: 'prosodic' } },
  ...{ description: 'How.', spellings: [], sample: key, tips: { sound: 'Move.' }, ...more },
});

const ENGLISH = {
  words: {
    ship: { text: 'ship', ipa: 'ʃ ɪ p' },
    sheep: { text: 'sheep', ipa: 'ʃ i p' },
    seat: { text: 'seat', ipa: 's i t' },
    visit: { text: 'visit', ipa: 'ˈv ɪ z ɪ t' },
    car: { text: 'car', ipa: 'k ɑ ɹ' },
  },
  symbols: [
    symbol('ih', 'ɪ', ['ship', { word: 'visit', at: 3 }], {
      mistakes: [{ heard: 'i', tip: 'Relax.' }],
      across: { fr: { glyph: 'i', same: false, note: 'Tenser.' } },
    }),
    symbol('ee', 'i', ['sheep']),
    symbol('ar', 'ɑɹ', ['car'], { phones: ['ɑ ɹ'] }),
    symbol('stress', 'ˈ', ['visit'], { feature: 'stress' }),
  ],
  contrasts: [
    { key: 'ih-ee', kind: 'sound', symbols: ['ih', 'ee'], hint: 'Listen.', pairs: [['ship', 'sheep']] },
  ],
  course: {
    order: ['ee', 'ih', 'ar', 'stress'],
    soundCheck: ['ship'],
    mistakes: [{ added: 'vowel', tip: 'Stop.' }],
  },
};

const JAPANESE = {
  words: { kasa: { text: '傘', reading: 'かさ', ipa: 'k aꜜ s a', meaning: 'umbrella' } },
  symbols: [symbol('a', 'a', ['kasa'])],
  contrasts: [],
  course: { order: ['a'], soundCheck: [] },
};

function compile(language, content, edit = () => {}) {
  const edited = produce(content, (draft) => void edit(draft));
  const source = Object.fromEntries(
    Object.entries(FILE_SCHEMAS).map(([file, schema]) => [file, schema.parse(edited[file])]),
  );
  return compileLanguage(language, source, surroundings);
}

describe('sound content', () => {
  const packed = compile('en', ENGLISH)._unsafeUnwrap();

  it('finds each symbol in its words', () => {
    expect(packed.symbols.flatMap(({ examples }) => examples)).toEqual([
      ['ship', 1, 1],
      ['visit', 3, 1],
      ['sheep', 1, 1],
      ['car', 1, 2],
      ['visit', 1, 1],
    ]);
  });

  it('resolves counterparts and the teaching order', () => {
    expect(packed.symbols[0]).toMatchObject({ teachingOrder: 1, counterparts: [{ symbolId: 'fr.i' }] });
  });

  it('keeps a tip’s id when it is reworded or another comes before it', () => {
    const reworded = compile('en', ENGLISH, ({ symbols }) => {
      symbols[0].mistakes = [
        { heard: 'ɛ', tip: 'Raise.' },
        { heard: 'i', tip: 'Loosen.' },
      ];
    })._unsafeUnwrap();
    const idOf = ({ tips }, text) => tips.find((tip) => tip.text === text).id;
    expect([idOf(packed, 'Relax.'), idOf(reworded, 'Loosen.')]).toEqual([
      'en.ih.u26a-as-i',
      'en.ih.u26a-as-i',
    ]);
    expect(idOf(packed, 'Stop.')).toBe('en.any-plus-vowel');
  });
});

it.each([
  [(c) => c.symbols[0].examples.push('seat'), 'symbols.yaml: ih.examples.seat: lacks its symbol ɪ'],
  [
    (c) => (c.symbols[0].examples[1].at = 2),
    'symbols.yaml: ih.examples.visit: lacks its symbol ɪ at phone 2',
  ],
  [
    (c) => (c.symbols[1].examples = [{ word: 'seat', absent: 'ə' }]),
    'symbols.yaml: ee.examples.seat: needs "at", from 0 to 2',
  ],
  [(c) => (c.words.car.ipa = 'k ɑ r'), 'words.yaml: car: "r" is not in the English inventory'],
  [
    (c) => (c.words.visit.ipa = 'v ɪ z ɪ t'),
    'words.yaml: visit: a word of two or more syllables needs a stress mark ˈ',
  ],
  [(c) => (c.words.car.ipa = 'ˈk ɑ ɹ'), 'words.yaml: car: a word of one syllable takes no stress mark'],
  [
    (c) => c.symbols[0].examples.push('constructor'),
    'symbols.yaml: ih.examples.constructor: no word has the key "constructor"',
  ],
  [(c) => c.symbols[0].examples.push('ship'), 'symbols.yaml: ih.examples: "ship" appears twice'],
  [(c) => c.course.soundCheck.push('shp'), 'course.yaml: soundCheck: no word has the key "shp"'],
  [(c) => c.course.order.pop(), 'course.yaml: order: the symbol "stress" is missing'],
  [(c) => (c.contrasts[0].symbols[1] = 'oo'), 'contrasts.yaml: ih-ee: no symbol has the key "oo"'],
  [
    (c) => (c.contrasts[0].pairs[0][1] = 'seat'),
    'contrasts.yaml: ih-ee: ship / seat: the words differ in more than one sound',
  ],
  [(c) => (c.symbols[0].across.fr.glyph = 'ɪ'), 'symbols.yaml: ih.across.fr: French has no symbol "ɪ"'],
  [
    (c) => (c.symbols[0].mistakes[0].heard = 'ɨ'),
    'symbols.yaml: ih.mistakes: "ɨ" is not one phone of any inventory',
  ],
])('names the bad entry: %$', (edit, problem) => {
  expect(compile('en', ENGLISH, edit)._unsafeUnwrapErr()).toEqual([`en/${problem}`]);
});

describe('the Japanese word list', () => {
  const problemsOf = (word) =>
    compile('ja', JAPANESE, ({ words }) => (words.other = { ipa: 'a', meaning: 'x', ...word })).match(
      () => [],
      (problems) => problems,
    );

  it('holds EDICT’s common entries as spellings with their readings', () => {
    const entries = commonEntriesOf(EDICT);
    expect(entries).toHaveLength(4);
    expect(entries[0]).toEqual({ japanese: [{ word: '傘', reading: 'かさ' }] });
  });

  it.each([
    { text: 'りんご', reading: 'りんご' },
    { text: 'パン', reading: 'ぱん' },
    { text: '橋が', reading: 'はしが', headword: '橋', headwordReading: 'はし' },
  ])('accepts $text', (word) => expect(problemsOf(word)).toEqual([]));

  it.each([
    { text: '暈', reading: 'かさ' },
    { text: '傘', reading: 'さん' },
  ])('refuses $text read as $reading', (word) => {
    expect(problemsOf(word)).toEqual([
      `ja/words.yaml: other: ${word.text} (${word.reading}) is not in the Japanese word list`,
    ]);
  });
});
