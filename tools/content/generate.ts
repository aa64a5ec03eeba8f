import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';

import { compileLanguage, type Surroundings } from './compile';
import { stringifyLists } from './json-lines';
import { CONTENT_FOLDER, WORD_LIST_FILE } from './paths';
import { readGlyphs, readSource } from './read-source';
import { readWordList } from './word-list';

export interface Generated {
  /** The text of each generated file, by name. A language with problems has none. */
  files: Record<string, string>;
  problems: string[];
}

export function generate(languages: readonly LanguageCode[]): Generated {
  const surroundings: Surroundings = { glyphs: {}, wordList: readWordList(WORD_LIST_FILE) };
  for (const language of LANGUAGE_CODES) {
    surroundings.glyphs[language] = readGlyphs(CONTENT_FOLDER, language).unwrapOr(undefined);
  }
  const counts = LANGUAGE_CODES.map((language) => [language, surroundings.glyphs[language]?.length ?? 0]);
  const files: Generated['files'] = {
    'symbol-counts.json': `${JSON.stringify(Object.fromEntries(counts))}\n`,
  };
  const problems: string[] = [];
  for (const language of languages) {
    if (!existsSync(join(CONTENT_FOLDER, language))) continue;
    const compiled = readSource(CONTENT_FOLDER, language).andThen((source) =>
      compileLanguage(language, source, surroundings),
    );
    if (compiled.isOk()) files[`${language}.json`] = `${stringifyLists(compiled.value)}\n`;
    else problems.push(...compiled.error);
  }
  return { files, problems };
}
