export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** 0 for no values. */
export const mean = (values: readonly number[]): number => sum(values) / Math.max(1, values.length);

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

export function quantile(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.round(share * (values.length - 1))];
}

/** -Infinity for no values. */
export function logSumExp(values: readonly number[]): number {
  const largest = Math.max(...values);
  return largest === -Infinity
    ? largest
    : largest + Math.log(sum(values.map((value) => Math.exp(value - largest))));
}

export const indexOfLargest = (values: readonly number[]): number => values.indexOf(Math.max(...values));

export const range = (start: number, end: number): number[] =>
  Array.from({ length: Math.max(0, end - start) }, (_, i) => start + i);
