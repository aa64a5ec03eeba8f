import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { program } from 'commander';
import { wordById } from '@/catalogue';
import { encodeRecording } from '@/storage/wav';
import { readClip } from '../corpus/corpus';
import { ESPEAK_VOICES } from '../corpus/lexicon/espeak';
import { clipOf, CLIPS_FOLDER } from './clips';

const WORDS_PER_MINUTE = '135';
const SILENCE = 1e-3;

async function buildClip(wordId: string): Promise<void> {
  const word = wordById(wordId) ?? program.error(`The catalogue has no word "${wordId}".`);
  const path = clipOf(wordId);
  const voice = ESPEAK_VOICES[word.languageCode];
  const options = ['-v', voice, '-s', WORDS_PER_MINUTE, '-a', '70', '-w', path];
  execFileSync('espeak-ng', options, { input: word.reading ?? word.text });
  const samples = await readClip(path);
  const end = samples.findLastIndex((sample) => Math.abs(sample) > SILENCE);
  writeFileSync(path, encodeRecording(samples.subarray(0, end + 1)));
  console.log(path);
}

void program
  .name('build:clips')
  .description("Synthesise the tests' recordings with eSpeak NG.")
  .argument('[wordIds...]', 'words to add, such as en.ship; by default, those already there')
  .action(async (wordIds: string[]) => {
    const existing = readdirSync(CLIPS_FOLDER).map((name) => basename(name, '.wav'));
    for (const wordId of wordIds.length > 0 ? wordIds : existing) await buildClip(wordId);
  })
  .parseAsync();
