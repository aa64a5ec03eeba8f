import type { Word } from '@/catalogue';
import { type Mora, moraeOf } from '@/scoring';

export interface KanaMora extends Mora {
  kana: string;
}

/** A kana and the small ゃ, ぁ and the like that join it. っ, ん and ー are morae of their own. */
const KANA_MORA = /[ぁ-ゖァ-ヺー][ぁぃぅぇぉゃゅょァィゥェォャュョ]?/g;

export function accentPatternOf({ text, reading, phones }: Word): KanaMora[] {
  const kana = (reading ?? text).match(KANA_MORA) ?? [];
  return moraeOf(phones).map((mora, index) => ({ ...mora, kana: kana[index] }));
}

/** "か high, then a fall, さ low". */
export function describeAccent(morae: readonly KanaMora[]): string {
  return morae
    .map(({ kana, high, accented }) => `${kana} ${high ? 'high' : 'low'}${accented ? ', then a fall' : ''}`)
    .join(', ');
}
