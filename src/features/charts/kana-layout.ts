import { catalogueOf, type PhoneticSymbol } from '@/catalogue';

interface KanaCell {
  text: string;
  ipa: string;
  /** The kana's consonant, or its vowel where it has none. */
  symbol: PhoneticSymbol;
}

export interface KanaBlock {
  title: string;
  /** Null where the table has a gap. */
  rows: (KanaCell | null)[][];
}

const GAP = '・';
const FIVE_VOWELS = ['a', 'i', 'ɯ', 'e', 'o'];
const JOINED_ROWS = [...'きしちにひみりぎじびぴ'].map((kana) => [...'ゃゅょ'].map((small) => kana + small));

const rowsOf = (rows: string): string[][] => rows.split(' ').map((row) => [...row]);

const BLOCKS = [
  {
    title: 'Plain',
    vowels: FIVE_VOWELS,
    rows: rowsOf(
      'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも や・ゆ・よ らりるれろ わ・・・を',
    ),
  },
  {
    title: 'With a voicing mark',
    vowels: FIVE_VOWELS,
    rows: rowsOf('がぎぐげご ざじずぜぞ だぢづでど ばびぶべぼ ぱぴぷぺぽ'),
  },
  { title: 'With a y glide', vowels: ['a', 'ɯ', 'o'], rows: JOINED_ROWS },
  { title: 'A beat of their own', vowels: ['', '', ''], rows: rowsOf('んっー') },
];

/** The hiragana in their usual order, each linked to the first symbol that lists it. */
export function kanaBlocks(): KanaBlock[] {
  const { symbols } = catalogueOf('ja');
  const cellOf = (text: string, vowel: string): KanaCell | null => {
    const symbol = text === GAP ? undefined : symbols.find(({ kana }) => kana?.includes(text));
    if (!symbol) return null;
    // っ is its own glyph; it lengthens the consonant after it.
    const sound = symbol.glyph === text ? 'ː' : symbol.glyph;
    return { text, symbol, ipa: symbol.group === 'consonant' ? sound + vowel : sound };
  };
  return BLOCKS.map(({ title, vowels, rows }) => ({
    title,
    rows: rows.map((row) => row.map((text, column) => cellOf(text, vowels[column]))),
  }));
}
