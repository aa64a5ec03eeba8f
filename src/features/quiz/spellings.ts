import type { Word } from '@/catalogue';
import { acceptedVariants, isLong, isVowel, type LanguageCode, soundOf, withoutLength } from '@/scoring';

/** Not other pronunciations, but how other dictionaries write the same one. */
const OTHER_NOTATIONS: Partial<Record<LanguageCode, Record<string, string>>> = {
  en: { ɚ: 'əɹ', ɝ: 'əɹ' },
  de: { ɔʏ: 'ɔɪ', ɐ̯: 'ɐ' },
};

/** A kana of the e row before い. */
const SPELT_EI = /[えけげせぜてでねへべぺめれ]い/;

function notationsOf(ipa: string, { languageCode, reading = '' }: Word): (string | undefined | false)[] {
  if (languageCode !== 'ja') return [OTHER_NOTATIONS[languageCode]?.[ipa]];
  const short = withoutLength(ipa);
  const doubled = isVowel(ipa) ? short + short : short[0] + short;
  return [isLong(ipa) && doubled, ipa === 'eː' && SPELT_EI.test(reading) && 'ei'];
}

/** For each phone of a word, every way in which it may be written: the dictionary's first, '' for leaving it out. */
export function spellingsOf(word: Word): string[][] {
  const variants = acceptedVariants(word.phones, word.languageCode);
  return word.phones.map(({ ipa }, index) => [
    ipa,
    soundOf(word.languageCode, ipa),
    ...variants.filter((variant) => variant.index === index).flatMap(({ sounds }) => sounds),
    ...notationsOf(ipa, word).filter((notation) => typeof notation === 'string'),
  ]);
}
