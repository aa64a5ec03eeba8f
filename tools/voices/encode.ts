import { createMp3Encoder } from 'wasm-media-encoders';

import { excerptOf } from '@/device/playback/clip';

import type { Located } from './supplier';

const encoder = createMp3Encoder();

/** The word alone, as an MP3: the compressed format that the phone's player and every browser decode. */
export async function encodeWord({ audio, startMs, endMs }: Located): Promise<Uint8Array> {
  const { samples, sampleRateHz } = excerptOf(audio, { startMs, endMs });
  if (samples.length === 0) throw new Error('the word is listed beyond its end');
  const mp3 = await encoder;
  mp3.configure({ channels: 1, sampleRate: sampleRateHz, outputSampleRate: 24_000, bitrate: 48 });
  // The encoder reuses its buffer, so the first part is copied before the second is made.
  return Buffer.concat([mp3.encode([samples]).slice(), mp3.finalize()]);
}
