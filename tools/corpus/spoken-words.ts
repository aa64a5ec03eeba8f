import { join } from 'node:path';

import { analyseTake, type Phone, type PhoneModel, SAMPLE_RATE_HZ } from '@/scoring';
import { Alignment } from '@/scoring/alignment/alignment';
import { slotsOf } from '@/scoring/alignment/slots';
import type { Speech } from '@/scoring/speech';

import { mapWithProgress } from '../progress';
import { type NativeClip, readClip } from './corpus';
import { transcribe, type Transcript } from './lexicon/transcribe';

/** A native's clip, analysed, with the dictionary's transcription that fits it best. */
export interface SpokenClip {
  clip: NativeClip;
  speech: Speech;
  phones: Phone[];
  /** How many of the phones each word has. */
  words: { text: string; phoneCount: number }[];
  accentKnown: boolean;
}

const joined = (words: Phone[][]): Phone[] =>
  words.flatMap((phones, word) =>
    phones.map((phone, i) => (word > 0 && i === 0 ? { ...phone, lead: ` ${phone.lead}` } : phone)),
  );

/** Word by word, takes the variant under which the whole clip aligns best. */
function chooseVariants(speech: Speech, { words }: Transcript): Phone[][] {
  const chosen = words.map(({ variants }) => variants[0]);
  const fitOf = (phones: Phone[][]): number => {
    const { frames, sequence } = new Alignment(speech, slotsOf(joined(phones), speech.language)).fit;
    return frames + sequence;
  };
  words.forEach(({ variants }, word) => {
    if (variants.length === 1) return;
    const fits = variants.map((variant, rank) => fitOf(chosen.with(word, variant)) - (rank > 0 ? 8 : 0));
    chosen[word] = variants[fits.indexOf(Math.max(...fits))];
  });
  return chosen;
}

/** Leaves out clips that cannot be transcribed or that hold no speech. */
export async function readSpokenClips(
  label: string,
  corpus: string,
  clips: NativeClip[],
  model: PhoneModel,
): Promise<SpokenClip[]> {
  const transcripts = transcribe(corpus, clips);
  const spoken = await mapWithProgress(
    label,
    [...clips.entries()],
    async ([index, clip]): Promise<SpokenClip[]> => {
      const transcript = transcripts[index];
      if (!transcript) return [];
      const { speech } = analyseTake(
        model,
        clip.language,
        await readClip(join(corpus, clip.path)),
        SAMPLE_RATE_HZ,
      );
      if (speech.isErr()) return [];
      const chosen = chooseVariants(speech.value, transcript);
      const words = chosen.map((phones, word) => ({
        text: transcript.words[word].text,
        phoneCount: phones.length,
      }));
      return [
        { clip, speech: speech.value, phones: joined(chosen), words, accentKnown: transcript.accentKnown },
      ];
    },
  );
  return spoken.flat();
}

/** At most `limit` clips of each voice, spread evenly over its recordings. */
export function sampleVoices(clips: NativeClip[], limit: number): NativeClip[] {
  const speakers = [...new Set(clips.map(({ speaker }) => speaker))];
  return speakers.flatMap((speaker) => {
    const own = clips.filter((clip) => clip.speaker === speaker);
    const step = Math.max(1, own.length / limit);
    return own.filter((_, index) => Math.floor(index / step) !== Math.floor((index - 1) / step));
  });
}
