import type { Latch } from '../audio/latch';
import type { PlaybackEnd } from '../audio/turns';
import { type Clip, DECODING_RATE_HZ } from './clip';

/** Starts a clip and stops it when `end` is set. */
export async function sound({ samples, sampleRateHz }: Clip, end: Latch<PlaybackEnd>): Promise<void> {
  // At the clip's own rate, since a source node resamples far more crudely than the output does.
  const context = new AudioContext({ sampleRate: sampleRateHz });
  const buffer = context.createBuffer(1, samples.length, sampleRateHz);
  buffer.getChannelData(0).set(samples);
  const source = new AudioBufferSourceNode(context, { buffer });
  // The last samples are still on their way to the loudspeaker when the source ends.
  source.onended = () => setTimeout(() => end.set('finished'), 1000 * context.outputLatency);
  source.connect(context.destination);
  source.start();

  await end.promise;
  await context.close();
}

export async function decodeClip(file: ArrayBuffer): Promise<Clip> {
  const buffer = await new OfflineAudioContext(1, 1, DECODING_RATE_HZ).decodeAudioData(file);
  return { samples: buffer.getChannelData(0), sampleRateHz: buffer.sampleRate };
}
