import { Alignment, phoneSpans } from '../alignment/alignment';
import { type Slot, slotsOf } from '../alignment/slots';
import { range, sum } from '../numbers';
import { withoutLength } from '../phonetics/inventory';
import type { Speech } from '../speech';
import type { Prompt } from '../types';
import { Timing } from './durations';
import { judgeGap, judgeSlot, type Verdict } from './verdicts';

/** What was heard at each phone of a word, and in each gap: before a phone, or after the last. */
export interface Hearing {
  phones: Verdict[];
  gaps: Verdict[];
  timing: Timing;
  /** How much of the sound the word leaves unexplained, in nats a phone. Natives leave about 3. */
  misfit: number;
}

/** A mistake this sure is written into the word before its neighbours are judged again. */
const SURE_DOUBT = 0.5;
/** Of two accounts of one mistake, the one about the practised sound is preferred by this much. */
const FOCUS_PREFERENCE = 3;
/** Gaps and phones alternate in one list, where this reaches from a phone to the next. */
const NEARBY = 2;

const isGap = (position: number): boolean => position % 2 === 0;

class Judge {
  readonly timing: Timing;
  readonly alignment: Alignment;

  constructor(speech: Speech, prompt: Prompt, slots: Slot[]) {
    this.alignment = new Alignment(speech, slots);
    this.timing = new Timing(speech, prompt.phones, phoneSpans(this.alignment));
  }

  verdictAt(position: number): Verdict {
    const { alignment } = this;
    const index = position >> 1;
    if (!isGap(position)) {
      const slot = alignment.slots.findIndex((candidate) => candidate.index === index && candidate.isPhone);
      return judgeSlot(alignment, this.timing, slot);
    }
    const next = alignment.slots.findIndex((slot) => slot.index === index);
    return judgeGap(alignment, next < 0 ? alignment.slots.length : next);
  }
}

/** The word as it was said: each mistake's sound is accepted where it was heard. */
function withMistakes(slots: Slot[], mistakes: Map<number, string>, known: string[]): Slot[] {
  const usable = (sound: string | undefined): string[] =>
    sound && known.includes(withoutLength(sound)) ? [sound] : [];
  const added = (position: number, index: number): Slot[] =>
    usable(mistakes.get(position)).map((sound) => ({
      index,
      isPhone: false,
      sounds: [sound],
      optional: true,
    }));
  return slots.flatMap((slot, at) => {
    const heard = slot.isPhone ? mistakes.get(2 * slot.index + 1) : undefined;
    return [
      ...(at === 0 ? added(0, 0) : []),
      { ...slot, sounds: [...slot.sounds, ...usable(heard)], optional: slot.optional || heard === '' },
      ...(slots[at + 1]?.index === slot.index ? [] : added(2 * slot.index + 2, slot.index)),
    ];
  });
}

/**
 * Judges every phone and gap of the word. One mistake also makes its neighbours fit badly, so the surest
 * mistakes are then taken as said, and their neighbours judged again.
 */
export function hear(speech: Speech, prompt: Prompt): Hearing {
  const { focus, phones } = prompt;
  const slots = slotsOf(phones, speech.language, focus);
  const positions = range(0, 2 * phones.length + 1);
  let judge = new Judge(speech, prompt, slots);
  let verdicts = positions.map((position) => judge.verdictAt(position));

  const misfit = (sum(speech.bestLogits) - judge.alignment.fit.frames) / phones.length;

  const practised = focus?.feature === 'sound' ? 2 * focus.index + Number(!focus.absent) : undefined;
  const weight = (position: number): number =>
    (verdicts[position]?.doubt ?? -Infinity) +
    (position === practised && verdicts[position].doubt > 0 ? FOCUS_PREFERENCE : 0);
  const near = (position: number): number[] => range(position - NEARBY, position + NEARBY + 1);
  const surest = positions.filter(
    (position) =>
      weight(position) > SURE_DOUBT && near(position).every((other) => weight(other) <= weight(position)),
  );
  if (surest.length > 0) {
    const mistakes = new Map(surest.map((position) => [position, verdicts[position].heard]));
    judge = new Judge(
      speech,
      prompt,
      withMistakes(slots, mistakes, speech.model.languages[speech.language].qualities),
    );
    verdicts = verdicts.map((verdict, position) =>
      !mistakes.has(position) && near(position).some((other) => mistakes.has(other))
        ? judge.verdictAt(position)
        : verdict,
    );
  }
  return {
    phones: verdicts.filter((_, position) => !isGap(position)),
    gaps: verdicts.filter((_, position) => isGap(position)),
    timing: judge.timing,
    misfit,
  };
}

/** Where each phone lies, for a take that is known to be right. */
export function alignWord(
  speech: Speech,
  phones: Prompt['phones'],
): { alignment: Alignment; timing: Timing } {
  const alignment = new Alignment(speech, slotsOf(phones, speech.language));
  return { alignment, timing: new Timing(speech, phones, phoneSpans(alignment)) };
}
