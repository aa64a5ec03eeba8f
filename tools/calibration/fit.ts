import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import { type Features, weigh, type Weights } from '@/scoring/model/calibration';
import { logSumExp } from '@/scoring/numbers';

/** How strongly a named weight is drawn towards zero. */
export type Penalty = (name: string) => number;

/** Sums a quadratic's gradient and curvature over sparse features, and solves for its minimum. */
class NormalEquations {
  private readonly columns: Map<string, number>;
  private readonly gradient: number[];
  private readonly curvature: number[][];

  constructor(private readonly names: string[]) {
    this.columns = new Map(names.map((name, column) => [name, column]));
    this.gradient = names.map(() => 0);
    this.curvature = names.map(() => names.map(() => 0));
  }

  add(features: Features, slope: number, bend: number): void {
    const entries = Object.entries(features).map(([name, value]) => [this.columns.get(name) ?? 0, value]);
    for (const [row, a] of entries) {
      this.gradient[row] += slope * a;
      for (const [column, b] of entries) this.curvature[row][column] += bend * (a * b);
    }
  }

  /** One step of Newton's method. */
  step(weights: Weights, penalty: Penalty, share = 1): Weights {
    this.names.forEach((name) =>
      this.add({ [name]: 1 }, penalty(name) * (weights[name] ?? 0), penalty(name)),
    );
    const step = new CholeskyDecomposition(this.curvature).solve(Matrix.columnVector(this.gradient));
    return Object.fromEntries(
      this.names.map((name, row) => [name, (weights[name] ?? 0) - share * step.get(row, 0)]),
    );
  }
}

const namesIn = (features: Features[]): string[] => [...new Set(features.flatMap(Object.keys))];

/** Ridge regression. */
export function fitValues(examples: { features: Features; value: number }[], penalty: Penalty): Weights {
  const equations = new NormalEquations(namesIn(examples.map(({ features }) => features)));
  for (const { features, value } of examples) equations.add(features, -value, 1);
  return equations.step({}, penalty);
}

export interface Choice {
  options: Features[];
  /** The options that count as right. */
  right: boolean[];
  weight?: number;
}

const NEWTON_STEPS = 14;
/** Some labels are wrong, so no one example may count for more than this chance against it. */
const MISLABELLED = 0.002;

/** Conditional logistic regression: weights under which the right option scores highest. */
export function fitChoices(choices: Choice[], penalty: Penalty): Weights {
  const names = namesIn(choices.flatMap(({ options }) => options));
  let weights: Weights = {};
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const equations = new NormalEquations(names);
    for (const { options, right, weight = 1 } of choices) {
      const scores = options.map((features) => weigh(weights, features));
      const [all, wanted] = [logSumExp(scores), logSumExp(scores.filter((_, option) => right[option]))];
      const trust = weight / (1 + MISLABELLED * Math.exp(all - wanted));
      const expected: Features = {};
      options.forEach((features, option) => {
        const chance = Math.exp(scores[option] - all);
        const target = right[option] ? Math.exp(scores[option] - wanted) : 0;
        if (chance < 1e-5 && !target) return;
        equations.add(features, trust * (chance - target), trust * chance);
        for (const name in features) expected[name] = (expected[name] ?? 0) + chance * features[name];
      });
      equations.add(expected, 0, -trust);
    }
    weights = equations.step(weights, penalty, 0.7);
  }
  return weights;
}
