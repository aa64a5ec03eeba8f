import type { LanguageCode } from '@/scoring';

import { nearestSymbolForPhone } from './queries';
import type { Word } from './types';

// Screen readers cannot read IPA, so each symbol is given by its name.

export const nameOfPhone = (ipa: string, language: LanguageCode): string =>
  nearestSymbolForPhone(ipa, language)?.name ?? ipa;

/** Its meaning tells Japanese homophones apart. */
export const spokenWord = ({ text, meaning }: Word): string => (meaning ? `${text}, ${meaning}` : text);

export function spokenTranscription({ phones, languageCode }: Word): string {
  return phones
    .flatMap(({ ipa, lead, accent }) => [
      lead.includes('ˈ') && 'stress mark',
      nameOfPhone(ipa, languageCode),
      accent && 'pitch falls',
    ])
    .filter(Boolean)
    .join('; ');
}

/** Tips write their phones between slashes. */
export function spokenTip(text: string, language: LanguageCode): string {
  return text.replace(
    /\/([^/\s]+)\//g,
    (written, ipa: string) => nearestSymbolForPhone(ipa, language)?.name ?? written,
  );
}
