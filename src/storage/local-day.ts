import type { Attempt } from './schema';

/** A date on the learner's calendar: "2027-01-31". */
export type Day = string;

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const utcOffsetMinutes = (date: Date): number => 0 - Math.round(date.getTimezoneOffset());

const shifted = (epochMs: number, offsetMinutes: number): string =>
  new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString();

/** What the learner's clock showed, wherever they were: "2027-01-31T23:59:00". */
export const wallClockOf = (attempt: Attempt): string =>
  shifted(Date.parse(attempt.createdAt), attempt.utcOffsetMinutes).slice(0, 19);

export const dayOf = (attempt: Attempt): Day => wallClockOf(attempt).slice(0, 10);

export const localDay = (date: Date): Day => shifted(date.getTime(), utcOffsetMinutes(date)).slice(0, 10);

// A bare date parses as UTC, where every day has 24 hours.
export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (earlier: Day, later: Day): number =>
  (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
