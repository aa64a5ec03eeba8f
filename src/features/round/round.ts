/** From 0 up to 1, as `Math.random`. */
export type Random = () => number;

export interface Answer {
  right: boolean;
}

/** A short run of questions. A question that was passed over has no answer. */
export interface Round<Question, Given extends Answer> {
  questions: readonly Question[];
  answers: readonly (Given | undefined)[];
  /** The question in view; `questions.length` once the round is over. */
  index: number;
}

export function startRound<Question, Given extends Answer>(
  questions: readonly Question[],
): Round<Question, Given> {
  return { questions, answers: questions.map(() => undefined), index: 0 };
}

const isOver = ({ questions, index }: Round<unknown, Answer>): boolean => index >= questions.length;

const isLast = ({ questions, index }: Round<unknown, Answer>): boolean => index === questions.length - 1;

/** Only the first answer to a question counts. */
export function withAnswer<Question, Given extends Answer>(
  round: Round<Question, Given>,
  given: Given,
): Round<Question, Given> {
  const answers = round.answers.map((answer, index) => (index === round.index ? (answer ?? given) : answer));
  return { ...round, answers };
}

export function advance<Question, Given extends Answer>(
  round: Round<Question, Given>,
): Round<Question, Given> {
  return isOver(round) ? round : { ...round, index: round.index + 1 };
}

export function scoreOf({ answers }: Round<unknown, Answer>): { right: number; answered: number } {
  return {
    right: answers.filter((answer) => answer?.right).length,
    answered: answers.filter(Boolean).length,
  };
}

export function missedIn<Question>({ questions, answers }: Round<Question, Answer>): Question[] {
  return questions.filter((_, index) => answers[index]?.right === false);
}

export const nextLabel = (round: Round<unknown, Answer>): string => (isLast(round) ? 'Finish' : 'Next');
