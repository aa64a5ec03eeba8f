import { join } from 'node:path';

import { randomLcg } from 'd3-random';

import { catalogueOf, promptFor } from '@/catalogue';
import {
  analyseTake,
  assess,
  LANGUAGE_CODES,
  parseTranscription,
  type Prompt,
  SAMPLE_RATE_HZ,
} from '@/scoring';
import { mean } from '@/scoring/numbers';

import { hum } from '../audio/hum';
import { inRoom, throughThinMicrophone, withGain, withNoise, withSilence } from '../audio/degrade';
import { isHeldOutEvent, readClip, readNoiseClips, readNoiseOfKind } from '../corpus/corpus';
import { mapWithProgress } from '../progress';
import { percent, printTable } from './report';
import type { Trial } from './trial';

const CASES_PER_SET = 70;
const NOISE_TAKE_SAMPLES = 1.5 * SAMPLE_RATE_HZ;
const HUMS = 12;

/** Null for a refusal. */
const totalOf = ({ assets }: Trial, samples: Float32Array, prompt: Prompt): number | null =>
  assess(analyseTake(assets.model(), prompt.language, samples, SAMPLE_RATE_HZ), prompt).match(
    ({ total }) => total,
    () => null,
  );

/** How far the total of a native's take moves when only the recording changes. */
export async function measureRobustness(trial: Trial): Promise<void> {
  const random = randomLcg(1);
  const rooms = await readNoiseOfKind(trial.corpus, 'room');
  const ambiences = await readNoiseOfKind(trial.corpus, 'ambience');
  const changes: Record<string, (samples: Float32Array, index: number) => Float32Array> = {
    '12 dB quieter': (samples) => withGain(samples, -12),
    'a second of silence on each side': (samples) => withSilence(samples, 1000, 1000),
    'in a room': (samples, index) => inRoom(withSilence(samples, 0, 300), rooms[index % rooms.length]),
    'noise at 15 dB SNR': (samples, index) =>
      withNoise(samples, ambiences[index % ambiences.length], 15, random),
    'a thin microphone': throughThinMicrophone,
  };
  const cases = Object.values(trial.soundCases).flatMap((set) => {
    const right = set.filter(({ expect }) => expect === 'right');
    return right.filter((_, index) => index % Math.ceil(right.length / CASES_PER_SET) === 0);
  });
  const totals = await mapWithProgress(
    'Robustness',
    [...cases.entries()],
    async ([index, { audio, language, ipa = '', target = 0 }]) => {
      const samples = await readClip(join(trial.corpus, audio));
      const phones = parseTranscription(ipa, language)._unsafeUnwrap();
      const prompt: Prompt = {
        language,
        phones,
        focus: { feature: 'sound', index: target, count: 1 },
        references: [],
      };
      return [samples, ...Object.values(changes).map((change) => change(samples, index))].map((take) =>
        totalOf(trial, take, prompt),
      );
    },
  );
  const rows = Object.keys(changes).map((name, change) => {
    const moves = totals.flatMap(([clean, ...changed]) => {
      const after = changed[change];
      return clean === null || after === null ? [] : [after - clean];
    });
    return [
      name,
      mean(moves.map(Math.abs)).toFixed(1),
      mean(moves).toFixed(1),
      percent(totals, (row) => row[change + 1] === null),
    ];
  });
  printTable(
    `The same takes, recorded otherwise (${cases.length})`,
    ['change', 'mean size of the change in total', 'mean change', 'refused'],
    rows,
  );
}

/** The loudest second and a half, at a level that passes the gate. */
function loudestPart(samples: Float32Array): Float32Array {
  const peakAt = samples.reduce(
    (best, sample, i) => (Math.abs(sample) > Math.abs(samples[best]) ? i : best),
    0,
  );
  const start = Math.max(0, peakAt - NOISE_TAKE_SAMPLES / 2);
  return samples
    .slice(start, start + NOISE_TAKE_SAMPLES)
    .map((sample) => (0.7 * sample) / Math.abs(samples[peakAt]));
}

export async function measureRefusals(trial: Trial): Promise<void> {
  const { corpus, assets } = trial;
  const events = readNoiseClips(corpus).filter(isHeldOutEvent);
  const sounds = {
    'barks, sneezes, rain, music and the like': await Promise.all(
      events.map(async ({ path }) => loudestPart(await readClip(join(corpus, path)))),
    ),
    'generated humming': Array.from({ length: HUMS }, (_, seed) => hum(randomLcg(seed / HUMS))),
  };
  const rows = Object.entries(sounds).map(([name, takes]) => {
    const totals = takes.flatMap((samples, index) =>
      LANGUAGE_CODES.map((language) =>
        totalOf(trial, samples, promptFor(catalogueOf(language).symbols[index].examples[0], [])),
      ),
    );
    return [
      name,
      percent(totals, (total) => total === null),
      Math.max(0, ...totals.map((total) => total ?? 0)),
      totals.length,
    ];
  });
  const refused = await mapWithProgress('Refusals', trial.clips, async ({ path, language }) =>
    analyseTake(assets.model(), language, await readClip(join(corpus, path)), SAMPLE_RATE_HZ).speech.isErr(),
  );
  printTable(
    'Refusals',
    ['sound', 'refused', 'highest total', 'takes'],
    [...rows, ['speech', percent(refused, Boolean), '', refused.length]],
  );
}
