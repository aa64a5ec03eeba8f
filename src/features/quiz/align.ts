/** One phone of the word against what was written for it, or something written for no phone. */
export interface Step {
  /** Null for a sound that the word lacks. */
  phoneIndex: number | null;
  /** '' where nothing was written. */
  written: string;
  right: boolean;
  /** Where `written` starts in the keys, joined. */
  start: number;
}

interface Alignment {
  steps: Step[];
  errors: number;
}

/** A letter is never parted from the marks that belong to it. */
const JOINS_LETTER = /[\u0300-\u036fːʲ]/;

/**
 * The reading of `keys` with the fewest errors. It goes by letters, so that t then ʃ is as good as the tʃ key, but
 * a key that is wrong is one error.
 */
export function align(spellings: readonly (readonly string[])[], keys: readonly string[]): Step[] {
  const text = keys.join('');
  const keyEnds = keys.map((_, index) => keys.slice(0, index + 1).join('').length);
  const known = new Map<string, Alignment>();

  function firstSteps(phoneIndex: number, start: number): Step[] {
    const keyEnd = keyEnds.find((end) => end > start);
    const key = text.slice(start, keyEnd);
    const extra: Step[] = key ? [{ phoneIndex: null, written: key, right: false, start }] : [];
    if (phoneIndex === spellings.length) return extra;
    const step = (written: string, right: boolean): Step => ({ phoneIndex, written, right, start });
    const accepted = spellings[phoneIndex].filter(
      (form) => text.startsWith(form, start) && !JOINS_LETTER.test(text.charAt(start + form.length)),
    );
    // Of equally good readings the first is kept, so one that splits a key (ɔ out of ɔɪ) comes last.
    const fills = (form: string): boolean => form === '' || keyEnds.includes(start + form.length);
    return [
      ...accepted.filter(fills).map((form) => step(form, true)),
      step(key, false),
      step('', false),
      ...extra,
      ...accepted.filter((form) => !fills(form)).map((form) => step(form, true)),
    ];
  }

  function from(phoneIndex: number, start: number): Alignment {
    const place = `${phoneIndex} ${start}`;
    let best = known.get(place);
    if (best) return best;
    for (const step of firstSteps(phoneIndex, start)) {
      const rest = from(phoneIndex + Number(step.phoneIndex !== null), start + step.written.length);
      const errors = rest.errors + Number(!step.right);
      if (!best || errors < best.errors) best = { steps: [step, ...rest.steps], errors };
    }
    best ??= { steps: [], errors: 0 };
    known.set(place, best);
    return best;
  }

  return from(0, 0).steps;
}
