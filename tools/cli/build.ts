import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../project-root';
import { exportWebApp } from '../web/export';
import { bundleCommand } from './bundle';

const FOLDER = join(PROJECT_ROOT, 'dist/cli');

async function buildPackage(): Promise<void> {
  rmSync(FOLDER, { recursive: true, force: true });
  await bundleCommand(FOLDER);
  // A folder with no voices: the package carries no recordings, even when this checkout has them.
  process.env.VOICES_FOLDER = FOLDER;
  await exportWebApp(join(FOLDER, 'app'));
}

void buildPackage();
