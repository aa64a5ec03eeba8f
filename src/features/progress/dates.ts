import { type Day, daysBetween } from '@/storage';

// A day is already the learner's own, so it is shown as it stands, in no time zone.
const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC', ...options });
const THIS_YEAR = formatter({});
const ANY_YEAR = formatter({ year: 'numeric' });

export const shortDate = (day: Day): string => THIS_YEAR.format(new Date(day));

/** "Today", "Yesterday", "3 Feb" or "3 Feb 2026". */
export function describeDay(day: Day, today: Day): string {
  const age = daysBetween(day, today);
  if (age === 0) return 'Today';
  if (age === 1) return 'Yesterday';
  return day.slice(0, 4) === today.slice(0, 4) ? shortDate(day) : ANY_YEAR.format(new Date(day));
}
