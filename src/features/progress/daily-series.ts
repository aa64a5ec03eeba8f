import { line } from 'd3-shape';

import { addDays, type Day } from '@/storage/local-day';
import { CHART_DAYS } from '@/storage/mirror';
import type { DayTotals } from '@/storage/statistics/slots';

export interface DailyScore {
  day: Day;
  attempts: number;
  /** Null for a day with no practice. */
  average: number | null;
}

/** The last 30 days, oldest first. */
export function dailySeries(days: Record<Day, DayTotals>, today: Day): DailyScore[] {
  // After flying west, practice that was just done can lie in tomorrow.
  const tomorrow = addDays(today, 1);
  const last = tomorrow in days ? tomorrow : today;
  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const day = addDays(last, index + 1 - CHART_DAYS);
    const { attempts = 0, sum = 0 } = days[day] ?? {};
    return { day, attempts, average: attempts === 0 ? null : Math.round(sum / attempts) };
  });
}

/** An SVG path that breaks at every day with no practice. */
export const scorePath = (
  series: DailyScore[],
  x: (index: number) => number,
  y: (score: number) => number,
): string =>
  line<DailyScore>()
    .defined(({ average }) => average !== null)
    .x((_, index) => x(index))
    .y(({ average }) => y(average ?? 0))(series) ?? '';

/** What the chart shows, in a sentence. */
export function describeSeries(series: DailyScore[]): string {
  const practised = series.filter(({ average }) => average !== null);
  if (practised.length === 0) return `No practice in the last ${CHART_DAYS} days.`;
  const first = practised[0];
  const last = practised[practised.length - 1];
  if (first === last) return `One day of practice, with an average of ${first.average}.`;
  return `Daily average, from ${first.average} to ${last.average} over ${practised.length} days of practice.`;
}
