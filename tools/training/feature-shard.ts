import { renameSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { randomLcg } from 'd3-random';

import { FrontEnd } from '@/scoring/signal/front-end';
import { MEL_BANDS, SAMPLE_RATE_HZ } from '@/scoring/signal/mel-spectrum';
import { resample } from '@/scoring/signal/resampler';

import { inRoom, inventRoom, type Random, withNoise, withSilence } from '../audio/degrade';
import { readNoiseOfKind } from '../corpus/corpus';
import { mapWithProgress } from '../progress';

export interface ShardJob {
  corpus: string;
  /** Without an extension. */
  output: string;
  seed: number;
  /** `copies` counts the degraded versions written besides the clean one. */
  clips: { id: string; read: () => Float32Array | Promise<Float32Array>; copies: number }[];
}

/** A byte a value: mel power in half decibels above this, and periodicity in 255ths. */
const FLOOR_DB = -85;

function encodeFeatures(samples: Float32Array): Uint8Array {
  const bytes: number[] = [];
  const frontEnd = new FrontEnd((melPower, periodicity) => {
    for (const power of melPower) bytes.push(2 * (10 * Math.log10(power + 1e-20) - FLOOR_DB));
    bytes.push(255 * periodicity);
  });
  frontEnd.push(samples, SAMPLE_RATE_HZ);
  frontEnd.finish();
  return new Uint8Array(Uint8ClampedArray.from(bytes).buffer);
}

const pick = <Item>(items: Item[], random: Random): Item => items[Math.floor(random() * items.length)];

/** Writes the front end's output for each clip: clean, then as other voices in other rooms. */
export async function writeFeatureShard(job: ShardJob): Promise<void> {
  const random = randomLcg(job.seed);
  const rooms = await readNoiseOfKind(job.corpus, 'room');
  const ambiences = await readNoiseOfKind(job.corpus, 'ambience');
  const chunks: Uint8Array[] = [];
  const index: Record<string, { start: number; hops: number; speed: number }[]> = {};
  let start = 0;
  await mapWithProgress(`Features, ${basename(job.output)}`, job.clips, async ({ id, read, copies }) => {
    const clean = await read();
    index[id] = [];
    for (let copy = 0; copy <= copies; copy++) {
      // Playing a clip faster raises pitch and formants together, as a smaller speaker would.
      const speed = copy === 0 ? 1 : (34 + Math.floor(random() * 16)) / 40;
      let samples = clean;
      if (copy > 0) {
        samples = withSilence(resample(clean, Math.round(SAMPLE_RATE_HZ * speed), SAMPLE_RATE_HZ), 0, 200);
        if (random() < 0.6)
          samples = inRoom(samples, random() < 0.35 ? pick(rooms, random) : inventRoom(random));
        if (random() < 0.3) samples = withNoise(samples, pick(ambiences, random), 10 + 20 * random(), random);
      }
      const features = encodeFeatures(samples);
      const hops = features.length / (MEL_BANDS + 1);
      chunks.push(features);
      index[id].push({ start, hops, speed });
      start += hops;
    }
  });
  writeFileSync(`${job.output}.bin`, Buffer.concat(chunks));
  // The index appears last and whole, so its presence marks a finished shard.
  writeFileSync(`${job.output}.part`, JSON.stringify(index));
  renameSync(`${job.output}.part`, `${job.output}.json`);
}
