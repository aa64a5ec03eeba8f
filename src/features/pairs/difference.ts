import type { Contrast, Word } from '@/catalogue';
import type { Focus, Phone } from '@/scoring';

export type Pair = readonly [Word, Word];
/** Which word of a pair. */
export type Side = 0 | 1;

export const SIDES = [0, 1] as const;
export const otherSide = (side: Side): Side => (side === 0 ? 1 : 0);

function sharedStart(a: readonly Phone[], b: readonly Phone[]): number {
  const at = a.findIndex(({ ipa }, index) => ipa !== b[index]?.ipa);
  return at < 0 ? a.length : at;
}

/** The place in one word of a pair that tells it from the other. */
export function focusIn(pair: Pair, side: Side, kind: Contrast['kind']): Focus {
  const { phones } = pair[side];
  const other = pair[otherSide(side)].phones;
  if (kind === 'stress') {
    return { feature: kind, index: phones.findIndex(({ stress }) => stress === 'primary'), count: 1 };
  }
  if (kind === 'accent') {
    // A flat word is told by not falling where the other one does.
    const falling = phones.some(({ accent }) => accent) ? phones : other;
    return { feature: kind, index: falling.findIndex(({ accent }) => accent), count: 1 };
  }
  const start = sharedStart(phones, other);
  const end = sharedStart(phones.slice(start).reverse(), other.slice(start).reverse());
  const count = phones.length - start - end;
  return { feature: 'sound', index: start, count, absent: count === 0 ? other[start].ipa : undefined };
}
