import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { type Word, wordById } from '@/catalogue';

const SOURCE = z.object({
  /** In the corpus. */
  path: z.string(),
  /** Of the corpus's file, not of the one at `origin`. */
  sha256: z.hash('sha256'),
  /** The word's place in the corpus's file. */
  startMs: z.number(),
  endMs: z.number(),
  speaker: z.string(),
  credit: z.string(),
  licence: z.string(),
  origin: z.string(),
  accentAgrees: z.boolean().optional(),
});

/** A recording behind one of a word's references. */
export type Source = z.infer<typeof SOURCE> & { word: Word };

/** Any other licence, such as the GPL or a non-commercial one, does not suit an app store. */
const STORE_LICENCE = /^(public domain|CC0|CC BY(-SA)?)( \d.*)?$/;
const FILE_ORIGIN = /^([\w.-]+\/[\w.-]+)@([0-9a-f]{7,40}):(.+)$/;

export const suitsAStore = ({ licence }: Pick<Source, 'licence'>): boolean => STORE_LICENCE.test(licence);

/** "owner/repo@commit:path" as a path on the server. Null when the origin names no single file. */
export function originPathOf({ origin }: Pick<Source, 'origin'>): string | null {
  const [, repository, commit, path] = FILE_ORIGIN.exec(origin) ?? [];
  return path ? [repository, commit, ...path.split('/').map(encodeURIComponent)].join('/') : null;
}

/** Skips words that the catalogue no longer has. */
export function readSources(path: string): Source[] {
  const { data, error } = z
    .record(z.string(), z.array(SOURCE))
    .safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!data) throw new Error(`${path} is not a list of sources:\n${z.prettifyError(error)}`);
  return Object.entries(data).flatMap(([id, sources]) => {
    const word = wordById(id);
    return word ? sources.map((source) => ({ ...source, word })) : [];
  });
}
