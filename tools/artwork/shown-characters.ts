import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCES = [
  { folder: 'content', files: /\.yaml$/ },
  { folder: 'src', files: /(?<!\.test)\.tsx?$/ },
];

/** Every character in the catalogue's source and the app's code: all that the app itself can put on a screen. */
export function shownCharacters(folders = ['content', 'src']): string[] {
  const text = SOURCES.filter(({ folder }) => folders.includes(folder))
    .flatMap(({ folder, files }) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((path) => files.test(path))
        .map((path) => readFileSync(join(folder, path), 'utf8')),
    )
    .join('');
  return [...new Set(text)].filter((character) => character > ' ').sort();
}
