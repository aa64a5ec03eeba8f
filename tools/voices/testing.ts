import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { readAudio } from '../audio/read-audio';
import { clipOf } from '../e2e/clips';
import { sha256Of } from './checksum';
import type { Source } from './sources';

type Listing = Omit<Source, 'word'>;

/** A listing for which the folder of synthetic clips serves as the corpus. */
export async function listingOf(wordId: string, changes: Partial<Listing> = {}): Promise<Listing> {
  const file = clipOf(wordId);
  const { samples, sampleRateHz } = await readAudio(file);
  return {
    path: basename(file),
    sha256: sha256Of(readFileSync(file)),
    startMs: 0,
    endMs: (1000 * samples.length) / sampleRateHz,
    speaker: 'espeak',
    credit: 'A test voice',
    licence: 'CC BY-SA 4.0',
    origin: `owner/voices@0123456789ab:${wordId}.wav`,
    ...changes,
  };
}

/** Runs the real command, without blocking a server in this process. */
export function runVoices(args: string[]): Promise<{ status: number | null; output: string }> {
  return new Promise((resolve) => {
    const child = execFile('npm', ['run', '-s', 'voices', '--', ...args], (_, stdout, stderr) =>
      resolve({ status: child.exitCode, output: stdout + stderr }),
    );
  });
}
