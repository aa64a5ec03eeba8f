import {
  isLong,
  isVowel,
  LANGUAGE_CODES,
  type LanguageCode,
  type PhoneModel,
  readPhoneModel,
  soundOf,
  withoutLength,
} from '@/scoring';

import { durationFeatures } from '@/scoring/assessment/durations';
import { lengthCounts, lengthFeatures, readingsAt } from '@/scoring/assessment/evidence';
import { alignWord } from '@/scoring/assessment/hearing';

import type { Calibration, Weights } from '@/scoring/model/calibration';

import { readNativeClips } from '../corpus/corpus';
import { readSpokenClips, sampleVoices, type SpokenClip } from '../corpus/spoken-words';
import { isModelVoice, isSetAside } from '../corpus/voices';
import { packModel, type TrainedModel } from '../training/pack-model';
import { confusionsOf } from './confusions';
import { fitAccents } from './fit-accents';
import { fitRatings } from './fit-ratings';
import { fitStress } from './fit-stress';
import { measureForeignLeads } from './foreign-leads';
import { type Choice, fitChoices, fitValues } from './fit';

const STRANGER_CLIPS = 500;
const FAMILIAR_CLIPS = 200;
/** The strangers say few long words, and stress needs them. */
const LONG_WORD_LETTERS = 8;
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

/** Learns how far to trust each sign, from voices that `trained` has never heard. */
export async function calibrate(corpus: string, trained: TrainedModel): Promise<Calibration> {
  const languages = Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, { duration: {}, confusions: confusionsOf(code), foreignLeads: {} }]),
  );
  const blank = {
    sound: {},
    long: {},
    stress: {},
    accent: {},
    rating: {},
    melody: {},
    languages,
  } as Calibration;
  const model: PhoneModel = readPhoneModel(packModel(trained, blank))._unsafeUnwrap();
  const { calibration } = model;

  const words = readNativeClips(corpus).filter(({ split, kind }) => split === 'train' && kind === 'word');
  const familiar = words.filter((clip) => isModelVoice(clip) && !isSetAside(clip));
  const chosen = new Set([
    ...sampleVoices(words.filter(isSetAside), STRANGER_CLIPS),
    ...sampleVoices(familiar, FAMILIAR_CLIPS),
    ...sampleVoices(
      familiar.filter(({ language, text }) => language === 'en' && text.length >= LONG_WORD_LETTERS),
      FAMILIAR_CLIPS,
    ),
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
  calibration.sound = fitChoices(
    choices.flatMap(({ sounds }) => sounds),
    penalty,
  );
  calibration.long = fitChoices(
    choices.flatMap(({ lengths }) => lengths),
    penalty,
  );
  return {
    ...calibration,
    stress: fitStress(clips),
    ...fitAccents(clips.filter(({ accentKnown }) => accentKnown)),
    rating: await fitRatings(corpus, model),
  };
}
