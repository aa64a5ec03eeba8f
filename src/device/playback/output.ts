import { AudioContext, decodeAudioData } from 'react-native-audio-api';
import type { Latch } from '../audio/latch';
import { prepareToPlay } from '../audio/session';
import type { PlaybackEnd } from '../audio/turns';
import { type Clip, DECODING_RATE_HZ } from './clip';

// This library plays a buffer at its context's rate, whatever its own, and a context is slow to make.
const contexts = new Map<number, AudioContext>();

/** Starts a clip and stops it when `end` is set. `samples` must fill its buffer: the library ignores views. */
export async function sound({ samples, sampleRateHz }: Clip, end: Latch<PlaybackEnd>): Promise<void> {
  await prepareToPlay();
  const context = contexts.get(sampleRateHz) ?? new AudioContext({ sampleRate: sampleRateHz });
  contexts.set(sampleRateHz, context);

  const buffer = context.createBuffer(1, samples.length, sampleRateHz);
  buffer.copyToChannel(samples as Float32Array<ArrayBuffer>, 0);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.onEnded = () => end.set('finished');
  source.connect(context.destination);
  await context.resume();
  source.start();

  await end.promise;
  source.onEnded = null;
  source.stop();
  source.disconnect();
  // A running context would hold the audio engine while the session changes for a take.
  await context.suspend();
}

/** WAV, MP3 or FLAC. */
export async function decodeClip(file: ArrayBuffer): Promise<Clip> {
  const buffer = await decodeAudioData(file, DECODING_RATE_HZ);
  return { samples: buffer.getChannelData(0), sampleRateHz: buffer.sampleRate };
}
