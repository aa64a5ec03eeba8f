import type { ReactElement } from 'react';

import type { Contrast } from '@/catalogue';
import { type Answer, missedIn, type Round, RoundSummary, type RoundSummaryProps } from '@/features/round';

import { PairList } from './pair-list';
import { pairsIn, type Trial } from './trials';

interface DrillSummaryProps extends Omit<RoundSummaryProps, 'missed'> {
  contrast: Contrast;
  round: Round<Trial, Answer>;
}

/** The end of either drill, with the missed pairs to play again. */
export function DrillSummary({ contrast, ...summary }: DrillSummaryProps): ReactElement {
  const missed = pairsIn(missedIn(summary.round));
  return (
    <RoundSummary
      {...summary}
      missed={missed.length > 0 && <PairList contrast={contrast} pairs={missed} />}
    />
  );
}
