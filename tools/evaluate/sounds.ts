import { join } from 'node:path';

import { SAMPLE_RATE_HZ } from '@/scoring';

import { type PlainFeatures, plainFeatures, plainTotal } from '../bench/plain-recipe';
import { readClip } from '../corpus/corpus';
import { mapWithProgress } from '../progress';
import { percent, printTable } from './report';
import { type Case, pairsOf, passed, ranked, type Scored, scoreLines, type Trial } from './trial';

const HEADER = ['natives pass', 'wrong sounds pass', 'ranked', 'named', 'right / wrong cases'];
const TELEPHONE_VOICES = new Set(['sipx-f', 'asterisk-sonoda']);
const MIN_CONTRAST_CASES = 10;

const heardAt = ({ assessment }: Scored, target = 0): string | undefined => assessment?.phones[target]?.heard;

function measures(results: Scored[]): string[] {
  const [right, wrong] = ['right', 'wrong'].map((kind) => results.filter(({ line }) => line.expect === kind));
  const pairs = pairsOf(results);
  const named = ({ right, wrong }: (typeof pairs)[number]): boolean =>
    heardAt(wrong, wrong.line.target) === wrong.line.said && heardAt(right, right.line.target) === undefined;
  return [
    percent(right, passed),
    percent(wrong, passed),
    percent(pairs, ranked),
    percent(pairs, named),
    `${right.length} / ${wrong.length}`,
  ];
}

/** The plain recipe needs a recording of the word asked for, so it applies only to cases that have one. */
async function scorePlainly(label: string, corpus: string, cases: Case[]): Promise<Scored[]> {
  const known = new Map<string, PlainFeatures>();
  const featuresOf = async (path: string): Promise<PlainFeatures> => {
    const features = known.get(path) ?? plainFeatures(await readClip(join(corpus, path)), SAMPLE_RATE_HZ);
    known.set(path, features);
    return features;
  };
  return mapWithProgress(`${label}, plain recipe`, cases, async (line) => ({
    line,
    total: plainTotal(await featuresOf(line.audio), await featuresOf(line.references?.[0] ?? '')),
  }));
}

/** The contrasts with the most errors of either kind. */
function weakest(results: Scored[]): string {
  const contrasts = new Map<string, number[]>();
  for (const { right, wrong } of pairsOf(results)) {
    const { ipa = '', target = 0, said } = wrong.line;
    const name = [ipa.split(' ')[target], said || '∅'].sort().join('/');
    contrasts.set(name, [...(contrasts.get(name) ?? []), Number(!passed(right)), Number(passed(wrong))]);
  }
  return [...contrasts]
    .filter(([, errors]) => errors.length >= 2 * MIN_CONTRAST_CASES)
    .map(([name, errors]) => ({ name, share: errors.filter(Boolean).length / errors.length }))
    .sort((a, b) => b.share - a.share)
    .slice(0, 5)
    .map(({ name, share }) => `${name} ${Math.round(100 * share)} %`)
    .join(', ');
}

/** Of the phones beside a wrong one, and of the same phones when the word is asked for rightly. */
function neighbourRow(results: Scored[]): string[] {
  const pairs = pairsOf(results).filter(({ wrong }) => wrong.line.said && wrong.assessment);
  return (['right', 'wrong'] as const).map((side) =>
    percent(
      pairs.flatMap((pair) =>
        [-1, 1].flatMap((step) => pair[side].assessment?.phones[(pair.wrong.line.target ?? 0) + step] ?? []),
      ),
      ({ score }) => passed({ total: score }),
    ),
  );
}

export async function measureSounds(trial: Trial): Promise<void> {
  const sets: [string, Scored[]][] = [];
  const rows: string[][] = [];
  for (const [name, cases] of Object.entries(trial.soundCases)) {
    const results = await scoreLines(name, trial, cases);
    sets.push([name, results]);
    rows.push([name, ...measures(results)]);
    if (cases.every(({ references }) => references?.length)) {
      rows.push([
        `${name}, plain MFCC + DTW`,
        ...measures(await scorePlainly(name, trial.corpus, cases)).with(3, '–'),
      ]);
    }
  }
  printTable('Right and wrong sounds', ['set', ...HEADER], rows);

  const clips = new Map(trial.clips.map((clip) => [clip.path, clip]));
  const groupsOf = ({ line }: Scored): string[] => {
    const { sex, speaker = '' } = clips.get(line.audio) ?? {};
    const band = TELEPHONE_VOICES.has(speaker) ? 'telephone band' : 'full band';
    return [
      sex === 'f' ? 'women' : sex === 'm' ? 'men' : 'sex not stated',
      ...(line.language === 'ja' ? [band] : []),
    ];
  };
  const groups = sets.flatMap(([name, results]) =>
    [...new Set(results.flatMap(groupsOf))]
      .sort()
      .map((group) => [
        `${name}, ${group}`,
        ...measures(results.filter((result) => groupsOf(result).includes(group))),
      ]),
  );
  printTable('By group', ['set', ...HEADER], groups);
  printTable(
    'Weakest contrasts, and the phones beside a mistake',
    ['set', 'share of cases judged wrongly', 'neighbours pass: right case', 'wrong case'],
    sets.map(([name, results]) => [name, weakest(results), ...neighbourRow(results)]),
  );
}
