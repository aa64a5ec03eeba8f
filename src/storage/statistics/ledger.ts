import { produce } from 'immer';
import { z } from 'zod';
import { positionOf } from '../keys';
import { type Day, dayOf } from '../local-day';
import { type Attempt, countSchema, isScored } from '../schema';

/**
 * Every statistic comes from a ledger: running totals and the newest few marks for one subject.
 * A ledger's size is bounded, so saving costs the same however long the history is.
 */
export const ledgerSchema = z.object({
  count: countSchema,
  /** How often each score came up, so that the best survives a deletion with no recount. */
  scores: z.record(z.string(), z.number()),
  /** Newest first; each a `Mark` as text, which is several times quicker to load than an object. */
  recent: z.array(z.string()),
});
export type Ledger = z.infer<typeof ledgerSchema>;
export const EMPTY_LEDGER: Ledger = { count: 0, scores: {}, recent: [] };

export const TOPICS = {
  symbol: { depth: 30, countsScores: true },
  phone: { depth: 30, countsScores: false },
  word: { depth: 1, countsScores: false },
  check: { depth: 1, countsScores: false },
  drill: { depth: 10, countsScores: true },
} as const;
export type Topic = keyof typeof TOPICS;

/** "symbol/en.ih", "phone/ɪ", "drill/listening:en.ih-ee". */
export type Subject = `${Topic}/${string}`;
export const topicOf = (subject: Subject): Topic => subject.slice(0, subject.indexOf('/')) as Topic;

export const RIGHT_ANSWER = 100;

export interface Mark {
  /** Of its attempt. */
  position: string;
  day: Day;
  score: number;
  heard?: string;
}

// The position leads, so marks sort by time as plain text; `order` ranks those of one attempt.
const markText = ({ position, day, score, heard }: Mark, order: number): string =>
  `${position} ${order} ${day} ${score}${heard === undefined ? '' : ` ${heard}`}`;

export function readMark(text: string): Mark {
  const [position, , day, score, heard] = text.split(' ', 5);
  return { position, day, score: Number(score), heard };
}

/** What an attempt adds to each ledger that it touches. */
export function marksOf(attempt: Attempt): [Subject, string][] {
  const position = positionOf(attempt);
  const day = dayOf(attempt);
  const marks: [Subject, string][] = [];
  const mark = (subject: Subject, score: number, heard?: string): void => {
    marks.push([subject, markText({ position, day, score, heard }, marks.length)]);
  };

  if (!isScored(attempt)) {
    const score = attempt.right ? RIGHT_ANSWER : 0;
    mark(`drill/${attempt.kind}`, score);
    if (attempt.kind !== 'quiz') mark(`drill/${attempt.kind}:${attempt.itemId}`, score);
    return marks;
  }
  mark(attempt.kind === 'practice' ? `symbol/${attempt.symbolId}` : 'check/all', attempt.total);
  mark(`word/${attempt.wordId}`, attempt.total);
  // Another word altogether says nothing about how the learner makes these sounds.
  if (!attempt.faults.includes('other-word')) {
    for (const { ipa, score, heard } of attempt.phones) mark(`phone/${ipa}`, score, heard);
  }
  return marks;
}

export const newestOf = (marks: readonly string[], topic: Topic): string[] =>
  [...new Set(marks)].sort().reverse().slice(0, TOPICS[topic].depth);

/** Adds marks to a ledger (`sign` 1), or takes them out (-1). */
export function amend(ledger: Ledger, topic: Topic, marks: readonly string[], sign: 1 | -1): Ledger {
  return produce(ledger, (next) => {
    next.count += sign * marks.length;
    next.recent =
      sign > 0
        ? newestOf([...ledger.recent, ...marks], topic)
        : ledger.recent.filter((mark) => !marks.includes(mark));
    if (!TOPICS[topic].countsScores) return;
    for (const { score } of marks.map(readMark)) {
      next.scores[score] = (next.scores[score] ?? 0) + sign;
      if (next.scores[score] === 0) delete next.scores[score];
    }
  });
}

export const bestOf = (ledger: Ledger): number => Math.max(0, ...Object.keys(ledger.scores).map(Number));
