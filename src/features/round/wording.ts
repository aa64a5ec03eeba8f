import type { Word } from '@/catalogue';

/** A word within a sentence. */
export const quoted = ({ text, languageCode }: Word): string => (languageCode === 'ja' ? text : `“${text}”`);
