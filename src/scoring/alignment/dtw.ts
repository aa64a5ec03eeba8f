import { EMBEDDING_SIZE } from '../model/phone-model';

/** The path keeps this near the diagonal, as a share of the longer side and at least in frames. */
const BAND_SHARE = 0.2;
const MIN_BAND_FRAMES = 10;

/** One minus the cosine between two unit vectors, the second scaled to ±127. */
function frameDistance(take: Float32Array, i: number, reference: Int8Array, j: number): number {
  let dot = 0;
  for (const end = i + EMBEDDING_SIZE; i < end; i += 4, j += 4) {
    dot +=
      take[i] * reference[j] +
      take[i + 1] * reference[j + 1] +
      take[i + 2] * reference[j + 2] +
      take[i + 3] * reference[j + 3];
  }
  return 1 - dot / 127;
}

/** The mean distance between frames along the best warping path (symmetric steps, Sakoe and Chiba 1978). */
export function warpedDistance(take: Float32Array, reference: Int8Array): number {
  const rows = take.length / EMBEDDING_SIZE;
  const columns = reference.length / EMBEDDING_SIZE;
  if (rows === 0 || columns === 0) return 1;
  const band = Math.max(MIN_BAND_FRAMES, BAND_SHARE * columns, columns / rows + 1);
  let previous = new Float64Array(columns + 1).fill(Infinity);
  let current = new Float64Array(columns + 1);
  previous[0] = 0;
  for (let row = 0; row < rows; row++) {
    const diagonal = ((row + 0.5) * columns) / rows;
    const last = Math.min(columns, Math.ceil(diagonal + band));
    current.fill(Infinity);
    for (let column = Math.max(0, Math.floor(diagonal - band)); column < last; column++) {
      const distance = frameDistance(take, row * EMBEDDING_SIZE, reference, column * EMBEDDING_SIZE);
      const sideways = current[column] < previous[column + 1] ? current[column] : previous[column + 1];
      const straight = previous[column] + distance;
      current[column + 1] = (straight < sideways ? straight : sideways) + distance;
    }
    [previous, current] = [current, previous];
  }
  return previous[columns] / (rows + columns);
}
