import { isLong, isVowel, type Phone } from '@/scoring';

/** Each point of a curve stands in the middle of its share of the word. */
export const alongWord = (point: number, points: number): number => (point + 0.5) / points;

/**
 * Where a point along the word lies on an axis whose cells are equally wide, both from 0 to 1. A short phone
 * then still has room for its label. `ends` holds where each cell ends along the word.
 */
export function evenlySpaced(along: number, ends: readonly number[]): number {
  const cell = ends.findIndex((end) => along <= end);
  if (cell < 0) return 1;
  const start = ends[cell - 1] ?? 0;
  return (cell + (ends[cell] > start ? (along - start) / (ends[cell] - start) : 0)) / ends.length;
}

/** Where each mora ends. A long vowel holds two morae, and っ is the first half of a long consonant. */
export function moraEnds(
  morae: readonly { phoneIndex: number }[],
  phones: readonly Phone[],
  phoneEnds: readonly number[],
): number[] {
  return morae.map(({ phoneIndex }, index) => {
    const firstHalf = isLong(phones[phoneIndex].ipa) && morae[index - 1]?.phoneIndex !== phoneIndex;
    return firstHalf ? ((phoneEnds[phoneIndex - 1] ?? 0) + phoneEnds[phoneIndex]) / 2 : phoneEnds[phoneIndex];
  });
}

const SYLLABIC_MARK = '\u0329';
const isNucleus = ({ ipa }: Phone): boolean => isVowel(ipa) || ipa.includes(SYLLABIC_MARK);

/** The phones of the syllable with the main stress, `last` included; null where the word marks none. */
export function stressedSyllable(phones: readonly Phone[]): { first: number; last: number } | null {
  const vowel = phones.findIndex(({ stress }) => stress === 'primary');
  if (vowel < 0) return null;
  const first = phones.findIndex(({ lead }) => lead.includes('ˈ'));
  const next = phones.findIndex((phone, index) => index > vowel && (phone.lead !== '' || isNucleus(phone)));
  if (next < 0) return { first, last: phones.length - 1 };
  // Where no mark says where the next syllable starts, it takes one consonant.
  return { first, last: Math.max(vowel, phones[next].lead === '' ? next - 2 : next - 1) };
}

/** The curve with gaps at voiceless phones, where there is no pitch to copy. */
export function whereVoiced(
  curve: readonly number[],
  phoneEnds: readonly number[],
  voiced: readonly boolean[],
): (number | null)[] {
  return curve.map((pitch, point) =>
    voiced[phoneEnds.findIndex((end) => alongWord(point, curve.length) <= end)] ? pitch : null,
  );
}

/** A curve in words: "falls", "rises then falls". */
export function describeCurve(curve: readonly (number | null)[]): string {
  const NOTICEABLE = 0.3;
  const voiced = curve.filter((point) => point !== null);
  if (voiced.length === 0) return 'has no voice';
  const peak = Math.max(...voiced);
  const moves = [
    peak - voiced[0] > NOTICEABLE && 'rises',
    peak - voiced[voiced.length - 1] > NOTICEABLE && 'falls',
  ];
  return moves.filter(Boolean).join(' then ') || 'stays level';
}
