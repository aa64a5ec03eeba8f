import { catalogueOf, type PhoneticSymbol } from '@/catalogue';
import { type LanguageCode, PASS_SCORE } from '@/scoring';
import { mean } from '@/scoring/numbers';
import type { LanguageStats, SymbolStats } from '@/storage';
import { addDays, type Day } from '@/storage/local-day';

import { mostlyMissed, PHONE_MISSED_BELOW, symbolJudgedBy } from './evidence';
import type { Check } from './record';
import { type Finding, findingsOf } from './sound-check';

/** Days of rest after none, one, two… good days in a row: Leitner's boxes. */
const REST_DAYS = [1, 2, 4, 8, 16, 32];
/** How many of the latest scores decide whether a sound is weak. */
const RECENT = 4;

/** All that the course knows of a learner in one language. */
export interface Learner {
  language: LanguageCode;
  stats: LanguageStats;
  check: Check | null;
}

export interface Standing {
  symbol: PhoneticSymbol;
  /** The score that makes it weak; null for a sound that is not. */
  weakScore: number | null;
  /** Both null until the sound has been practised. */
  lastDay: Day | null;
  dueDay: Day | null;
}

function weakScoreOf(recentScores: readonly number[], missedBelow: number): number | null {
  const scores = recentScores.slice(0, RECENT);
  return mostlyMissed(scores.map((score) => score < missedBelow)) ? mean(scores) : null;
}

/** A sound can also go wrong in words that teach another. That counts until it is next practised. */
function scoresInOtherWords(symbol: PhoneticSymbol, { language, stats }: Learner): (number | null)[] {
  const practisedOn = stats.symbols[symbol.id]?.days[0].day ?? '';
  return symbol.phones.map((ipa) => {
    const phone = stats.phones[ipa];
    const counts =
      phone?.count > 1 && phone.lastDay > practisedOn && symbolJudgedBy(ipa, language) === symbol;
    return counts ? weakScoreOf(phone.recentScores, PHONE_MISSED_BELOW) : null;
  });
}

function restDays({ days }: SymbolStats): number {
  const firstBad = days.findIndex(({ average }) => average < PASS_SCORE);
  return REST_DAYS[Math.min(firstBad < 0 ? days.length : firstBad, REST_DAYS.length - 1)];
}

function standingOf(symbol: PhoneticSymbol, learner: Learner, found: Finding | undefined): Standing {
  const own: SymbolStats | undefined = learner.stats.symbols[symbol.id];
  const practisedSinceCheck = (own?.lastPracticedAt ?? '') > (learner.check?.finishedAt ?? '');
  const weakScores = [
    found?.weak && !practisedSinceCheck ? found.score : null,
    own ? weakScoreOf(own.recentScores, PASS_SCORE) : null,
    ...scoresInOtherWords(symbol, learner),
  ].filter((score) => score !== null);
  const weak = weakScores.length > 0;
  return {
    symbol,
    weakScore: weak ? Math.min(...weakScores) : null,
    lastDay: own ? own.days[0].day : null,
    dueDay: own ? addDays(own.days[0].day, weak ? REST_DAYS[0] : restDays(own)) : null,
  };
}

/** Where each of the language's sounds stands, in teaching order. */
export function standingsOf(learner: Learner): Standing[] {
  const findings = new Map(findingsOf(learner.check?.answers ?? []).map((each) => [each.symbol, each]));
  return catalogueOf(learner.language)
    .symbols.map((symbol) => standingOf(symbol, learner, findings.get(symbol)))
    .sort((a, b) => a.symbol.teachingOrder - b.symbol.teachingOrder);
}
