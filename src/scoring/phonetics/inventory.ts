export const LANGUAGE_CODES = ['en', 'fr', 'ja', 'de'] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  fr: 'French',
  ja: 'Japanese',
  de: 'German',
};

const list = (phones: string): readonly string[] => phones.split(' ');

/** Every phone that a transcription may hold. */
export const INVENTORY: Record<LanguageCode, { vowels: readonly string[]; consonants: readonly string[] }> = {
  en: {
    vowels: list('i ɪ eɪ ɛ æ ɑ ɔ oʊ ʊ u ʌ ə ɝ ɚ aɪ aʊ ɔɪ'),
    consonants: list('p b t d k ɡ tʃ dʒ f v θ ð s z ʃ ʒ h m n ŋ l ɹ j w ɾ ʔ ɫ n̩ l̩ pʰ tʰ kʰ'),
  },
  fr: {
    vowels: list('i e ɛ a ɑ ɔ o u y ø œ ə ɑ̃ ɛ̃ ɔ̃ œ̃'),
    consonants: list('p b t d k ɡ f v s z ʃ ʒ m n ɲ ŋ l ʁ j w ɥ'),
  },
  ja: {
    vowels: list('a i ɯ e o aː iː ɯː eː oː i̥ ɯ̥'),
    consonants: list(
      'p b t d k ɡ ts tɕ dʑ ɸ s z ɕ ç h m n ɲ ɾ j w pʲ bʲ kʲ ɡʲ mʲ ɾʲ ɴ tː kː pː sː ɕː tsː tɕː kʲː pʲː dː ɡː',
    ),
  },
  de: {
    vowels: list('a aː ɛ ɛː eː ɪ iː ɔ oː œ øː ʊ uː ʏ yː ə ɐ aɪ aʊ ɔʏ i e o u y ø'),
    consonants: list('p b t d k ɡ pf ts tʃ dʒ f v s z ʃ ʒ ç x h m n ŋ l ʁ j ʔ n̩ l̩ m̩ ŋ̩ ɐ̯'),
  },
};

const VOWELS = new Set(LANGUAGE_CODES.flatMap((language) => INVENTORY[language].vowels));

export const isVowel = (phone: string): boolean => VOWELS.has(phone);
export const isLong = (phone: string): boolean => phone.endsWith('ː');
export const withoutLength = (phone: string): string => phone.replace('ː', '');

export function phonesOf(language: LanguageCode): string[] {
  return [...INVENTORY[language].vowels, ...INVENTORY[language].consonants];
}
