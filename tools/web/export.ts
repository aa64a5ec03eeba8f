import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../project-root';
import { runExpo } from './expo';
import { makeInstallable } from './offline';

export const DEFAULT_WEB_FOLDER = join(PROJECT_ROOT, 'dist/web');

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
const STAMP = '.sources';

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap((source) => filesUnder(join(PROJECT_ROOT, source)));
  for (const file of files.filter((path) => !/\.test\.tsx?$/.test(path)).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the web app into `folder`, unless what is there was made from the same sources. */
export async function exportWebApp(folder: string): Promise<void> {
  const stamp = join(folder, STAMP);
  const sources = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;

  // Expo deletes the folder first.
  if (
    existsSync(folder) &&
    readdirSync(folder).length > 0 &&
    !existsSync(join(folder, 'manifest.webmanifest'))
  ) {
    throw new Error(`${folder} holds other files than an exported app. Choose a new or empty folder.`);
  }
  runExpo(['export', '--platform', 'web', '--output-dir', folder, '--max-workers', '2']);
  await makeInstallable(folder);
  writeFileSync(stamp, sources);
}
