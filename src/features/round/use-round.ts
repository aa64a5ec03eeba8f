import { useState } from 'react';

import { advance, type Answer, type Round, startRound, withAnswer } from './round';

export interface RoundControls<Question, Given extends Answer> {
  round: Round<Question, Given>;
  /** Undefined once the round is over. */
  question: Question | undefined;
  given: Given | undefined;
  answer: (given: Given) => void;
  next: () => void;
  restart: () => void;
}

export function useRound<Question, Given extends Answer>(
  draw: () => readonly Question[],
): RoundControls<Question, Given> {
  const [round, setRound] = useState(() => startRound<Question, Given>(draw()));
  return {
    round,
    question: round.questions[round.index],
    given: round.answers[round.index],
    answer: (given) => setRound((current) => withAnswer(current, given)),
    next: () => setRound(advance),
    restart: () => setRound(startRound(draw())),
  };
}
