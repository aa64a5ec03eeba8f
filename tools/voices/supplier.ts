import type { Audio } from '../audio/read-audio';
import type { Source } from './sources';

/** A recording, and the word's place in it. */
export interface Located {
  audio: Audio;
  startMs: number;
  endMs: number;
}

/** Rejects, with the cause, when a recording cannot be had or is not the one listed. */
export type Supplier = (source: Source) => Promise<Located>;
