import { quantile } from './numbers';

/** Whether a word was begun before the microphone opened. */

/** Such a take opens this loud, with speech this soon. */
const OPENING_DB = -20;
const OPENING_FRAMES = 5;
/** The model may take what is left of a word for noise, but it stands this far above the background. */
const ABOVE_BACKGROUND_DB = 15;

/** Each frame's level under the loudest. */
export function levelsOf(power: readonly number[]): number[] {
  const peak = Math.max(...power);
  return power.map((value) => 10 * Math.log10(value / peak + 1e-9));
}

/** `firstSpoken` is the frame where the model first heard speech, if it heard any. */
export function isUnderWay(levelDb: readonly number[], firstSpoken?: number): boolean {
  if (Math.max(levelDb[0], levelDb[1]) <= OPENING_DB) return false;
  if (firstSpoken !== undefined && firstSpoken < OPENING_FRAMES) return true;
  const background = quantile(levelDb, 0.1);
  return levelDb
    .slice(1, firstSpoken ?? OPENING_FRAMES)
    .every((level) => level > background + ABOVE_BACKGROUND_DB);
}
