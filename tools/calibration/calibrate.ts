import {
  isLong,
  isVowel,
  LANGUAGE_CODES,
  type LanguageCode,
  moraeOf,
  type PhoneModel,
  readPhoneModel,
  soundOf,
  withoutLength,
} from '@/scoring';
import { accentCandidates, accentOf, melodyFeatures, moraSpans } from '@/scoring/assessment/accent';
import { durationFeatures } from '@/scoring/assessment/durations';
import { lengthCounts, lengthFeatures, readingsAt } from '@/scoring/assessment/evidence';
import { alignWord } from '@/scoring/assessment/hearing';
import { PitchTrack } from '@/scoring/assessment/pitch-track';
import { stressCandidates } from '@/scoring/assessment/stress';
import type { Calibration, Weights } from '@/scoring/model/calibration';
import { clamp } from '@/scoring/numbers';

import { readNativeClips } from '../corpus/corpus';
import { readSpokenClips, sampleVoices, type SpokenClip } from '../corpus/spoken-words';
import { isModelVoice, isSetAside } from '../corpus/voices';
import { packModel, type TrainedModel } from '../training/pack-model';
import { confusionsOf } from './confusions';
import { measureForeignLeads } from './foreign-leads';
import { type Choice, fitChoices, fitValues } from './fit';

const STRANGER_CLIPS = 500;
const FAMILIAR_CLIPS = 200;
/** Accent is read from pitch, which the network does not see, so a familiar voice serves as well as a stranger. */
const ACCENT_CLIPS = 2200;

const penalty = (): number => 0.5;

function fitDurations(clips: SpokenClip[]): Weights {
  const examples = clips.flatMap(({ speech, phones }) => {
    const { places, durations } = alignWord(speech, phones).timing;
    return places
      .filter(({ index }) => durations[index] > 0)
      .map((place) => ({
        features: durationFeatures(place, place.sound),
        value: Math.log(durations[place.index]),
      }));
  });
  return fitValues(examples, (name) => (name.includes('/') ? 5 : 0.5));
}

/** How often each sound occurs in these clips, as a natural log. */
function logFrequencies(clips: SpokenClip[]): (language: LanguageCode, quality: string) => number {
  const counts = new Map<string, number>();
  for (const { clip, phones } of clips) {
    for (const { ipa } of phones) {
      const key = `${clip.language} ${withoutLength(soundOf(clip.language, ipa))}`;
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return (language, quality) => Math.log(3 + (counts.get(`${language} ${quality}`) ?? 0));
}

function soundAndLengthChoices(
  { speech, phones }: SpokenClip,
  logFrequency: ReturnType<typeof logFrequencies>,
): { sounds: Choice[]; lengths: Choice[] } {
  const { alignment, timing } = alignWord(speech, phones);
  const choices = { sounds: [] as Choice[], lengths: [] as Choice[] };
  alignment.slots.forEach(({ index, isPhone, sounds, optional }, slot) => {
    if (!isPhone || optional) return;
    const readings = readingsAt(alignment, timing, slot).filter(({ quality }) => quality);
    const own = sounds.map(withoutLength);
    // Common sounds are right more often here. The scorer has no such feature: it keeps that out of the other weights.
    const options = readings.map(({ quality, features }) => ({
      ...features,
      frequency: logFrequency(speech.language, quality),
    }));
    choices.sounds.push({ options, right: readings.map(({ quality }) => own.includes(quality)) });
    if (lengthCounts(speech, timing.places[index], sounds)) {
      const long = isLong(sounds[0]);
      // Long sounds are rare in words, but as likely as short ones from a learner.
      const weight = !long ? 1 : speech.language === 'de' ? 1.5 : isVowel(sounds[0]) ? 6 : 10;
      choices.lengths.push({
        options: [{}, lengthFeatures(alignment, timing, slot, own[0])],
        right: [!long, long],
        weight,
      });
    }
  });
  return choices;
}

function withPitch({
  speech,
  phones,
}: SpokenClip): ReturnType<typeof alignWord> & { track: PitchTrack | null } {
  const aligned = alignWord(speech, phones);
  return { ...aligned, track: PitchTrack.of(speech, aligned.timing.word) };
}

function stressChoices(clip: SpokenClip): Choice[] {
  const { phones, speech, words } = clip;
  const stressed = phones.filter(({ stress }) => stress === 'primary');
  if (words.length > 1 || stressed.length !== 1 || phones.filter(({ ipa }) => isVowel(ipa)).length < 2)
    return [];
  const { timing, track } = withPitch(clip);
  const candidates = stressCandidates(speech, timing, track);
  return [
    {
      options: candidates.map(({ features }) => features),
      right: candidates.map(({ index }) => phones[index] === stressed[0]),
    },
  ];
}

function fitAccents(clips: SpokenClip[]): Pick<Calibration, 'accent' | 'melody'> {
  const words = clips.flatMap((clip) => {
    const { timing, track } = withPitch(clip);
    const morae = moraeOf(clip.phones);
    return track && morae.length > 1 ? [{ timing, track, morae, accent: accentOf(morae) }] : [];
  });
  const choices = words.map(({ timing, track, morae, accent }): Choice => {
    const candidates = accentCandidates(morae, timing, track);
    // Over half of all words are flat, which must not make a flat reading the default.
    const weight = accent === null ? 0.6 : 1;
    return {
      options: candidates.map(({ features }) => features),
      right: candidates.map((option) => option.accent === accent),
      weight,
    };
  });
  const heights = words.flatMap(({ timing, track, morae, accent }) =>
    moraSpans(morae, timing).map((span, mora) => ({
      features: melodyFeatures(mora, morae.length, accent),
      value: clamp(track.meanOver(span), -1, 1),
    })),
  );
  return { accent: fitChoices(choices, () => 3), melody: fitValues(heights, () => 1) };
}

/** Learns how far to trust each sign, from voices that `trained` has never heard. */
export async function calibrate(corpus: string, trained: TrainedModel): Promise<Calibration> {
  const languages = Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, { duration: {}, confusions: confusionsOf(code), foreignLeads: {} }]),
  );
  const blank = { sound: {}, long: {}, stress: {}, accent: {}, melody: {}, languages } as Calibration;
  const model: PhoneModel = readPhoneModel(packModel(trained, blank))._unsafeUnwrap();
  const { calibration } = model;

  const words = readNativeClips(corpus).filter(({ split, kind }) => split === 'train' && kind === 'word');
  const familiar = words.filter((clip) => isModelVoice(clip) && !isSetAside(clip));
  const chosen = new Set([
    ...sampleVoices(words.filter(isSetAside), STRANGER_CLIPS),
    ...sampleVoices(familiar, FAMILIAR_CLIPS),
    ...sampleVoices(
      words.filter((clip) => clip.language === 'ja'),
      ACCENT_CLIPS / 2,
    ),
  ]);
  const clips = await readSpokenClips('Calibrating', corpus, [...chosen], model);
  const strangers = clips.filter(({ clip }) => isSetAside(clip));
  // Durations come first: every other sign is measured against them.
  for (const code of LANGUAGE_CODES) {
    calibration.languages[code].duration = fitDurations(clips.filter(({ clip }) => clip.language === code));
    calibration.languages[code].foreignLeads = measureForeignLeads(model, code, strangers);
  }

  const logFrequency = logFrequencies(strangers);
  const choices = strangers.map((clip) => soundAndLengthChoices(clip, logFrequency));
  return {
    ...calibration,
    sound: fitChoices(
      choices.flatMap(({ sounds }) => sounds),
      penalty,
    ),
    long: fitChoices(
      choices.flatMap(({ lengths }) => lengths),
      penalty,
    ),
    stress: fitChoices(strangers.flatMap(stressChoices), () => 3),
    ...fitAccents(clips.filter(({ accentKnown }) => accentKnown)),
  };
}
