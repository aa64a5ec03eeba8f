import { Result } from 'neverthrow';
import { z } from 'zod';

import { exampleById, symbolById } from '@/catalogue';

// A record can outlive the catalogue that it was made from.
const symbolId = z.string().refine((id) => symbolById(id));
const exampleId = z.string().refine((id) => exampleById(id));

/** How one sound fared at one place in a word of the sound check. */
const verdictSchema = z.object({
  symbolId,
  score: z.number(),
  missed: z.boolean(),
  /** The phone asked for and the one heard instead, where the scorer named it. */
  mistake: z.object({ asked: z.string(), heard: z.string() }).optional(),
});

/** A skipped word has no verdicts. */
const answerSchema = z.object({ wordId: z.string(), verdicts: z.array(verdictSchema) });

const checkSchema = z.object({ finishedAt: z.iso.datetime(), answers: z.array(answerSchema) });

const itemSchema = z.object({
  symbolId,
  reason: z.enum(['weak', 'review', 'new']),
  exampleIds: z.array(exampleId).min(1),
});

const sessionSchema = z.object({
  day: z.iso.date(),
  items: z.array(itemSchema).min(1),
  stepsDone: z.int().min(0),
});

const recordSchema = z.object({
  /** Of a sound check that is under way. */
  answers: z.array(answerSchema).catch([]),
  /** The latest finished one. */
  check: checkSchema.nullable().catch(null),
  session: sessionSchema.nullable().catch(null),
});

export type Verdict = z.infer<typeof verdictSchema>;
export type Mistake = NonNullable<Verdict['mistake']>;
export type Answer = z.infer<typeof answerSchema>;
export type Check = z.infer<typeof checkSchema>;
export type SessionItem = z.infer<typeof itemSchema>;
export type Reason = SessionItem['reason'];
export type Session = z.infer<typeof sessionSchema>;
/** The learner's place in one language's course. */
export type CourseRecord = z.infer<typeof recordSchema>;

const EMPTY_RECORD: CourseRecord = { answers: [], check: null, session: null };

/** What cannot be read is planned afresh: the record holds a place, and the practice itself is kept apart. */
export function readCourseRecord(json = '{}'): CourseRecord {
  return recordSchema.catch(EMPTY_RECORD).parse(Result.fromThrowable(JSON.parse)(json).unwrapOr(null));
}
