import { z } from 'zod';

import { mean } from '@/scoring/numbers';
import { countSchema, scoreSchema } from '../schema';
import { bestOf, type Ledger, type Mark, readMark, RIGHT_ANSWER, TOPICS, type Topic } from './ledger';

// A digest is the little that the screens need of a ledger. Only digests are held in memory.

const RECENT_SYMBOL_SCORES = 5;
const RECENT_SYMBOL_DAYS = 5;
const RECENT_PHONE_SCORES = 8;
/** A confusion is counted over the last so many times that its phone was asked, and as many before. */
export const CONFUSION_WINDOW = TOPICS.phone.depth / 2;

const symbolSchema = z.object({
  attempts: countSchema,
  bestScore: scoreSchema,
  lastScore: scoreSchema,
  lastPracticedAt: z.string(),
  /** Newest first, as are the days. */
  recentScores: z.array(z.number()),
  days: z.array(z.object({ day: z.string(), average: z.number() })),
});

const phoneSchema = z.object({
  count: countSchema,
  recentScores: z.array(z.number()),
  lastDay: z.string(),
  /** What was heard instead, with how often in the recent and in the earlier window. */
  heard: z.array(z.tuple([z.string(), z.number(), z.number()])),
});

const tallySchema = z.object({
  answers: countSchema,
  right: countSchema,
  recent: z.array(z.boolean()),
  lastDay: z.string(),
});

const checkSchema = z.object({ takes: countSchema, lastAt: z.string() });

export type SymbolStats = z.infer<typeof symbolSchema>;
export type PhoneStats = z.infer<typeof phoneSchema>;
export type Tally = z.infer<typeof tallySchema>;
export type SoundCheckStats = z.infer<typeof checkSchema>;

const scoresOf = (marks: readonly Mark[]): number[] => marks.map((mark) => mark.score);
const instantOf = (mark: Mark): string => mark.position.split('/')[0];

function digestSymbol(ledger: Ledger, marks: Mark[]): SymbolStats {
  const days = [...new Set(marks.map((mark) => mark.day))].sort().reverse().slice(0, RECENT_SYMBOL_DAYS);
  return {
    attempts: ledger.count,
    bestScore: bestOf(ledger),
    lastScore: marks[0].score,
    lastPracticedAt: instantOf(marks[0]),
    recentScores: scoresOf(marks.slice(0, RECENT_SYMBOL_SCORES)),
    days: days.map((day) => ({
      day,
      average: Math.round(mean(scoresOf(marks.filter((mark) => mark.day === day)))),
    })),
  };
}

function digestPhone(ledger: Ledger, marks: Mark[]): PhoneStats {
  const sounds = new Set(marks.flatMap((mark) => mark.heard ?? []));
  const timesHeard = (sound: string, from: number): number =>
    marks.slice(from, from + CONFUSION_WINDOW).filter((mark) => mark.heard === sound).length;
  return {
    count: ledger.count,
    recentScores: scoresOf(marks.slice(0, RECENT_PHONE_SCORES)),
    lastDay: marks[0].day,
    heard: [...sounds].map((sound) => [sound, timesHeard(sound, 0), timesHeard(sound, CONFUSION_WINDOW)]),
  };
}

const digestDrill = (ledger: Ledger, marks: Mark[]): Tally => ({
  answers: ledger.count,
  right: ledger.scores[RIGHT_ANSWER] ?? 0,
  recent: marks.map((mark) => mark.score === RIGHT_ANSWER),
  lastDay: marks[0].day,
});

const digestCheck = (ledger: Ledger, marks: Mark[]): SoundCheckStats => ({
  takes: ledger.count,
  lastAt: instantOf(marks[0]),
});

export const DIGESTS = {
  symbol: { schema: symbolSchema, digest: digestSymbol },
  phone: { schema: phoneSchema, digest: digestPhone },
  drill: { schema: tallySchema, digest: digestDrill },
  check: { schema: checkSchema, digest: digestCheck },
};
export type DigestTopic = keyof typeof DIGESTS;
export type Digest = SymbolStats | PhoneStats | Tally | SoundCheckStats;

export const hasDigest = (topic: Topic): topic is DigestTopic => topic in DIGESTS;

export const digestOf = (ledger: Ledger, topic: DigestTopic): Digest | null =>
  ledger.count === 0 ? null : DIGESTS[topic].digest(ledger, ledger.recent.map(readMark));
