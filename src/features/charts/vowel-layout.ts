import type { PhoneticSymbol, VowelFeatures, VowelShape } from '@/catalogue';
import type { Point } from '@/features/mouth/model/geometry';
import { BACKNESS, OPENNESS } from '@/features/mouth/model/tongue';
import { clamp } from '@/scoring/numbers';

export type Vowel = PhoneticSymbol & { features: VowelFeatures };

export interface ChartSize {
  width: number;
  cell: { width: number; height: number };
}

const ROWS = 7;
/** As on the IPA's chart, the bottom edge is about half as long as the top. */
const SLANT = 0.42;

export const chartHeight = ({ cell }: ChartSize): number => ROWS * cell.height;

/** A point of the quadrilateral. Its corners leave room for a pair of cells to sit astride them. */
export function chartPoint(openness: number, backness: number, { width, cell }: ChartSize): Point {
  const span = width - 1.5 * cell.width;
  const front = cell.width + SLANT * span * openness;
  const back = cell.width + span;
  return [front + (back - front) * backness, cell.height * (0.5 + (ROWS - 1) * openness)];
}

export function shapePoint({ height, backness }: VowelShape, size: ChartSize): Point {
  const row = Math.round(OPENNESS[height] * (ROWS - 1));
  return chartPoint(row / (ROWS - 1), BACKNESS[backness], size);
}

/** The centres nearest to `wanted` (ascending) that are `gap` apart and inside `width`. */
function spreadOut(wanted: number[], gap: number, width: number): number[] {
  const runs: { start: number; count: number }[] = [];
  for (const centre of wanted) {
    let run = { start: centre, count: 1 };
    for (;;) {
      run.start = clamp(run.start, gap / 2, width - gap * (run.count - 0.5));
      const last = runs[runs.length - 1];
      if (!last || last.start + last.count * gap <= run.start) break;
      runs.pop();
      const count = last.count + run.count;
      run = { start: (last.start * last.count + (run.start - last.count * gap) * run.count) / count, count };
    }
    runs.push(run);
  }
  return runs.flatMap(({ start, count }) => Array.from({ length: count }, (_, index) => start + index * gap));
}

/** Each vowel's centre. Of two at one point, the rounded one is on the right, as the IPA has it. */
export function placeVowels(vowels: Vowel[], size: ChartSize): { vowel: Vowel; at: Point }[] {
  const order = ({ features: { backness, lips, glide } }: Vowel): number =>
    100 * BACKNESS[backness] + 2 * Number(lips === 'rounded') + (glide ? BACKNESS[glide.backness] : 0);
  return Object.keys(OPENNESS).flatMap((height) => {
    const row = vowels.filter(({ features }) => features.height === height);
    row.sort((a, b) => order(a) - order(b) || a.order - b.order);
    const wanted = row.map(({ features }) => shapePoint(features, size));
    const xs = spreadOut(
      wanted.map(([x]) => x),
      size.cell.width,
      size.width,
    );
    return row.map((vowel, index) => ({ vowel, at: [xs[index], wanted[index][1]] }));
  });
}

export interface VowelFamily {
  name: 'steady' | 'nasal' | 'gliding' | 'r-coloured';
  vowels: Vowel[];
}

function familyOf({ nasal, glide }: VowelFeatures): VowelFamily['name'] {
  if (glide?.rhotic) return 'r-coloured';
  if (glide) return 'gliding';
  return nasal ? 'nasal' : 'steady';
}

/** One chart would crowd them, so each family has its own, as in textbooks. */
export function vowelFamilies(symbols: PhoneticSymbol[]): VowelFamily[] {
  const vowels = symbols.filter(
    (symbol): symbol is Vowel => symbol.group === 'vowel' && symbol.features.kind === 'vowel',
  );
  return (['steady', 'nasal', 'gliding', 'r-coloured'] as const)
    .map((name) => ({ name, vowels: vowels.filter(({ features }) => familyOf(features) === name) }))
    .filter((family) => family.vowels.length > 0);
}
