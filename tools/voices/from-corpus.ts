import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { readAudio } from '../audio/read-audio';
import { sha256Of } from './checksum';
import type { Supplier } from './supplier';

export function fromCorpus(folder: string): Supplier {
  return async ({ path, sha256, startMs, endMs }) => {
    const file = join(folder, path);
    if (sha256Of(await readFile(file)) !== sha256) throw new Error('its checksum is not the listed one');
    return { audio: await readAudio(file), startMs, endMs };
  };
}
