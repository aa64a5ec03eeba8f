import { join } from 'node:path';

import { analyseTake, parseTranscription, type PhoneModel, SAMPLE_RATE_HZ } from '@/scoring';
import { hear } from '@/scoring/assessment/hearing';
import { ratingFeatures } from '@/scoring/assessment/sentence';
import type { Weights } from '@/scoring/model/calibration';

import { readClip, readLearnerClips } from '../corpus/corpus';
import { isSetAsideLearner } from '../corpus/voices';
import { mapWithProgress } from '../progress';
import { type Choice, fitChoices } from './fit';

const BEST_RATING = 2;

/** The log odds that an expert marks a learner's phone down. `model` needs the rest of its calibration. */
export async function fitRatings(corpus: string, model: PhoneModel): Promise<Weights> {
  const learners = readLearnerClips(corpus).filter(isSetAsideLearner);
  const choices = await mapWithProgress(
    'Ratings',
    learners,
    async ({ audio, language, ipa, phoneAccuracy }) => {
      const { speech } = analyseTake(model, language, await readClip(join(corpus, audio)), SAMPLE_RATE_HZ);
      if (speech.isErr()) return [];
      const phones = parseTranscription(ipa, language)._unsafeUnwrap();
      const hearing = hear(speech.value, { language, phones, references: [] });
      return ratingFeatures(speech.value, hearing).flatMap((features, index): Choice[] => {
        const [options, good] = [[{}, features], phoneAccuracy[index] / BEST_RATING];
        return [
          { options, right: [true, false], weight: good },
          { options, right: [false, true], weight: 1 - good },
        ];
      });
    },
  );
  return fitChoices(choices.flat(), () => 1);
}
