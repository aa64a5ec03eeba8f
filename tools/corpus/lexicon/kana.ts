import { toHiragana } from 'wanakana';

const VOWELS = ['a', 'i', 'ɯ', 'e', 'o'];

/** Each row's kana in the order of VOWELS, and their consonant. */
const ROWS: [kana: string, consonant: string][] = [
  ['あいうえお', ''],
  ['かきくけこ', 'k'],
  ['がぎぐげご', 'ɡ'],
  ['さしすせそ', 's'],
  ['ざじずぜぞ', 'z'],
  ['たちつてと', 't'],
  ['だぢづでど', 'd'],
  ['なにぬねの', 'n'],
  ['はひふへほ', 'h'],
  ['ばびぶべぼ', 'b'],
  ['ぱぴぷぺぽ', 'p'],
  ['まみむめも', 'm'],
  ['や・ゆ・よ', 'j'],
  ['らりるれろ', 'ɾ'],
  ['わ・・・を', 'w'],
  ['・・ゔ・・', 'b'],
];
const IRREGULAR: Record<string, string> = {
  し: 'ɕ',
  じ: 'dʑ',
  ち: 'tɕ',
  つ: 'ts',
  ぢ: 'dʑ',
  づ: 'z',
  ひ: 'ç',
  ふ: 'ɸ',
  を: '',
};
const SMALL_VOWELS = 'ぁぃぅぇぉ';
const SMALL_GLIDES = 'ゃ・ゅ・ょ';

function palatalised(consonant: string): string {
  if (consonant === 'n') return 'ɲ';
  return /^[kɡbpmɾ]$/.test(consonant) ? `${consonant}ʲ` : consonant;
}

function syllable(mora: string): [consonant: string, vowel: string] | undefined {
  const [kana, small] = mora;
  const row = ROWS.find(([members]) => members.includes(kana));
  if (!row) return undefined;
  const consonant = IRREGULAR[kana] ?? row[1];
  if (!small) return [consonant, VOWELS[row[0].indexOf(kana)]];
  if (SMALL_GLIDES.includes(small)) return [palatalised(consonant), VOWELS[SMALL_GLIDES.indexOf(small)]];
  return [kana === 'う' ? 'w' : consonant, VOWELS[SMALL_VOWELS.indexOf(small)]];
}

const lengthens = (previous: string, vowel: string): boolean =>
  previous === vowel || (previous === 'o' && vowel === 'ɯ') || (previous === 'e' && vowel === 'i');

/**
 * The phones of a reading, with ꜜ after mora `accent` (counted from 1), or undefined if it is not all kana.
 * `endsInVerbU` keeps the う of 思う from being read as a long o.
 */
export function kanaToPhones(reading: string, accent = 0, endsInVerbU = false): string[] | undefined {
  const morae = toHiragana(reading, { convertLongVowelMark: false }).match(/.[ぁぃぅぇぉゃゅょ]?/gu) ?? [];
  const phones: string[] = [];
  let accented = -1;
  for (const [index, mora] of morae.entries()) {
    const last = phones.length - 1;
    const parts = syllable(mora);
    if (mora === 'ん') phones.push('ɴ');
    else if (mora === 'ー') phones[last] = phones[last]?.replace(/ː?$/, 'ː');
    else if (parts) {
      const [consonant, vowel] = parts;
      const separate = mora === 'を' || (endsInVerbU && index === morae.length - 1);
      if (consonant) phones.push(morae[index - 1] === 'っ' ? `${consonant}ː` : consonant, vowel);
      else if (!separate && lengthens(phones[last], vowel)) phones[last] += 'ː';
      else phones.push(vowel);
    } else if (mora !== 'っ') return undefined;
    if (index + 1 === accent) accented = phones.length - 1;
  }
  return phones.map((phone, index) => (index === accented ? `${phone}ꜜ` : phone));
}
