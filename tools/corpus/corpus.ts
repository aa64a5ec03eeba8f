import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LanguageCode } from '@/scoring';
import { SAMPLE_RATE_HZ } from '@/scoring/signal/mel-spectrum';
import { resample } from '@/scoring/signal/resampler';

import { readAudio } from '../audio/read-audio';

export const DEFAULT_CORPUS = '../shared/corpus';

export interface NativeClip {
  path: string;
  language: LanguageCode;
  text: string;
  reading: string;
  kind: 'word' | 'sentence';
  speaker: string;
  sex: 'f' | 'm' | '';
  accent: string;
  split: 'train' | 'test';
  seconds: string;
  licence: string;
  credit: string;
  origin: string;
}

export interface NoiseClip {
  path: string;
  kind: 'event' | 'ambience' | 'room';
}

export interface LearnerClip {
  audio: string;
  speaker: string;
  language: LanguageCode;
  ipa: string;
  /** The experts' mean, 0–10. */
  accuracy: number;
  /** The experts' mean for each phone, 0–2. */
  phoneAccuracy: number[];
  words: { text: string; phones: number }[];
}

export const readLines = (path: string): string[] => readFileSync(path, 'utf8').split('\n').filter(Boolean);

export const readJsonLines = <Row>(path: string): Row[] =>
  readLines(path).map((line) => JSON.parse(line) as Row);

function readTable<Row>(path: string): Row[] {
  const [header, ...rows] = readLines(path).map((line) => line.split('\t'));
  return rows.map((cells) => Object.fromEntries(header.map((name, i) => [name, cells[i]])) as Row);
}

/** These have a consonant's name as their text, such as "Eff", and hold only its sound. */
const isMislabelled = ({ speaker, text }: NativeClip): boolean =>
  speaker === 'klettres-de' && /^[A-Z]./.test(text);

export const readNativeClips = (corpus: string): NativeClip[] =>
  readTable<NativeClip>(join(corpus, 'native.tsv')).filter((clip) => !isMislabelled(clip));
export const readNoiseClips = (corpus: string): NoiseClip[] => readTable(join(corpus, 'noise.tsv'));
export const readLearnerClips = (corpus: string): LearnerClip[] =>
  readJsonLines(join(corpus, 'learners.jsonl'));

/** A clip at 16 kHz. */
export async function readClip(path: string): Promise<Float32Array> {
  const { samples, sampleRateHz } = await readAudio(path);
  return sampleRateHz === SAMPLE_RATE_HZ ? samples : resample(samples, sampleRateHz, SAMPLE_RATE_HZ);
}

export function readNoiseOfKind(corpus: string, kind: NoiseClip['kind']): Promise<Float32Array[]> {
  const clips = readNoiseClips(corpus).filter((clip) => clip.kind === kind);
  return Promise.all(clips.map((clip) => readClip(join(corpus, clip.path))));
}

/** A third of the barks, sneezes and tunes are kept from training, to measure refusals on. */
export const isHeldOutEvent = ({ kind, path }: NoiseClip): boolean =>
  kind === 'event' && /-[136]\.opus$/.test(path) && !/(guit-e|loop-[at]|ambi-p|perc-)/.test(path);
