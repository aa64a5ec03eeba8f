import { withoutLength } from '../phonetics/inventory';
import type { Speech } from '../speech';
import { Lattice, type Span, type Step, type Unit } from './lattice';
import type { Slot } from './slots';

/** How well one reading of a place in the word fits the take, by each of the model's two outputs. */
export interface Fit {
  /** A sound without its length, or '' for none. */
  quality: string;
  frames: number;
  sequence: number;
}

/** Any sound may be left out at this cost, so that even a take far too short for its word can be aligned. */
const SKIP_COST = 30;
/** How far beyond its neighbours a replacement may reach. */
const REACH_FRAMES = 3;

function strongest(columns: Float32Array[], length: number): Float32Array {
  if (columns.length === 1) return columns[0];
  const best = new Float32Array(length).fill(-1e6);
  for (const column of columns) {
    for (let frame = 0; frame < length; frame++) if (column[frame] > best[frame]) best[frame] = column[frame];
  }
  return best;
}

/** A take laid against a word, by the frame output, which knows durations, and by the sequence output. */
export class Alignment {
  /** The frames of each slot. */
  readonly spans: Span[];
  private readonly byFrames: Lattice;
  private readonly bySequence: Lattice;
  private readonly readings: { quality: string; frames: Unit; sequence: Unit }[];

  constructor(
    readonly speech: Speech,
    readonly slots: readonly Slot[],
  ) {
    const { sounds, qualities } = speech.model.languages[speech.language];
    this.readings = qualities.map((quality, index) => ({
      quality,
      frames: { first: speech.frames[1 + 2 * index], second: speech.frames[2 + 2 * index] },
      sequence: this.sequenceUnit([quality, `${quality}ː`].filter((sound) => sounds.includes(sound))),
    }));
    const steps = (output: 'frames' | 'sequence'): Step[] =>
      slots.map((slot) => {
        const units = slot.sounds.map(
          (sound) => this.readings[qualities.indexOf(withoutLength(sound))][output],
        );
        const part = (name: keyof Unit): Float32Array =>
          strongest(
            units.map((unit) => unit[name]),
            speech.frameCount,
          );
        return { first: part('first'), second: part('second'), skipCost: slot.optional ? 0 : SKIP_COST };
      });
    this.byFrames = new Lattice(steps('frames'), speech.frames[0], false);
    this.bySequence = new Lattice(steps('sequence'), speech.sequence[0], true);
    this.spans = slots.map((_, slot) => this.byFrames.spanOf(slot));
  }

  /** The fit of the word as it stands. */
  get fit(): Fit {
    return { quality: '', frames: this.byFrames.best, sequence: this.bySequence.best };
  }

  /** The fit of every sound of the language, and of none, in place of a slot's. */
  replacements(slot: number): Fit[] {
    const dropped = {
      quality: '',
      frames: this.byFrames.scoreWithout(slot),
      sequence: this.bySequence.scoreWithout(slot),
    };
    return [...this.fits(slot, slot + 1), dropped];
  }

  /** The fit of every sound of the language added before a slot, or after the last. */
  additions(slot: number): Fit[] {
    return this.fits(slot, slot);
  }

  /** How much better the sequence output fits a long sound than a short one in a slot. */
  longOverShort(slot: number, quality: string): number {
    const score = (sound: string): number =>
      this.bySequence.scoreWith(this.sequenceUnit([sound]), slot, slot + 1, this.around(slot, slot + 1));
    return score(`${quality}ː`) - score(quality);
  }

  private fits(from: number, to: number): Fit[] {
    const within = this.around(from, to);
    return this.readings.map(({ quality, frames, sequence }) => ({
      quality,
      frames: this.byFrames.scoreWith(frames, from, to, within),
      sequence: this.bySequence.scoreWith(sequence, from, to, within),
    }));
  }

  private around(from: number, to: number): Span {
    const { spans, speech } = this;
    return {
      start:
        from < 2 ? 0 : Math.max(0, Math.min(spans[from - 1].start, spans[from - 2].end - 2) - REACH_FRAMES),
      end:
        to + 1 >= spans.length
          ? speech.frameCount
          : Math.min(speech.frameCount, spans[to + 1].start + 2 * REACH_FRAMES),
    };
  }

  private sequenceUnit(sounds: string[]): Unit {
    const { model, language, sequence, frameCount } = this.speech;
    const columns = sounds.map((sound) => sequence[1 + model.languages[language].sounds.indexOf(sound)]);
    return { first: strongest(columns, frameCount), second: sequence[0] };
  }
}

/** The frames of each phone, with those of any sound that natives add beside it. */
export function phoneSpans({ slots, spans }: Alignment): Span[] {
  const phones: Span[] = [];
  slots.forEach(({ index }, slot) => {
    const span = spans[slot];
    const known: Span | undefined = phones[index];
    if (!known || known.end === known.start) phones[index] = span;
    else if (span.end > span.start) phones[index] = { start: known.start, end: span.end };
  });
  // A sound left out has no place of its own: it goes where its neighbours meet.
  let edge = phones.find(({ start, end }) => end > start)?.start ?? 0;
  return phones.map(({ start, end }) => {
    const span =
      end > start ? { start: Math.max(start, edge), end: Math.max(end, edge) } : { start: edge, end: edge };
    edge = span.end;
    return span;
  });
}
