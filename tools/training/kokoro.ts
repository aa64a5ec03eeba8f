import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { TrainingClip } from './clip-list';
import { runTrainerScript } from './python';

const CLIPS = 390;
const VOICES_VERSION = '1.2.1';

/** Clips of five words each in Kokoro's voices. It reads the words from the clips.json in `folder`. */
export function kokoroClips(folder: string): TrainingClip[] {
  const voices = join(folder, 'package/voices');
  if (!existsSync(voices)) {
    // Only the voice files are wanted, so the package is unpacked and not installed.
    execFileSync('npm', ['pack', '--silent', `kokoro-js@${VOICES_VERSION}`], { cwd: folder });
    execFileSync('tar', ['xzf', `kokoro-js-${VOICES_VERSION}.tgz`, 'package/voices'], { cwd: folder });
  }
  runTrainerScript('kokoro_voices.py', [folder, voices, '--clips', String(CLIPS)]);
  return Array.from(
    { length: CLIPS },
    (_, number) => JSON.parse(readFileSync(join(folder, 'kokoro', `${number}.json`), 'utf8')) as TrainingClip,
  );
}
