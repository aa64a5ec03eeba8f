import { z } from 'zod';
import { LANGUAGE_CODES } from '@/scoring';

/** Of the store and of backup files. Raise it with any change that an earlier release would misread. */
export const FORMAT_VERSION = 1;

const DRILL_KINDS = ['listening', 'speaking', 'quiz'] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

export const scoreSchema = z.int().min(0).max(100);
export const countSchema = z.int().min(0);
/** Always UTC with milliseconds, so that text order is time order. */
const instantSchema = z.iso.datetime({ precision: 3 }).regex(/^(19|2\d)/);
/** Part of a key, so no slash and no broken character. */
const nameSchema = z.string().regex(/^(?!_)[^/\s\0\ud800-\udfff]{1,128}$/);
const textSchema = z.string().max(500);

const attemptFields = {
  // Part of a file name.
  id: z.string().regex(/^[\w-]{1,64}$/),
  languageCode: z.enum(LANGUAGE_CODES),
  createdAt: instantSchema,
  /** Of the device at the time: an attempt stays on the day on which it was made. */
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  wordId: nameSchema,
  /** Kept so that history outlives a word that the catalogue drops. */
  wordText: textSchema,
};

const scoredFields = {
  ...attemptFields,
  total: scoreSchema,
  soundScore: scoreSchema,
  lengthScore: scoreSchema,
  pitchScore: scoreSchema.nullable(),
  phones: z
    .array(
      z.object({
        ipa: nameSchema,
        score: scoreSchema,
        /** '' for a dropped sound. */
        heard: textSchema.optional(),
        added: textSchema.optional(),
      }),
    )
    .max(200),
  /** The kinds of fault that the scorer found. */
  faults: z.array(textSchema).max(200),
  tipIds: z.array(textSchema).max(20),
  scorerVersion: countSchema,
  /** Relative to the recordings folder. */
  recordingUri: textSchema.nullable(),
};

const practiceSchema = z.object({
  kind: z.literal('practice'),
  ...scoredFields,
  exampleWordId: nameSchema,
  symbolId: nameSchema,
});
const checkSchema = z.object({ kind: z.literal('check'), ...scoredFields });
const drillSchema = z.object({
  kind: z.enum(DRILL_KINDS),
  ...attemptFields,
  /** The contrast that was drilled, or the quiz's item. */
  itemId: nameSchema,
  right: z.boolean(),
  answer: textSchema.optional(),
});

export const scoredAttemptSchema = z.discriminatedUnion('kind', [practiceSchema, checkSchema]);
export const attemptSchema = z.discriminatedUnion('kind', [practiceSchema, checkSchema, drillSchema]);

export type ScoredAttempt = z.infer<typeof scoredAttemptSchema>;
export type DrillAttempt = z.infer<typeof drillSchema>;
export type Attempt = z.infer<typeof attemptSchema>;

export const isScored = (attempt: Attempt): attempt is ScoredAttempt =>
  attempt.kind === 'practice' || attempt.kind === 'check';

export const SPEECH_RANGES = {
  rate: { min: 0.5, max: 1.5 },
  pitch: { min: 0.5, max: 2 },
  volume: { min: 0, max: 1 },
} as const;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().min(min).max(max);

export const settingsSchema = z.object({
  rate: within(SPEECH_RANGES.rate),
  pitch: within(SPEECH_RANGES.pitch),
  volume: within(SPEECH_RANGES.volume),
  keepRecordings: z.boolean(),
  lastLanguage: z.enum(LANGUAGE_CODES).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  rate: 1,
  pitch: 1,
  volume: 1,
  keepRecordings: true,
  lastLanguage: null,
};

export const favouriteSchema = z.object({ symbolId: nameSchema, addedAt: instantSchema });
export type Favourite = z.infer<typeof favouriteSchema>;
