import type { Features } from '../model/calibration';
import { clamp, mean, range } from '../numbers';
import { withoutLength } from '../phonetics/inventory';
import type { Speech } from '../speech';
import type { Hearing } from './hearing';

/** A sentence shows how well its speaker speaks, and so how likely a doubtful sound is to be wrong. A word does not. */

const LONGEST_WORD = 8;
const SHORTEST_SENTENCE = 12;
const NEARBY_PHONES = 3;

/** From 0 for a word to 1 for a sentence. */
export const sentenceShare = (phoneCount: number): number =>
  clamp((phoneCount - LONGEST_WORD) / (SHORTEST_SENTENCE - LONGEST_WORD), 0, 1);

/** How far each phone's frames fall short of the model's best guess at them. */
function shortfalls({ model, language, frames, bestLogits }: Speech, { timing }: Hearing): number[] {
  return timing.places.map(({ sound, index }) => {
    const quality = model.languages[language].qualities.indexOf(withoutLength(sound));
    const { start, end } = timing.spans[index];
    const gapAt = (frame: number): number =>
      bestLogits[frame] - Math.max(frames[1 + 2 * quality][frame], frames[2 + 2 * quality][frame]);
    return quality < 0 ? 0 : Math.log1p(mean(range(start, end).map(gapAt)));
  });
}

/** For each phone of a sentence, the signs that a teacher would mark it down. */
export function ratingFeatures(speech: Speech, hearing: Hearing): Features[] {
  const gaps = shortfalls(speech, hearing);
  const around = (index: number, reach: number): number =>
    mean([...gaps.slice(Math.max(0, index - reach), index), ...gaps.slice(index + 1, index + 1 + reach)]);
  return hearing.phones.map(({ doubt, heard }, index) => ({
    any: 1,
    doubt: Math.asinh(doubt / 3),
    dropped: Number(heard === '' && doubt > 0),
    shortfall: gaps[index],
    'shortfall beside': around(index, 1),
    'shortfall nearby': around(index, NEARBY_PHONES),
    misfit: Math.log(Math.max(0, hearing.misfit) + 0.5),
  }));
}
