import { mean } from '@/scoring/numbers';

import { percent, printTable } from './report';
import { scoreLines, type Trial } from './trial';

const RATED_GOOD = 1.8;
const ACCUSED = 50;

function pearson(pairs: number[][]): string {
  const [xs, ys] = [0, 1].map((side) => {
    const values = pairs.map((pair) => pair[side]);
    const centre = mean(values);
    return values.map((value) => value - centre);
  });
  const product = (a: number[], b: number[]): number => mean(a.map((value, i) => value * b[i]));
  return (product(xs, ys) / Math.sqrt(product(xs, xs) * product(ys, ys))).toFixed(3);
}

export async function measureLearners(trial: Trial): Promise<void> {
  const results = await scoreLines('Learners', trial, trial.learners);
  const takes = results.map(({ line, assessment }) => [assessment?.sound ?? 0, line.accuracy]);
  const phones = results.flatMap(({ line, assessment }) =>
    line.phoneAccuracy.map((rating, index) => [assessment?.phones[index].score ?? 0, rating]),
  );
  const good = phones.filter(([, rating]) => rating >= RATED_GOOD);
  const meanSound = (least: number, most: number): string =>
    mean(takes.filter(([, rating]) => rating >= least && rating < most).map(([sound]) => sound)).toFixed(0);
  printTable(
    `Learners of English against experts' ratings (${takes.length} takes, ${phones.length} phones)`,
    ['measure', 'result'],
    [
      ['r of sound with accuracy', pearson(takes)],
      ['r of phone scores with theirs', pearson(phones)],
      [
        `phones rated ${RATED_GOOD} or more that score under ${ACCUSED}`,
        percent(good, ([score]) => score < ACCUSED),
      ],
      [
        'mean sound of takes rated 9–10, 7–9, 5–7, under 5',
        [meanSound(9, 11), meanSound(7, 9), meanSound(5, 7), meanSound(0, 5)].join(', '),
      ],
    ],
  );
}
