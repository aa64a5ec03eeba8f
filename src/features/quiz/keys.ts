import { catalogueOf, type PhoneticSymbol, type Word } from '@/catalogue';
import { isLong, type LanguageCode, phonesOf, withoutLength } from '@/scoring';

export const LENGTH_MARK = 'ː';
export const STRESS_MARK = 'ˈ';
export const ACCENT_MARK = 'ꜜ';
/** Well over the longest word asked for, and still two lines on a small phone. */
export const MOST_KEYS = 20;

/** The special symbols that a dictionary transcription needs. The others show finer detail than it does. */
const SPECIAL_KEYS: Record<LanguageCode, { consonants: string[]; marks: string[] }> = {
  en: { consonants: [], marks: [STRESS_MARK] },
  fr: { consonants: ['j', 'w', 'ɥ'], marks: [] },
  ja: { consonants: ['ɴ'], marks: [LENGTH_MARK, ACCENT_MARK] },
  de: { consonants: ['ɐ̯'], marks: [STRESS_MARK] },
};

export type Keypad = Record<'vowels' | 'consonants' | 'marks', PhoneticSymbol[]>;

/** A key for each of the language's symbols, less those that other keys make up (ɑɹ, Japanese aː). */
export function keypadOf(language: LanguageCode): Keypad {
  const { symbols } = catalogueOf(language);
  const { consonants, marks } = SPECIAL_KEYS[language];
  const special = (glyphs: string[]): PhoneticSymbol[] =>
    symbols.filter(({ glyph }) => glyphs.includes(glyph));
  const single = symbols.filter(
    ({ glyph }) => phonesOf(language).includes(glyph) && !(isLong(glyph) && marks.includes(LENGTH_MARK)),
  );
  return {
    vowels: single.filter(({ group }) => group === 'vowel'),
    consonants: [...single.filter(({ group }) => group === 'consonant'), ...special(consonants)],
    marks: special(marks),
  };
}

/** The keys that write a word's sounds, or undefined for a phrase or a narrow transcription. */
export function keysFor({ phones }: Word, { vowels, consonants, marks }: Keypad): string[] | undefined {
  if (phones.some(({ lead, trail }) => lead.includes(' ') || trail.includes('‿'))) return undefined;
  const hasLengthKey = marks.some(({ glyph }) => glyph === LENGTH_MARK);
  const keys = phones.map(({ ipa }) => {
    const short = hasLengthKey ? withoutLength(ipa) : ipa;
    const writesIt = (symbol: PhoneticSymbol): boolean => symbol.phones.includes(short);
    const key = vowels.find(writesIt) ?? consonants.find(writesIt);
    return key && key.glyph + (short === ipa ? '' : LENGTH_MARK);
  });
  return keys.every((key) => key !== undefined) ? keys : undefined;
}

export const isMark = (key: string): boolean => key === STRESS_MARK || key === ACCENT_MARK;

/** What has been written once `glyph` is pressed, or undefined where it has no place. ː joins the sound before it. */
export function press(
  written: readonly string[],
  glyph: string,
  language: LanguageCode,
): string[] | undefined {
  const last: string | undefined = written[written.length - 1];
  if (glyph === LENGTH_MARK) {
    return phonesOf(language).includes(last + glyph) ? [...written.slice(0, -1), last + glyph] : undefined;
  }
  const isMisplaced = (isMark(glyph) && written.includes(glyph)) || (glyph === ACCENT_MARK && !last);
  return isMisplaced || written.length >= MOST_KEYS ? undefined : [...written, glyph];
}
