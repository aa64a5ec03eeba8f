import type { Word } from '@/catalogue';
import { moraeOf } from '@/scoring';

export interface Mora {
  kana: string;
  phoneIndex: number;
  high: boolean;
  /** The pitch falls after it. */
  accented: boolean;
}

/** A kana and the small ゃ, ぁ and the like that join it. っ, ん and ー are morae of their own. */
const KANA_MORA = /[ぁ-ゖァ-ヺー][ぁぃぅぇぉゃゅょァィゥェォャュョ]?/g;

export function accentPatternOf({ text, reading, phones }: Word): Mora[] {
  const kana = (reading ?? text).match(KANA_MORA) ?? [];
  return moraeOf(phones).map((mora, index) => ({ ...mora, kana: kana[index] }));
}

/** "か high, then a fall, さ low". */
export function describeAccent(morae: readonly Mora[]): string {
  return morae
    .map(({ kana, high, accented }) => `${kana} ${high ? 'high' : 'low'}${accented ? ', then a fall' : ''}`)
    .join(', ');
}
