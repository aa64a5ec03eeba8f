import { join } from 'node:path';

import { Option, program } from 'commander';

import { LANGUAGE_CODES } from '@/scoring';

import { type LearnerClip, readJsonLines, readLearnerClips, readNativeClips } from '../corpus/corpus';
import { withCorpus } from '../corpus/corpus-argument';
import { sampleVoices } from '../corpus/spoken-words';
import { isSetAside, isSetAsideLearner } from '../corpus/voices';
import { ScoringAssets } from '../score/assets';
import { measureExampleWords } from './example-words';
import { measureLearners } from './learners';
import { soundCases, transcribeWords } from './made-cases';
import { measureProsody } from './prosody';
import { measureRefusals, measureRobustness } from './robustness';
import { measureSounds } from './sounds';
import type { Case, Trial } from './trial';

const MEASURES = {
  sounds: measureSounds,
  words: measureExampleWords,
  learners: measureLearners,
  prosody: measureProsody,
  robustness: measureRobustness,
  refusals: measureRefusals,
};
const SET_ASIDE_CLIPS = 200;

type Voices = Omit<Trial, 'corpus' | 'assets'>;

function testVoices(corpus: string): Voices {
  const read = <Line>(name: string): Line[] => readJsonLines(join(corpus, 'cases', `${name}.jsonl`));
  return {
    clips: readNativeClips(corpus).filter(({ split }) => split === 'test'),
    learners: read<LearnerClip>('learners'),
    soundCases: Object.fromEntries(
      ['rhyme-test', 'en', 'fr', 'de', 'ja'].map((name) => [name, read<Case>(name)]),
    ),
    prosodyCases: {
      "stress, the corpus's cases": read('stress'),
      "accent, the corpus's cases": read('accent'),
    },
  };
}

function setAsideVoices(corpus: string): Voices {
  const clips = sampleVoices(
    readNativeClips(corpus).filter((clip) => isSetAside(clip) && clip.kind === 'word'),
    SET_ASIDE_CLIPS,
  );
  const words = transcribeWords(corpus, clips);
  return {
    clips,
    learners: readLearnerClips(corpus).filter(isSetAsideLearner),
    soundCases: Object.fromEntries(LANGUAGE_CODES.map((language) => [language, soundCases(words, language)])),
    prosodyCases: {},
  };
}

interface Options {
  only: (keyof typeof MEASURES)[];
  setAside?: string;
}

void withCorpus(program)
  .name('evaluate')
  .description('Measures the scorer on the test voices, which must never be tuned on.')
  .addOption(
    new Option('--only <measures...>').choices(Object.keys(MEASURES)).default(Object.keys(MEASURES), 'all'),
  )
  .option(
    '--set-aside <folder>',
    "for tuning: measure this folder's model on the voices set aside from its training",
  )
  .action(async (corpus: string, { only, setAside }: Options) => {
    const trial = {
      corpus,
      assets: new ScoringAssets(setAside),
      ...(setAside ? setAsideVoices : testVoices)(corpus),
    };
    for (const name of only) await MEASURES[name](trial);
  })
  .parseAsync();
