import type { Word } from '@/catalogue';
import { type PlaybackEnd, playHum } from '@/device';
import { moraeOf } from '@/scoring';
import { storage } from '@/storage';

/** A Japanese word's accent as a melody, which the device's voice cannot be trusted to give. */
export function hum(word: Word): Promise<PlaybackEnd> {
  const { rate, volume } = storage.settings();
  return playHum({ highs: moraeOf(word.phones).map(({ high }) => high), rate, volume });
}
