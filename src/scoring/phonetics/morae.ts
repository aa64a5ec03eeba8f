import { isLong, isVowel } from './inventory';
import type { Phone } from './transcription';

export interface Mora {
  /** Its vowel, its ん, or the long consonant that makes its っ. */
  phoneIndex: number;
  high: boolean;
  /** The pitch falls after it. */
  accented: boolean;
}

/** The Tokyo pattern: low on the first mora unless it is accented, high up to the accent, low after it. */
export const isHigh = (mora: number, accent: number | null): boolean =>
  mora === 0 ? accent === 0 : accent === null || mora <= accent;

/** A Japanese word's beats, with their pitch. */
export function moraeOf(phones: readonly Phone[]): Mora[] {
  const beats = phones.flatMap(({ ipa }, index) => {
    const count = Number(isVowel(ipa) || ipa === 'ɴ') + Number(isLong(ipa));
    return new Array<number>(count).fill(index);
  });
  const found = beats.findIndex((index) => phones[index].accent);
  const accent = found < 0 ? null : found;
  return beats.map((phoneIndex, mora) => ({
    phoneIndex,
    high: isHigh(mora, accent),
    accented: mora === accent,
  }));
}
