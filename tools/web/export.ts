import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../project-root';
import { runExpo } from './expo';
import { makeInstallable } from './offline';
import { hashSources } from './sources';

export const DEFAULT_WEB_FOLDER = join(PROJECT_ROOT, 'dist/web');

const STAMP = '.sources';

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
