import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { foldText } from '@/catalogue/fold-text';

const ENTRIES_SCHEMA = z.array(
  z.object({ japanese: z.array(z.object({ word: z.string(), reading: z.string() })) }),
);
export type WordListEntry = z.infer<typeof ENTRIES_SCHEMA>[number];
export type WordList = ReadonlySet<string>;

/** "傘 [かさ] /(n) umbrella/(P)/": words written in kana have no brackets, and (P) marks the common ones. */
const COMMON_EDICT_LINE = /^(\S+) (?:\[(\S+)\] )?\/.*\/\(P\)\/$/;

export function commonEntriesOf(edict: string): WordListEntry[] {
  const entries = new Map<string, WordListEntry>();
  for (const line of edict.split(/\r?\n/)) {
    const match = COMMON_EDICT_LINE.exec(line);
    if (!match) continue;
    const [, word, reading = word] = match;
    entries.set(`${word} ${reading}`, { japanese: [{ word, reading }] });
  }
  return [...entries.values()];
}

const listingOf = (word: string, reading: string): string => foldText(`${word} ${reading}`);

/** Many words are usually written in kana alone (りんご for 林檎), so a reading is also a spelling. */
export function indexWordList(entries: WordListEntry[]): WordList {
  return new Set(
    entries
      .flatMap(({ japanese }) => japanese)
      .flatMap(({ word, reading }) => [listingOf(word, reading), listingOf(reading, reading)]),
  );
}

export function readWordList(path: string): WordList {
  return indexWordList(ENTRIES_SCHEMA.parse(JSON.parse(readFileSync(path, 'utf8'))));
}

export const isListed = (list: WordList, word: string, reading: string): boolean =>
  list.has(listingOf(word, reading));
