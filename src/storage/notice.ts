import type { Values } from 'tinybase';
import type { StorageFailure } from './failure';

/** The tinybase values that say what has gone wrong. */
export const NOTICE = {
  loadFailure: 'loadFailure',
  damaged: 'damaged',
  saveFailure: 'saveFailure',
  unsavedAttempts: 'unsavedAttempts',
  audioFailure: 'audioFailure',
} as const;

export interface StorageNotice {
  problem: 'newer' | 'damaged' | 'not-loaded' | 'not-saved' | 'audio-not-saved';
  storageFull: boolean;
  /** Held in memory until they can be saved. */
  unsavedAttempts: number;
}

/** The gravest thing that the learner should know, if any. */
export function noticeOf(values: Values): StorageNotice | null {
  const notice = (problem: StorageNotice['problem'], cause?: unknown): StorageNotice => ({
    problem,
    storageFull: cause === ('full' satisfies StorageFailure['kind']),
    unsavedAttempts: Number(values[NOTICE.unsavedAttempts] ?? 0),
  });
  if (values[NOTICE.loadFailure] === 'newer') return notice('newer');
  if (values[NOTICE.damaged]) return notice('damaged');
  if (values[NOTICE.loadFailure]) return notice('not-loaded', values[NOTICE.loadFailure]);
  if (values[NOTICE.saveFailure]) return notice('not-saved', values[NOTICE.saveFailure]);
  if (values[NOTICE.audioFailure]) return notice('audio-not-saved', values[NOTICE.audioFailure]);
  return null;
}
