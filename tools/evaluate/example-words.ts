import { randomInt, randomLcg } from 'd3-random';
import { distance } from 'fastest-levenshtein';

import { catalogueOf, findWord, type Word } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import type { NativeClip } from '../corpus/corpus';
import { percent, printTable } from './report';
import { type Case, passed, scoreLines, type Trial } from './trial';

const OTHERS_PER_CLIP = 5;

const spelt = ({ phones }: Word): string => phones.map(({ ipa }) => ipa).join('');

function exampleSaidIn({ text, reading, language }: NativeClip): Word | undefined {
  // Japanese numerals are written in digits, so their reading is what matches.
  const word = findWord(text, language) ?? (/^\d+$/.test(text) ? findWord(reading, language) : undefined);
  const isNumeral = (candidate: Word): boolean => /^[一二三四五六七八九十百千]+$/.test(candidate.text);
  return word && (language !== 'ja' || (word.reading === reading && (word.text === text || isNumeral(word))))
    ? word
    : undefined;
}

/** The learners' path: the app's own words, by `text`, against the shipped references. */
export async function measureExampleWords(trial: Trial): Promise<void> {
  const rows: (string | number)[][] = [];
  for (const language of LANGUAGE_CODES) {
    const { words } = catalogueOf(language);
    const draw = randomInt.source(randomLcg(1))(words.length);
    const cases = trial.clips.flatMap((clip): Case[] => {
      const word = clip.language === language && exampleSaidIn(clip);
      if (!word) return [];
      const others = Array.from({ length: OTHERS_PER_CLIP }, () => words[draw()]).filter(
        (other) => distance(spelt(other), spelt(word)) > 1,
      );
      return [word, ...others].map(({ text }, rank) => ({
        audio: clip.path,
        language,
        text,
        expect: rank === 0 ? 'right' : 'wrong',
      }));
    });
    const results = await scoreLines(`Example words, ${language}`, trial, cases);
    const [right, other] = ['right', 'wrong'].map((kind) =>
      results.filter(({ line }) => line.expect === kind),
    );
    const toldSo = percent(other, ({ assessment }) => assessment?.faults[0]?.kind === 'other-word');
    const median = right.map(({ total }) => total).sort((a, b) => a - b)[right.length >> 1] ?? '–';
    rows.push([
      language,
      percent(right, passed),
      median,
      percent(other, passed),
      toldSo,
      `${right.length} / ${other.length}`,
    ]);
  }
  printTable(
    'Example words, by text',
    ['language', 'natives pass', 'median total', 'another word passes', 'is told so', 'cases'],
    rows,
  );
}
