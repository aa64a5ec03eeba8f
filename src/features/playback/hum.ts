import type { Word } from '@/catalogue';
import { type PlaybackEnd, playHum } from '@/device';
import { moraeOf } from '@/scoring';
import { storage } from '@/storage';

/**
 * A Japanese word's accent as a melody, which the device's voice cannot be trusted to give.
 * `pace` multiplies the learner's speech rate. Meanwhile `usePlaying()` gives the word's id.
 */
export function hum(word: Word, pace = 1): Promise<PlaybackEnd> {
  const { rate, volume } = storage.settings();
  return playHum({
    highs: moraeOf(word.phones).map(({ high }) => high),
    rate: rate * pace,
    volume,
    key: word.id,
  });
}
