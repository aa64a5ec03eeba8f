import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { randomLcg } from 'd3-random';

import { INVENTORY, LANGUAGE_CODES } from '@/scoring';
import { range } from '@/scoring/numbers';
import { soundsOf } from '@/scoring/phonetics/sounds';

import { hum } from '../audio/hum';
import { tones } from '../audio/tones';
import {
  type NativeClip,
  readClip,
  readLearnerClips,
  readNativeClips,
  readNoiseClips,
} from '../corpus/corpus';
import { transcribe } from '../corpus/lexicon/transcribe';
import {
  learnerTrainingClips,
  nativeTrainingClip,
  noiseTrainingClips,
  notSpeech,
  type TrainingClip,
} from './clip-list';
import { type ShardJob, writeFeatureShard } from './feature-shard';
import { kokoroClips } from './kokoro';
import { synthesiseWords } from './synthetic-speech';

const CORPUS_SHARDS = 4;
const HUMS = 150;
const PLENTIFUL_SECONDS = 3600;

/** The less there is of a voice or a language, the more degraded copies it gets. */
function corpusClips(corpus: string, native: NativeClip[]): ShardJob['clips'] {
  const seconds = new Map<string, number>();
  for (const clip of native)
    seconds.set(clip.speaker, (seconds.get(clip.speaker) ?? 0) + Number(clip.seconds));
  const copiesOf = ({ speaker, language, kind }: NativeClip): number => {
    if ((seconds.get(speaker) ?? 0) > PLENTIFUL_SECONDS) return language === 'en' ? 1 : 2;
    if (language !== 'en') return 4;
    return kind === 'sentence' ? 1 : 2;
  };
  return [
    ...native.map((clip) => ({ id: clip.path, copies: copiesOf(clip), sex: clip.sex })),
    ...readLearnerClips(corpus).map((clip) => ({ id: clip.audio, copies: 1 })),
    ...readNoiseClips(corpus)
      .filter((clip) => clip.kind !== 'room')
      .map((clip) => ({ id: clip.path, copies: 2 })),
  ].map((clip) => ({ ...clip, read: () => readClip(join(corpus, clip.id)) }));
}

function writeClipList(folder: string, clips: TrainingClip[]): void {
  const sounds = Object.fromEntries(LANGUAGE_CODES.map((language) => [language, soundsOf(language)]));
  const vowels = LANGUAGE_CODES.flatMap((language) => INVENTORY[language].vowels);
  writeFileSync(join(folder, 'clips.json'), JSON.stringify({ sounds, vowels, clips }));
}

/** Writes what the trainer reads: clips.json and the front end's features. Finished shards are kept. */
export async function prepareTrainingData(corpus: string, folder: string): Promise<void> {
  mkdirSync(join(folder, 'features'), { recursive: true });
  const native = readNativeClips(corpus).filter((clip) => clip.split === 'train');
  const synthetic = synthesiseWords(native, join(folder, 'espeak'));
  const spoken = [...native, ...synthetic];
  const clips = transcribe(corpus, spoken).flatMap((transcript, index): TrainingClip[] => {
    if (!transcript) return [];
    const clip = nativeTrainingClip(spoken[index], transcript);
    return [index < native.length ? clip : { ...clip, kind: 'synthetic' }];
  });
  clips.push(...learnerTrainingClips(readLearnerClips(corpus)), ...noiseTrainingClips(corpus));
  const hums = range(0, HUMS).map((number) => ({
    id: `hum-${number}`,
    read: () => (number % 3 ? tones : hum)(randomLcg(1000 + 7919 * number)),
    copies: 1,
  }));
  clips.push(...hums.map(({ id }) => notSpeech(id, 'event')));
  writeClipList(folder, clips);
  const kokoro = kokoroClips(folder);
  writeClipList(folder, [...clips, ...kokoro]);

  const all = corpusClips(corpus, native);
  const shards = Array.from({ length: CORPUS_SHARDS }, (_, shard) => ({
    name: `corpus-${shard}`,
    clips: all.filter((_, index) => index % CORPUS_SHARDS === shard),
  }));
  shards.push({
    name: 'espeak',
    clips: synthetic.map(({ path }) => ({ id: path, read: () => readClip(path), copies: 0 })),
  });
  shards.push({
    name: 'kokoro',
    clips: kokoro.map(({ id }) => ({ id, read: () => readClip(id), copies: 3 })),
  });
  shards.push({ name: 'hums', clips: hums });
  for (const [index, shard] of shards.entries()) {
    const output = join(folder, 'features', shard.name);
    if (!existsSync(`${output}.json`))
      await writeFeatureShard({ corpus, output, seed: index + 1, clips: shard.clips });
  }
}
