import type { ReactElement, ReactNode } from 'react';

import { Screen, StepMarks } from '@/ui';

import type { Answer, Round } from './round';

interface RoundScreenProps {
  head: string;
  round: Round<unknown, Answer>;
  footer: ReactNode;
  children: ReactNode;
}

/** A question's page: how far the round has come, then the question. */
export function RoundScreen({ head, round, footer, children }: RoundScreenProps): ReactElement {
  const { index, questions } = round;
  const place = `${index + 1} of ${questions.length}`;
  return (
    <Screen back head={`${head} · ${place}`} pageTitle={head} pageKey={String(index)} footer={footer}>
      <StepMarks label={`Question ${place}`} count={questions.length} done={index} />
      {children}
    </Screen>
  );
}
