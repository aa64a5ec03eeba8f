import { type FileHandle, open } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { decodeChunked } from 'audio-decode';
import audioType from 'audio-type';

import { SampleBuffer } from '@/scoring/signal/sample-buffer';

import { describeError } from '../describe-error';

export interface Audio {
  /** Mono. */
  samples: Float32Array;
  sampleRateHz: number;
}

type Format = Parameters<typeof decodeChunked>[1];

/** Small, because a few kilobytes of compressed silence hold minutes. */
const CHUNK_BYTES = 1 << 14;
const MIN_RATE_HZ = 4000;
const MAX_RATE_HZ = 384_000;

/** The file was read, but is not a recording that can be used. */
class UnusableAudio extends Error {}

function checkDuration(seconds: number, maxSeconds: number): void {
  if (seconds > maxSeconds) throw new UnusableAudio(`it is longer than ${maxSeconds} seconds`);
}

async function formatOf(file: FileHandle): Promise<Format> {
  const { buffer, bytesRead } = await file.read(new Uint8Array(CHUNK_BYTES), 0, CHUNK_BYTES, 0);
  if (bytesRead === 0) throw new UnusableAudio('the file is empty');
  const format = audioType(buffer.slice(0, bytesRead));
  if (!format)
    throw new UnusableAudio('it is not audio in a known format (WAV, MP3, FLAC, Ogg, Opus or M4A)');
  return format as Format;
}

/** An M4A's index may come last, so it decodes only as a whole: its header has to tell its length. */
async function readWholeM4a(file: FileHandle, maxSeconds: number): Promise<Readable> {
  const { parseBuffer } = await import('music-metadata');
  const bytes = await file.readFile();
  const { format } = await parseBuffer(bytes, 'audio/mp4', { skipCovers: true });
  checkDuration(format.duration ?? 0, maxSeconds);
  return Readable.from([bytes]);
}

/** Mixing would weaken a voice that is on one channel only, and cancel one that is out of phase. */
function loudestOf(channels: SampleBuffer[]): Float32Array {
  const energies = channels.map((channel) => channel.view().reduce((sum, value) => sum + value * value, 0));
  if (!energies.every(Number.isFinite)) throw new UnusableAudio('it is damaged (a sample is not a number)');
  return channels[energies.indexOf(Math.max(...energies))].view();
}

async function decodeFile(file: FileHandle, maxSeconds: number): Promise<Audio> {
  const format = await formatOf(file);
  const source =
    format === 'm4a'
      ? await readWholeM4a(file, maxSeconds)
      : file.createReadStream({ highWaterMark: CHUNK_BYTES, autoClose: false });

  const channels: SampleBuffer[] = [];
  let sampleRateHz = 0;
  // The decoder counts on `slice` to copy, which a Buffer's does not.
  const chunks = source.map((chunk: Buffer) => new Uint8Array(chunk));
  for await (const { channelData, sampleRate } of decodeChunked(chunks, format)) {
    sampleRateHz = sampleRate;
    if (!(sampleRateHz >= MIN_RATE_HZ && sampleRateHz <= MAX_RATE_HZ)) {
      throw new UnusableAudio(`its sample rate, ${sampleRateHz} Hz, is not one for speech`);
    }
    // The decoder gives one channel for as long as two are alike.
    while (channels.length < channelData.length) {
      const added = new SampleBuffer();
      if (channels.length > 0) added.append(channels[0].view());
      channels.push(added);
    }
    channels.forEach((channel, index) => channel.append(channelData[index] ?? channelData[0]));
    checkDuration(channels[0].length / sampleRateHz, maxSeconds);
  }
  if (channels.length === 0) throw new UnusableAudio('it holds no sound, or is damaged');
  return { samples: loudestOf(channels), sampleRateHz };
}

function causeOf(error: unknown): string {
  const isExplained = error instanceof UnusableAudio || (error instanceof Error && 'syscall' in error);
  return isExplained ? describeError(error) : `it is damaged or unsupported (${describeError(error)})`;
}

/** Stops as soon as a recording proves longer than `maxSeconds`. Rejects with a sentence for a person. */
export async function readAudio(path: string, maxSeconds = Infinity): Promise<Audio> {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    return await decodeFile(file, maxSeconds);
  } catch (error) {
    throw new Error(`cannot use ${path}: ${causeOf(error)}`, { cause: error });
  } finally {
    await file?.close();
  }
}
