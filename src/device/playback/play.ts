import { SAMPLE_RATE_HZ } from '@/scoring';
import { playInTurn, type Playable, type PlaybackEnd } from '../audio/turns';
import { excerptOf, type Clip, type Excerpt } from './clip';
import { humOf } from './hum';
import { decodeClip, sound } from './output';

/** An output that a call has taken away never reports its end. */
const OVERRUN_MS = 3000;

function play(request: Playable & Excerpt, load: () => Clip | Promise<Clip>): Promise<PlaybackEnd> {
  return playInTurn(request.key, async (end) => {
    const clip = excerptOf(await load(), request);
    if (end.isSet || clip.samples.length === 0) return end.set('finished');
    void end.within((1000 * clip.samples.length) / clip.sampleRateHz + OVERRUN_MS, 'failed');
    await sound(clip, end);
  });
}

/** Plays a take at 16 kHz, or the part of it between `startMs` and `endMs`. */
export function playSamples(request: Playable & Excerpt & { samples: Float32Array }): Promise<PlaybackEnd> {
  return play(request, () => ({ samples: request.samples, sampleRateHz: SAMPLE_RATE_HZ }));
}

/** Hums a Japanese accent pattern: one entry of `highs` for each mora. */
export function playHum(
  request: Playable & { highs: readonly boolean[]; rate?: number; volume?: number },
): Promise<PlaybackEnd> {
  return play(request, () => humOf(request.highs, request.rate ?? 1));
}

/** Plays the WAV, MP3 or FLAC file that `read` gives. */
export function playEncoded(
  request: Playable & Excerpt & { read: () => Promise<Uint8Array> },
): Promise<PlaybackEnd> {
  return play(request, async () => decodeClip((await request.read()).slice().buffer));
}
