import { clamp, mean } from '@/scoring/numbers';

import type { Day } from '../local-day';
import type { DrillKind } from '../schema';
import {
  CONFUSION_WINDOW,
  type PhoneStats,
  type SoundCheckStats,
  type SymbolStats,
  type Tally,
} from './digests';
import type { DayTotals, Totals } from './slots';

export interface LanguageSummary {
  attempts: number;
  symbolsPractised: number;
  averageBest: number | null;
}

/** How often a mistake was made, of the times that its phone was asked. */
interface ConfusionRate {
  count: number;
  opportunities: number;
}

export interface Confusion {
  asked: string;
  /** '' for a dropped sound. */
  heard: string;
  recent: ConfusionRate;
  earlier: ConfusionRate;
}

export interface LanguageStats {
  symbols: Record<string, SymbolStats>;
  /** By IPA, from every phone of practice and sound check takes. */
  phones: Record<string, PhoneStats>;
  /** Most frequent first. */
  confusions: Confusion[];
  drills: Partial<Record<DrillKind, Tally>>;
  contrasts: Record<string, Partial<Record<'listening' | 'speaking', Tally>>>;
  soundCheck: SoundCheckStats | null;
  /** The latest days with practice: enough to fill the chart. */
  days: Record<Day, DayTotals>;
}

export interface LanguageTables {
  symbol: Record<string, SymbolStats>;
  phone: Record<string, PhoneStats>;
  drill: Record<string, Tally>;
  check: Record<string, SoundCheckStats>;
  day: Record<Day, DayTotals>;
}

export const summarise = ({ attempts, symbolsPractised, bestScoreSum }: Totals): LanguageSummary => ({
  attempts,
  symbolsPractised,
  averageBest: symbolsPractised === 0 ? null : Math.round(bestScoreSum / symbolsPractised),
});

function confusionsOf(phones: Record<string, PhoneStats>): Confusion[] {
  const opportunities = (count: number): number => clamp(count, 0, CONFUSION_WINDOW);
  return Object.entries(phones)
    .flatMap(([asked, phone]) =>
      phone.heard.map(([heard, recent, earlier]) => ({
        asked,
        heard,
        recent: { count: recent, opportunities: opportunities(phone.count) },
        earlier: { count: earlier, opportunities: opportunities(phone.count - CONFUSION_WINDOW) },
      })),
    )
    .sort(
      (a, b) =>
        b.recent.count - a.recent.count ||
        b.earlier.count - a.earlier.count ||
        (a.asked + a.heard < b.asked + b.heard ? -1 : 1),
    );
}

export function languageStatsOf({ symbol, phone, drill, check, day }: LanguageTables): LanguageStats {
  const drills: LanguageStats['drills'] = {};
  const contrasts: LanguageStats['contrasts'] = {};
  for (const [id, tally] of Object.entries(drill)) {
    const [kind, contrastId] = id.split(/:(.*)/);
    if (contrastId) contrasts[contrastId] = { ...contrasts[contrastId], [kind]: tally };
    else drills[kind as DrillKind] = tally;
  }
  return {
    symbols: symbol,
    phones: phone,
    confusions: confusionsOf(phone),
    drills,
    contrasts,
    soundCheck: check.all ?? null,
    days: day,
  };
}

export interface WeakSymbol {
  symbolId: string;
  recentAverage: number;
  stats: SymbolStats;
}

/** Weakest first, by the mean of recent attempts, so that one lucky take hides nothing. */
export const rankByWeakness = (symbols: Record<string, SymbolStats>): WeakSymbol[] =>
  Object.entries(symbols)
    .map(([symbolId, stats]) => ({ symbolId, stats, recentAverage: mean(stats.recentScores) }))
    .sort((a, b) => a.recentAverage - b.recentAverage || (a.symbolId < b.symbolId ? -1 : 1));
