import { randomInt, randomLcg } from 'd3-random';
import { catalogueOf } from '@/catalogue';
import { INVENTORY, type LanguageCode } from '@/scoring';
import { DAY_MS } from '../local-day';
import { practiceAttempt } from '../new-attempts';
import type { ScoredAttempt } from '../schema';
import { takeOf } from './samples';

const MISTAKE_BELOW = 60;

export interface HistoryShape {
  language: LanguageCode;
  attempts: number;
  days: number;
  end: Date;
}

/** A learner who practises every symbol and word at random, and slowly gets better. Always the same. */
export function* simulateHistory({ language, attempts, days, end }: HistoryShape): Generator<ScoredAttempt> {
  const source = randomLcg(attempts);
  const below = (limit: number): number => randomInt.source(source)(limit)();
  const pick = <T>(items: readonly T[]): T => items[below(items.length)];
  const { symbols } = catalogueOf(language);
  const { vowels } = INVENTORY[language];

  for (let index = 0; index < attempts; index++) {
    const share = (index + 1) / attempts;
    const example = pick(pick(symbols).examples);
    const stamp = {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      time: new Date(end.getTime() - Math.round((1 - share) * days * DAY_MS)),
      scorerVersion: 1,
    };
    const total = Math.round(30 + 25 * share) + below(46);
    const heard = total < MISTAKE_BELOW ? pick(vowels.slice(0, 3)) : undefined;
    yield practiceAttempt(stamp, example, takeOf(example, total, heard));
  }
}
