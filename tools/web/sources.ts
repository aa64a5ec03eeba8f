import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { PROJECT_ROOT } from '../project-root';

const SOURCES = [
  'src',
  'assets',
  'public',
  'plugins',
  'tools/web',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Changes whenever an export would. */
export function hashSources(): string {
  const hash = createHash('sha256');
  const files = SOURCES.concat(process.env.VOICES_FOLDER ?? [])
    .map((source) => resolve(PROJECT_ROOT, source))
    .filter(existsSync)
    .flatMap(filesUnder);
  for (const file of files.filter((path) => !/\.test\.tsx?$/.test(path)).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}
