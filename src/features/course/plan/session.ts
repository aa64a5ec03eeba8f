import { exampleById, type ExampleWord, type PhoneticSymbol, symbolById } from '@/catalogue';
import type { Day } from '@/storage/local-day';

import { symbolJudgedBy } from './evidence';
import type { Reason, Session } from './record';
import { type Learner, type Standing, standingsOf } from './standing';

export const SESSION_SECONDS = 300;
/** Allowances: to hear a word, say it and read the result; and to read how a sound is made. */
const WORD_SECONDS = 18;
const LESSON_SECONDS = 20;

const MAX_SOUNDS = 6;
const MAX_NEW = 3;
/** Weak sounds beyond these wait for room, so that a few hard ones never halt the course. */
const WEAK_FIRST = 2;
/** With more reviews waiting than this, a new sound waits for room too. */
const MANAGEABLE_REVIEWS = 4;

/** In the order in which a session takes them. */
const FORMS: Record<Reason, { lesson: boolean; words: number }> = {
  weak: { lesson: true, words: 3 },
  review: { lesson: false, words: 2 },
  new: { lesson: true, words: 3 },
};
const REASONS = Object.keys(FORMS) as Reason[];

interface Choice {
  symbol: PhoneticSymbol;
  reason: Reason;
}

/** A lesson on how the sound is made, where `example` is null, or else a word to say. */
export interface Step extends Choice {
  example: ExampleWord | null;
}

const secondsFor = (reason: Reason): number =>
  (FORMS[reason].lesson ? LESSON_SECONDS : 0) + FORMS[reason].words * WORD_SECONDS;

const byDay = (a: Day | null, b: Day | null): number => (a ? Date.parse(a) : 0) - (b ? Date.parse(b) : 0);

/** Every sound worth offering, the most pressing first. Ties keep the teaching order. */
function candidatesOf(standings: Standing[], today: Day): Choice[] {
  const as = (reason: Reason, some: Standing[]): Choice[] => some.map(({ symbol }) => ({ symbol, reason }));
  // The longest untouched first, so that weak sounds take turns.
  const weak = standings
    .filter(({ weakScore }) => weakScore !== null)
    .sort((a, b) => byDay(a.lastDay, b.lastDay) || a.weakScore! - b.weakScore!);
  const others = standings.filter(({ weakScore }) => weakScore === null);
  const unmet = others.filter(({ dueDay }) => dueDay === null).slice(0, MAX_NEW);
  const met = others.filter(({ dueDay }) => dueDay !== null).sort((a, b) => byDay(a.dueDay, b.dueDay));
  const due = met.filter(({ dueDay }) => dueDay! <= today);
  const newFirst = due.length <= MANAGEABLE_REVIEWS ? 1 : 0;
  // Once the course has nothing new, a light day is filled with what has rested longest.
  const early = unmet.length > 0 ? [] : met.slice(due.length).sort((a, b) => byDay(a.lastDay, b.lastDay));
  return [
    ...as('weak', weak.slice(0, WEAK_FIRST)),
    ...as('new', unmet.slice(0, newFirst)),
    ...as('review', due),
    ...as('weak', weak.slice(WEAK_FIRST)),
    ...as('new', unmet.slice(newFirst)),
    ...as('review', early),
  ];
}

function fitIntoSession(candidates: Choice[]): Choice[] {
  let room = SESSION_SECONDS;
  const chosen: Choice[] = [];
  for (const choice of candidates) {
    if (chosen.length === MAX_SOUNDS || secondsFor(choice.reason) > room) continue;
    room -= secondsFor(choice.reason);
    chosen.push(choice);
  }
  const place = ({ reason }: Choice): number => REASONS.indexOf(reason);
  return chosen.sort((a, b) => place(a) - place(b) || a.symbol.teachingOrder - b.symbol.teachingOrder);
}

/**
 * A sound's words take turns, the easy ones first. Those that hold another weak sound come last, since it
 * would spoil the score, and so do those that the session already has.
 */
function chooseExamples(
  { symbol, reason }: Choice,
  attempts: number,
  weak: ReadonlySet<PhoneticSymbol | undefined>,
  taken: ReadonlySet<string>,
): ExampleWord[] {
  const isAwkward = ({ word }: ExampleWord): boolean =>
    taken.has(word.text) ||
    word.phones.some(({ ipa }) => {
      const other = symbolJudgedBy(ipa, word.languageCode);
      return other !== symbol && weak.has(other);
    });
  const start = attempts % symbol.examples.length;
  return [...symbol.examples.slice(start), ...symbol.examples.slice(0, start)]
    .sort((a, b) => Number(isAwkward(a)) - Number(isAwkward(b)))
    .slice(0, FORMS[reason].words);
}

export function planSession(learner: Learner, today: Day): Session {
  const standings = standingsOf(learner);
  const weak = new Set(standings.filter(({ weakScore }) => weakScore !== null).map(({ symbol }) => symbol));
  const taken = new Set<string>();
  const items = fitIntoSession(candidatesOf(standings, today)).map((choice) => {
    const attempts = learner.stats.symbols[choice.symbol.id]?.attempts ?? 0;
    const examples = chooseExamples(choice, attempts, weak, taken);
    for (const { word } of examples) taken.add(word.text);
    return { symbolId: choice.symbol.id, reason: choice.reason, exampleIds: examples.map(({ id }) => id) };
  });
  return { day: today, items, stepsDone: 0 };
}

/** A day keeps the plan that it was first given, whatever is practised meanwhile. */
export const sessionFor = (learner: Learner, stored: Session | null, today: Day): Session =>
  stored?.day === today ? stored : planSession(learner, today);

export function stepsOf({ items }: Session): Step[] {
  return items.flatMap(({ symbolId, reason, exampleIds }) => {
    const examples = exampleIds.map((id) => exampleById(id)!);
    const symbol = symbolById(symbolId)!;
    return (FORMS[reason].lesson ? [null, ...examples] : examples).map((example) => ({
      symbol,
      reason,
      example,
    }));
  });
}

export const stepsLeft = (session: Session): Step[] => stepsOf(session).slice(session.stepsDone);

export const isFinished = (session: Session): boolean => stepsLeft(session).length === 0;

export const secondsLeft = (session: Session): number =>
  stepsLeft(session).reduce((sum, { example }) => sum + (example ? WORD_SECONDS : LESSON_SECONDS), 0);
