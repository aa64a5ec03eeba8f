import { type Contrast, symbolById, tipFor } from '@/catalogue';
import type { ScoreComponent } from '@/scoring';

import { focusIn, otherSide } from './difference';
import type { Trial } from './trials';

const COMPONENTS: Record<Contrast['kind'], ScoreComponent> = {
  sound: 'sound',
  length: 'length',
  stress: 'pitch',
  accent: 'pitch',
};

/** Stress and accent contrasts are titled in words, and the others in symbols. */
export const isProsodic = ({ kind }: Contrast): boolean => kind === 'stress' || kind === 'accent';

export function spokenTitle(contrast: Contrast): string {
  if (isProsodic(contrast)) return contrast.title.replace(' / ', ' or ');
  return contrast.symbolIds.map((id) => symbolById(id)?.name).join(', or ');
}

/** The one sound that was asked for and the one said in its place, where the words differ in just that. */
export function substitutionIn(
  { pair, side }: Trial,
  kind: Contrast['kind'],
): { asked: string; heard: string } | undefined {
  const [asked, heard] = [side, otherSide(side)].map((each) => {
    const { feature, index, count } = focusIn(pair, each, kind);
    return feature === 'sound' && count === 1 ? pair[each].phones[index].ipa : undefined;
  });
  return asked && heard ? { asked, heard } : undefined;
}

/** What to change after saying the other word. */
export const adviceFor = ({ symbolIds, kind, hint }: Contrast, trial: Trial): string =>
  tipFor(symbolIds[trial.side], COMPONENTS[kind], substitutionIn(trial, kind)) ?? hint;
