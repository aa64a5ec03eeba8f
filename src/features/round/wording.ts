import { nearestSymbolForPhone, type Word } from '@/catalogue';

/** A word within a sentence. */
export const quoted = ({ text, languageCode }: Word): string => (languageCode === 'ja' ? text : `“${text}”`);

/** A word for a screen reader. Its meaning tells Japanese homophones apart. */
export const spokenWord = ({ text, meaning }: Word): string => (meaning ? `${text}, ${meaning}` : text);

/** A transcription for a screen reader, which cannot read IPA: each symbol by its name. */
export function spokenTranscription({ phones, languageCode }: Word): string {
  return phones
    .flatMap(({ ipa, lead, accent }) => [
      lead.includes('ˈ') && 'stress mark',
      nearestSymbolForPhone(ipa, languageCode)?.name ?? ipa,
      accent && 'pitch falls',
    ])
    .filter(Boolean)
    .join('; ');
}
