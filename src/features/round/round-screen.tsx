import type { ReactElement, ReactNode } from 'react';

import { Screen, StepMarks } from '@/ui';

import type { Answer, Round } from './round';

interface RoundScreenProps {
  head: string;
  round: Round<unknown, Answer>;
  actions?: ReactNode;
  /** The page starts from its top at each question, and again when this changes. */
  part?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A question's page: how far the round has come, then the question. */
export function RoundScreen({
  head,
  round,
  part = '',
  children,
  ...controls
}: RoundScreenProps): ReactElement {
  const { index, questions } = round;
  const place = `${index + 1} of ${questions.length}`;
  return (
    <Screen back head={`${head} · ${place}`} pageTitle={head} pageKey={index + part} {...controls}>
      <StepMarks label={`Question ${place}`} count={questions.length} done={index} />
      {children}
    </Screen>
  );
}
