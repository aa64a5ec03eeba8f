import { isVowel, PRAISE_SCORE } from '@/scoring';

import { accentCases, addedAndDroppedCases, lengthCases, stressCases, transcribeWords } from './made-cases';
import { percent, printTable } from './report';
import { type Case, pairsOf, passed, ranked, scoreLines, type Trial } from './trial';

/** Length, stress and accent, and sounds added or dropped. */
export async function measureProsody(trial: Trial): Promise<void> {
  const words = transcribeWords(trial.corpus, trial.clips);
  const lengths = lengthCases(words);
  const stresses = stressCases(words);
  const atVowel = ({ ipa = '', target = 0 }: Case): boolean => isVowel(ipa.split(' ')[target]);
  const sets: Record<string, Case[]> = {
    'vowel length, de': lengths.filter(({ language }) => language === 'de'),
    'vowel length, ja': lengths.filter((line) => line.language === 'ja' && atVowel(line)),
    'consonant length, ja': lengths.filter((line) => line.language === 'ja' && !atVowel(line)),
    'stress, en': stresses.filter(({ language }) => language === 'en'),
    'stress, de': stresses.filter(({ language }) => language === 'de'),
    'accent, ja': accentCases(words),
    ...trial.prosodyCases,
  };
  const rows: (string | number)[][] = [];
  for (const [name, cases] of Object.entries(sets)) {
    const results = await scoreLines(name, trial, cases);
    const [right, wrong] = ['right', 'wrong'].map((kind) =>
      results.filter(({ line }) => line.expect === kind),
    );
    rows.push([
      name,
      percent(pairsOf(results), ranked),
      percent(right, passed),
      percent(wrong, passed),
      `${right.length} / ${wrong.length}`,
    ]);
  }
  printTable(
    'Length, stress and accent',
    ['set', 'ranked', 'natives pass', 'wrong ones pass', 'right / wrong cases'],
    rows,
  );

  const praised: (string | number)[][] = [];
  for (const [name, cases] of Object.entries(addedAndDroppedCases(words))) {
    const results = await scoreLines(`A sound ${name}`, trial, cases);
    praised.push([name, percent(results, ({ total }) => total >= PRAISE_SCORE), cases.length]);
  }
  printTable(
    'A last sound added or dropped, while the first is practised',
    ['sound', 'praised', 'cases'],
    praised,
  );
}
