import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { err, ok, Result } from 'neverthrow';
import { parse } from 'yaml';
import type { z } from 'zod';

import type { LanguageCode } from '@/scoring';

import { FILE_SCHEMAS, type Glyphs, GLYPHS_SCHEMA, type LanguageSource } from './schema';

const readYaml = Result.fromThrowable(
  (path: string): unknown => parse(readFileSync(path, 'utf8')),
  (error) => (error as Error).message,
);

/** List entries are named by their key, which an editor can search for, and not by their position. */
function describePath(data: unknown, [entry, ...rest]: PropertyKey[]): string {
  const name = Array.isArray(data) && typeof entry === 'number' ? (data[entry]?.key ?? entry) : entry;
  return [name, ...rest].join('.');
}

function readFile<T>(contentFolder: string, file: string, schema: z.ZodType<T>): Result<T, string[]> {
  return readYaml(join(contentFolder, file))
    .mapErr((message) => [`${file}: ${message}`])
    .andThen((data) => {
      const parsed = schema.safeParse(data);
      return parsed.success
        ? ok(parsed.data)
        : err(
            parsed.error.issues.map(
              ({ path, message }) => `${file}: ${describePath(data, path)}: ${message}`,
            ),
          );
    });
}

export function readSource(contentFolder: string, language: LanguageCode): Result<LanguageSource, string[]> {
  return Result.combineWithAllErrors([
    readFile(contentFolder, `${language}/words.yaml`, FILE_SCHEMAS.words),
    readFile(contentFolder, `${language}/symbols.yaml`, FILE_SCHEMAS.symbols),
    readFile(contentFolder, `${language}/contrasts.yaml`, FILE_SCHEMAS.contrasts),
    readFile(contentFolder, `${language}/course.yaml`, FILE_SCHEMAS.course),
  ])
    .map(([words, symbols, contrasts, course]) => ({ words, symbols, contrasts, course }))
    .mapErr((problems) => problems.flat());
}

export function readGlyphs(contentFolder: string, language: LanguageCode): Result<Glyphs, string[]> {
  return readFile(contentFolder, `${language}/symbols.yaml`, GLYPHS_SCHEMA);
}
