import type { KeyRange } from '@/device/database/types';
import type { LanguageCode } from '@/scoring';
import { type Attempt, isScored } from './schema';

/** Drill answers are filed apart, so that a page of scored takes never has to skip them. */
export const LOGS = ['takes', 'drills'] as const;
export type Log = (typeof LOGS)[number];

/** Names an attempt within its log, and sorts by time. */
export const positionOf = (attempt: Attempt): string => `${attempt.createdAt}/${attempt.id}`;
export const logOf = (attempt: Attempt): Log => (isScored(attempt) ? 'takes' : 'drills');

export const logFolder = (language: LanguageCode, log: Log): string => `${language}/${log}/`;
export const keyOf = (attempt: Attempt): string =>
  logFolder(attempt.languageCode, logOf(attempt)) + positionOf(attempt);

/** Everything under here can be recounted from the logs. */
export const cacheFolder = (language: LanguageCode): string => `${language}/cache/`;

export const FORMAT_KEY = 'format';
export const REPAIRING_KEY = 'repairing';

/** Every key in a folder: "0" is the character after "/". */
export const inside = (folder: string): KeyRange => ({ from: folder, to: `${folder.slice(0, -1)}0` });

/** The first key after this one: no key holds a character below the space. */
export const justAfter = (key: string): string => `${key} `;
