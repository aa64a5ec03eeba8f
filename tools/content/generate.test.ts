import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { LANGUAGE_CODES } from '@/scoring';

import { generate } from './generate';
import { CONTENT_FOLDER, GENERATED_FOLDER } from './paths';

function copyOfContent() {
  const folder = mkdtempSync(join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(CONTENT_FOLDER, folder, { recursive: true });
  return folder;
}

it('finds the content sound and the generated files current (else: npm run build:content)', () => {
  const { files, problems } = generate(LANGUAGE_CODES);
  expect(problems).toEqual([]);
  expect(Object.keys(files)).toHaveLength(LANGUAGE_CODES.length + 1);
  const stale = Object.keys(files).filter(
    (name) => readFileSync(join(GENERATED_FOLDER, name), 'utf8') !== files[name],
  );
  expect(stale).toEqual([]);
});

it.each([
  ['words', 'zut: { text: zut, ipa: z y t, meening: drat }', /^fr\/words.yaml: zut: .*"meening"/],
  ['words', 'zut: { text: zut', /^fr\/words.yaml: .*line \d+/],
  [
    'contrasts',
    '- { key: odd, kind: tone, symbols: [i, y], hint: x, pairs: [[a, b]] }',
    /^fr\/contrasts.yaml: odd.kind: /,
  ],
  ['symbols', '- { key: odd }', /^fr\/symbols.yaml: odd.glyph: /],
])('names a malformed entry of %s.yaml and writes nothing for its language', (file, line, problem) => {
  const folder = copyOfContent();
  appendFileSync(join(folder, 'fr', `${file}.yaml`), `\n${line}\n`);
  const { files, problems } = generate(['fr'], folder);
  expect(problems).toEqual([expect.stringMatching(problem)]);
  expect(files).not.toHaveProperty(['fr.json']);
});

it('names a missing file', () => {
  const folder = copyOfContent();
  rmSync(join(folder, 'de/course.yaml'));
  expect(generate(['de'], folder).problems).toEqual([expect.stringMatching(/^de\/course.yaml: ENOENT/)]);
});
