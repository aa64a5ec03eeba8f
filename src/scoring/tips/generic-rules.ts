import { PASS_SCORE } from '../assessment/scale';
import type { ScoreComponent, TipRule } from '../types';

const rule = (name: string, component: ScoreComponent, text: string): TipRule => ({
  id: `generic.${name}`,
  symbolId: null,
  component,
  threshold: PASS_SCORE,
  text,
});

/** The advice that serves when the catalogue has nothing more specific. */
export const GENERIC = {
  praise: rule('praise', 'sound', 'Great — keep it up'),
  close: rule(
    'close',
    'sound',
    'Clear, and nearly there. Listen once more and copy the word as closely as you can.',
  ),
  sound: rule(
    'sound',
    'sound',
    'Listen again, then say the word slowly and hold your mouth in shape for each sound.',
  ),
  dropped: rule('dropped', 'sound', 'Slow down, and give every sound of the word its moment.'),
  added: rule('added', 'sound', 'Go straight from one sound to the next, and stop cleanly at the end.'),
  'other-word': rule(
    'other-word',
    'sound',
    'That sounded like a different word. Listen to it, then say only that word.',
  ),
  whispered: rule(
    'whispered',
    'pitch',
    'That sounded whispered. Use your normal speaking voice, so that its pitch can be heard.',
  ),
  hazy: rule(
    'hazy',
    'sound',
    'Echo or noise made this hard to judge. Hold the phone closer, or find a quieter place.',
  ),
  slow: rule('slow', 'length', 'That was slower than native speakers say it. Try it in one smooth breath.'),
  fast: rule('fast', 'length', 'That was quicker than native speakers say it. Give the vowels more time.'),
  'too-short': rule('too-short', 'length', 'Hold it for about twice as long as a short one.'),
  'too-long': rule('too-long', 'length', 'Keep it brief and move straight on.'),
  stress: rule(
    'stress',
    'pitch',
    'Make the syllable after the stress mark longer, louder and higher than the others.',
  ),
  accent: rule(
    'accent',
    'pitch',
    'Hum the melody first, then put the word on it. Change only the pitch, not the loudness.',
  ),
  good: rule('good', 'sound', 'This sound was clear.'),
};
