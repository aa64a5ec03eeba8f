import type { Span } from '../alignment/lattice';
import { type Features, weigh } from '../model/calibration';
import { clamp, sum } from '../numbers';
import { isLong, isVowel, withoutLength } from '../phonetics/inventory';
import { type Place, placesOf } from '../phonetics/variants';
import type { Phone } from '../phonetics/transcription';
import type { Speech } from '../speech';

/** What the duration of `sound` depends on at this place in a word. */
export function durationFeatures({ phone, index, sounds, before, after }: Place, sound: string): Features {
  const kind = isVowel(sound) ? 'vowel' : 'consonant';
  const inLastSyllable = !sounds.slice(index + 1).some(isVowel);
  return {
    [kind]: 1,
    [`/${withoutLength(sound)}/`]: 1,
    [`${kind} long`]: Number(isLong(sound)),
    [`${kind} long last`]: Number(isLong(sound) && !after),
    [`${kind} first`]: Number(index === 0),
    [`${kind} last`]: Number(!after),
    [`${kind} in last syllable`]: Number(inLastSyllable),
    [`${kind} beside its kind`]: [before, after].filter((other) => other && isVowel(other) === isVowel(sound))
      .length,
    [`${kind} word length`]: Math.log(Math.min(sounds.length, 14)),
    stressed: Number(phone.stress === 'primary'),
  };
}

/** How long each phone of a take lasted, beside how long natives take over it. All durations are in frames. */
export class Timing {
  readonly places: Place[];
  readonly durations: number[];
  /** The natural log of each phone's usual duration. */
  readonly usual: number[];
  private readonly excesses: number[];

  constructor(
    private readonly speech: Speech,
    phones: readonly Phone[],
    readonly spans: Span[],
  ) {
    this.places = placesOf(phones, speech.language);
    this.usual = this.places.map(({ sound }, index) => (sound ? this.usualFor(index, sound) : -Infinity));
    // A pause before a stop is its closure: a slow っ is as silent as a pause.
    this.durations = spans.map(({ start, end }, index) =>
      index > 0 && end > start && /^[ptk]/.test(this.places[index].sound) && !phones[index].lead.includes(' ')
        ? end - spans[index - 1].end
        : end - start,
    );
    this.excesses = this.durations.map((frames, index) =>
      frames > 0 ? clamp(Math.log(frames) - this.usual[index], -1, 1.2) : 0,
    );
  }

  /** From the first phone's start to the last one's end. */
  get word(): Span {
    return { start: this.spans[0].start, end: this.spans[this.spans.length - 1].end };
  }

  /** The natural log of how much slower than usual the speaker is, judged by the other phones. */
  private slownessWithout(index: number): number {
    return (sum(this.excesses) - this.excesses[index]) / (this.excesses.length - 0.5);
  }

  /** The natural log of a phone's duration over what `sound` would take there, at the speaker's tempo. */
  excess(index: number, sound: string): number {
    return (
      Math.log(Math.max(1, this.durations[index])) - this.usualFor(index, sound) - this.slownessWithout(index)
    );
  }

  private usualFor(index: number, sound: string): number {
    const { model, language } = this.speech;
    return weigh(model.calibration.languages[language].duration, durationFeatures(this.places[index], sound));
  }
}
