import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@/scoring';

const FEATURES = ['sound', 'stress', 'accent'] as const;
const MAX_REFERENCES = 16;

/** "EN", "en-US" and "English" all mean "en". */
function languageCodeOf(typed: string): string {
  const name = typed.trim().toLowerCase();
  return LANGUAGE_CODES.find((code) => LANGUAGE_NAMES[code].toLowerCase() === name) ?? name.split(/[-_]/)[0];
}

const must = (key: string, be: string): string => `"${key}" must be ${be}`;
const path = (problem: string): z.ZodString => z.string(problem).min(1, problem);

const LANGUAGE = must('language', `one of ${LANGUAGE_CODES.join(', ')}`);
const TARGET = must('target', "a phone's index, counted from 0");
const REFERENCES = must('references', `a list of at most ${MAX_REFERENCES} paths`);

const REQUEST = z.object(
  {
    audio: path(must('audio', 'the path of a recording')),
    language: z.string(LANGUAGE).transform(languageCodeOf).pipe(z.enum(LANGUAGE_CODES, LANGUAGE)),
    text: z.string(must('text', 'an example word')).nullish(),
    ipa: z.string(must('ipa', 'a transcription')).nullish(),
    target: z.int(TARGET).nonnegative(TARGET).nullish(),
    feature: z.enum(FEATURES, must('feature', `one of ${FEATURES.join(', ')}`)).nullish(),
    references: z.array(path(REFERENCES), REFERENCES).max(MAX_REFERENCES, REFERENCES).nullish(),
  },
  'a request must be a JSON object',
);

export type Request = z.infer<typeof REQUEST>;

/** Checks one line of a batch. Other keys are ignored, and null stands for a key left out. */
export function parseRequest(line: unknown): Result<Request, string> {
  const { data, error } = REQUEST.safeParse(line);
  return data ? ok(data) : err(error.issues[0].message);
}
