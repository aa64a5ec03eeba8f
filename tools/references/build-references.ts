import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { catalogueOf, type Word } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';
import { MAX_REFERENCES } from '@/scoring/assessment/sound';
import { writeReferenceBank } from '@/scoring/references';

import { type NativeClip, readNativeClips } from '../corpus/corpus';
import { readSpokenClips, type SpokenClip } from '../corpus/spoken-words';
import { ScoringAssets } from '../score/assets';
import { sha256Of } from '../voices/checksum';
import { originPathOf, suitsAStore } from '../voices/sources';
import { type Cut, cutReference } from './cut-reference';
import { findRecordings } from './find-recordings';

type Candidate = Cut & { clip: NativeClip };

/** The best recording of each of up to three voices: first those that may be played, then words said alone. */
function bestCuts(word: Word, recordings: SpokenClip[]): Candidate[] {
  const merit = ({ clip, fit, fromPhrase, pitchAgrees }: Candidate): number =>
    fit +
    40 * Number(suitsAStore(clip) && originPathOf(clip) !== null) +
    15 * Number(!fromPhrase) +
    10 * Number(pitchAgrees);
  return recordings
    .flatMap((spoken) => {
      const cut = cutReference(spoken, word);
      return cut ? [{ ...cut, clip: spoken.clip }] : [];
    })
    .sort((a, b) => merit(b) - merit(a))
    .filter(({ clip }, rank, all) => all.findIndex((other) => other.clip.speaker === clip.speaker) === rank)
    .slice(0, MAX_REFERENCES);
}

function sourceOf(corpus: string, { clip, startMs, endMs, pitchAgrees }: Candidate): object {
  const { path, speaker, credit, licence, origin } = clip;
  const sha256 = sha256Of(readFileSync(join(corpus, path)));
  return {
    path,
    sha256,
    startMs,
    endMs,
    speaker,
    credit,
    licence,
    origin,
    accentAgrees: clip.language === 'ja' ? pitchAgrees : undefined,
  };
}

/** Writes each language's references beside the model in `folder`, and a list of the recordings behind them. */
export async function buildReferences(
  corpus: string,
  folder: string,
  clips = readNativeClips(corpus),
): Promise<void> {
  const model = new ScoringAssets(folder).model();
  const sources: string[] = [];
  for (const language of LANGUAGE_CODES) {
    const { words, symbols } = catalogueOf(language);
    const recordings = findRecordings(words, clips);
    const spoken = await readSpokenClips(
      `References, ${language}`,
      corpus,
      [...new Set([...recordings.values()].flat())],
      model,
    );
    const entries = words
      .map((word) => ({
        word,
        cuts: bestCuts(
          word,
          spoken.filter(({ clip }) => recordings.get(word)?.includes(clip)),
        ),
      }))
      .filter(({ cuts }) => cuts.length > 0);
    const bank = writeReferenceBank(
      entries.map(({ word, cuts }) => ({ ...word, references: cuts.map((cut) => cut.reference) })),
    );
    writeFileSync(join(folder, `references-${language}.bin`), bank);
    for (const { word, cuts } of entries) {
      sources.push(`${JSON.stringify(word.id)}:${JSON.stringify(cuts.map((cut) => sourceOf(corpus, cut)))}`);
    }

    const examples = symbols.flatMap((symbol) => symbol.examples);
    const missing = examples.filter((example) => !entries.some(({ word }) => word === example.word));
    const texts = [...new Set(missing.map(({ word }) => word.text))].join(', ');
    console.log(
      `${language}: ${examples.length - missing.length} of ${examples.length} examples have a reference. None for ${texts}`,
    );
  }
  writeFileSync(join(folder, 'reference-sources.json'), `{\n${sources.join(',\n')}\n}\n`);
}
