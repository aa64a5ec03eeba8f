import { renameSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { randomLcg } from 'd3-random';

import { FrontEnd } from '@/scoring/signal/front-end';
import { MEL_BANDS, SAMPLE_RATE_HZ } from '@/scoring/signal/mel-spectrum';
import { resample } from '@/scoring/signal/resampler';

import { echoShare, inRoom, inventRoom, type Random, withNoise, withSilence } from '../audio/degrade';
import { readNoiseOfKind } from '../corpus/corpus';
import { mapWithProgress } from '../progress';

export interface ShardJob {
  corpus: string;
  /** Without an extension. */
  output: string;
  seed: number;
  clips: {
    id: string;
    read: () => Float32Array | Promise<Float32Array>;
    /** The degraded versions written besides the clean one. */
    copies: number;
    sex?: string;
  }[];
}

/** Where a version of a clip lies in the shard, and what was done to it. training/clips.py reads it. */
interface Version {
  start: number;
  hops: number;
  speed: number;
  echoShare: number;
  snrDb: number;
}

const NO_NOISE_DB = 60;
/** Playing a clip faster raises pitch and formants together, as a smaller speaker would. */
const SPEEDS: Record<string, [slowest: number, fastest: number]> = { f: [0.8, 1.2], m: [0.9, 1.25] };
const OTHER_SPEEDS = [0.85, 1.175];
/** Few distinct rates keep the resampler's tables small. */
const SPEED_STEPS = 40;

/** A byte a value: mel power in half decibels above the floor, periodicity in 255ths, then pitch in 64ths of an octave. */
const FLOOR_DB = -85;
const LOWEST_PITCH_HZ = 50;
const HOP_BYTES = MEL_BANDS + 2;

function encodeFeatures(samples: Float32Array): Uint8Array {
  const bytes: number[] = [];
  const frontEnd = new FrontEnd((melPower, { hz, periodicity }) => {
    for (const power of melPower) bytes.push(2 * (10 * Math.log10(power + 1e-20) - FLOOR_DB));
    bytes.push(255 * periodicity, 64 * Math.log2(hz / LOWEST_PITCH_HZ));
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
  const index: Record<string, Version[]> = {};
  let start = 0;
  await mapWithProgress(
    `Features, ${basename(job.output)}`,
    job.clips,
    async ({ id, read, copies, sex = '' }) => {
      const clean = await read();
      index[id] = [];
      const add = (samples: Float32Array, changes: Omit<Version, 'start' | 'hops'>): void => {
        const features = encodeFeatures(samples);
        const hops = features.length / HOP_BYTES;
        chunks.push(features);
        index[id].push({ start, hops, ...changes });
        start += hops;
      };
      add(clean, { speed: 1, echoShare: 0, snrDb: NO_NOISE_DB });
      const [slowest, fastest] = SPEEDS[sex] ?? OTHER_SPEEDS;
      for (let copy = 0; copy < copies; copy++) {
        const speed = Math.round(SPEED_STEPS * (slowest + random() * (fastest - slowest))) / SPEED_STEPS;
        const room = random() < 0.55 && (random() < 0.35 ? pick(rooms, random) : inventRoom(random));
        const snrDb = random() < 0.3 ? 10 + 20 * random() : NO_NOISE_DB;
        let samples = withSilence(
          resample(clean, Math.round(SAMPLE_RATE_HZ * speed), SAMPLE_RATE_HZ),
          0,
          300,
        );
        if (room) samples = inRoom(samples, room);
        if (snrDb < NO_NOISE_DB) samples = withNoise(samples, pick(ambiences, random), snrDb, random);
        add(samples, { speed, echoShare: room ? echoShare(room) : 0, snrDb });
      }
    },
  );
  writeFileSync(`${job.output}.bin`, Buffer.concat(chunks));
  // The index appears last and whole, so its presence marks a finished shard.
  writeFileSync(`${job.output}.part`, JSON.stringify(index));
  renameSync(`${job.output}.part`, `${job.output}.json`);
}
