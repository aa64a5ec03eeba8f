import type { Result } from 'neverthrow';

import { type Contrast, promptFor } from '@/catalogue';
import { chooseSpoken, type ReferenceBank, type Refusal, type Take } from '@/scoring';

import { focusIn, type Pair, type Side, SIDES } from './difference';

/** Which word of a pair a take holds: null for neither, or when the scorer is unsure. */
export function sideSpoken(
  take: Take,
  pair: Pair,
  kind: Contrast['kind'],
  bank: ReferenceBank,
): Result<Side | null, Refusal> {
  const prompts = SIDES.map((side) => ({
    ...promptFor(pair[side], bank.referencesFor(pair[side])),
    focus: focusIn(pair, side, kind),
  }));
  return chooseSpoken(take, prompts).map((index) => (index === null ? null : SIDES[index]));
}
