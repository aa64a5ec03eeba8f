import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from '@/scoring';

import type { Language, SymbolGroup } from './types';

const DETAILS: Record<LanguageCode, Omit<Language, 'code' | 'name'>> = {
  en: { nativeName: 'English', variety: 'General American', ttsLocale: 'en-US' },
  fr: { nativeName: 'Français', variety: 'Standard French', ttsLocale: 'fr-FR' },
  ja: { nativeName: '日本語', variety: 'Tokyo Japanese', ttsLocale: 'ja-JP' },
  de: { nativeName: 'Deutsch', variety: 'Standard German', ttsLocale: 'de-DE' },
};

export const LANGUAGES: readonly Language[] = LANGUAGE_CODES.map((code) => ({
  code,
  name: LANGUAGE_NAMES[code],
  ...DETAILS[code],
}));

export const SYMBOL_GROUPS = ['vowel', 'consonant', 'special'] as const satisfies readonly SymbolGroup[];

export function languageOf(code: LanguageCode): Language {
  return LANGUAGES[LANGUAGE_CODES.indexOf(code)];
}

export function isLanguageCode(value: unknown): value is LanguageCode {
  return LANGUAGE_CODES.some((code) => code === value);
}

/** Every catalogue id starts with its language: "en.ih.ship". */
export function languageOfId(id: string): LanguageCode | undefined {
  const [prefix] = id.split('.');
  return isLanguageCode(prefix) ? prefix : undefined;
}
