import { Result } from 'neverthrow';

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

const byLanguage = <T>(values: T[]): Record<LanguageCode, T> =>
  Object.fromEntries(LANGUAGE_CODES.map((code, index) => [code, values[index]])) as Record<LanguageCode, T>;

export function generate(languages: readonly LanguageCode[], contentFolder = CONTENT_FOLDER): Generated {
  const glyphs = Result.combineWithAllErrors(LANGUAGE_CODES.map((code) => readGlyphs(contentFolder, code)));
  if (glyphs.isErr()) return { files: {}, problems: glyphs.error.flat() };

  const surroundings: Surroundings = {
    glyphs: byLanguage(glyphs.value),
    wordList: readWordList(WORD_LIST_FILE),
  };
  const counts = byLanguage(glyphs.value.map(({ length }) => length));
  const files: Generated['files'] = { 'symbol-counts.json': `${JSON.stringify(counts)}\n` };
  const problems: string[] = [];
  for (const language of languages) {
    const compiled = readSource(contentFolder, language).andThen((source) =>
      compileLanguage(language, source, surroundings),
    );
    if (compiled.isErr()) problems.push(...compiled.error);
    else files[`${language}.json`] = `${stringifyLists(compiled.value)}\n`;
  }
  return { files, problems };
}
