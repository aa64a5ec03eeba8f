import { randomLcg, randomLogNormal, randomUniform } from 'd3-random';

import { moraeOf } from '@/scoring';
import { accentCandidates, accentOf, melodyFeatures, moraSpans } from '@/scoring/assessment/accent';
import { alignWord } from '@/scoring/assessment/hearing';
import { PitchTrack } from '@/scoring/assessment/pitch-track';
import { FRAME_MS } from '@/scoring/signal/front-end';
import type { Calibration } from '@/scoring/model/calibration';
import { clamp } from '@/scoring/numbers';

import type { SpokenClip } from '../corpus/spoken-words';
import { type Choice, fitChoices, fitValues } from './fit';

/** Over half of all words are flat, which must not make a flat reading the default. */
const FLAT_WEIGHT = 0.6;
/** The Kansai voice's accents fall far less than Tokyo's. */
const KANSAI_WEIGHT = 0.4;
/** A voice with fewer words than this counts for more by the word. */
const FULL_VOICE_WORDS = 300;

const random = randomLcg(1);
const drawWidth = randomLogNormal.source(random)(0, 0.3);
const drawSemitonesPerSecond = randomUniform.source(random)(-7, 2);

/** The same word from a speaker with another range, whose voice sinks at another pace. */
function inAnotherManner({ points }: PitchTrack): PitchTrack {
  const [width, drift] = [drawWidth(), (drawSemitonesPerSecond() * FRAME_MS) / 1000];
  return new PitchTrack(points.map(({ frame, tone }) => ({ frame, tone: width * tone + drift * frame })));
}

/** Learns from Japanese words whose accent the dictionary gives. */
export function fitAccents(clips: SpokenClip[]): Pick<Calibration, 'accent' | 'melody'> {
  const words = clips.flatMap(({ clip, speech, phones }) => {
    const { timing } = alignWord(speech, phones);
    const track = PitchTrack.of(speech, timing.word);
    const morae = moraeOf(phones);
    return track && morae.length > 1 ? [{ clip, timing, track, morae, accent: accentOf(morae) }] : [];
  });
  const choices = words.flatMap(({ clip, timing, track, morae, accent }) => {
    const voiceWords = words.filter((other) => other.clip.speaker === clip.speaker).length;
    const weight =
      (accent === null ? FLAT_WEIGHT : 1) *
      (clip.accent === 'kansai' ? KANSAI_WEIGHT : 1) *
      Math.max(1, FULL_VOICE_WORDS / voiceWords);
    return [track, inAnotherManner(track)].map((manner): Choice => {
      const candidates = accentCandidates(morae, timing, manner);
      return {
        options: candidates.map(({ features }) => features),
        right: candidates.map((option) => option.accent === accent),
        weight,
      };
    });
  });
  const heights = words.flatMap(({ timing, track, morae, accent }) =>
    moraSpans(morae, timing).map((span, mora) => ({
      features: melodyFeatures(mora, morae.length, accent),
      value: clamp(track.meanOver(span), -1, 1),
    })),
  );
  return { accent: fitChoices(choices, () => 6), melody: fitValues(heights, () => 1) };
}
