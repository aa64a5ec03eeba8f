import { type LanguageCode, type PhoneModel, withoutLength } from '@/scoring';
import { foreignLead } from '@/scoring/assessment/evidence';
import { alignWord } from '@/scoring/assessment/hearing';
import type { Weights } from '@/scoring/model/calibration';
import { quantile } from '@/scoring/numbers';

import type { SpokenClip } from '../corpus/spoken-words';

const NATIVE_SHARE = 0.97;
/** The calibration has few voices, so other natives are given this much more room. */
const MARGIN = 0.06;
const LEAST_LEAD = 0.08;

/** For each sound that learners replace with a foreign one, the most that natives' own seems like it. */
export function measureForeignLeads(
  model: PhoneModel,
  language: LanguageCode,
  clips: SpokenClip[],
): Record<string, Weights> {
  const alignments = clips
    .filter(({ clip }) => clip.language === language)
    .map(({ speech, phones }) => alignWord(speech, phones).alignment);
  const isForeign = (sound: string): boolean =>
    model.universal.includes(sound) && !model.languages[language].qualities.includes(sound);
  const nativeLead = (asked: string, foreign: string): number => {
    const leads = alignments.flatMap((alignment) =>
      alignment.slots.flatMap(({ sounds }, slot) =>
        sounds[0] === asked ? [foreignLead(alignment, slot, foreign, sounds)] : [],
      ),
    );
    return Math.max(LEAST_LEAD, quantile([0, ...leads], NATIVE_SHARE)) + MARGIN;
  };
  return Object.fromEntries(
    Object.entries(model.calibration.languages[language].confusions).map(([asked, heard]) => [
      asked,
      Object.fromEntries(
        heard
          .map(withoutLength)
          .filter(isForeign)
          .map((sound) => [sound, nativeLead(asked, sound)]),
      ),
    ]),
  );
}
