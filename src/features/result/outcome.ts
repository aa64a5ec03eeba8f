import type { Word } from '@/catalogue';
import type { Assessment, Focus, Tip } from '@/scoring';

/** A scored take, with all that its result shows. */
export interface Outcome {
  word: Word;
  focus?: Focus;
  assessment: Assessment;
  tips: Tip[];
  /** The take at 16 kHz. */
  samples: Float32Array;
  /** The total of the last try at this word: null for a first try, and missing until the take is saved. */
  previousTotal?: number | null;
}
