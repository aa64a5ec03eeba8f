import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { scratchFolder } from '../score/testing';
import { hashSources } from './sources';

const voices = scratchFolder();

test('voices prepared outside assets/ make the last export stale', () => {
  vi.stubEnv('VOICES_FOLDER', voices);
  onTestFinished(() => void vi.unstubAllEnvs());
  const before = hashSources();
  expect(hashSources()).toBe(before);

  writeFileSync(join(voices, 'prepared-voices.js'), 'export const PREPARED_VOICES = {};');
  expect(hashSources()).not.toBe(before);
});
