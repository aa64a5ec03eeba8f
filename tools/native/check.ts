import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { program } from 'commander';
import { PROJECT_ROOT } from '../project-root';
import { runExpo } from '../web/expo';
import { inspectPrivacy } from './privacy';

/** In a copy, since prebuild rewrites package.json and would replace a developer's own native projects. */
function generateNativeProjects(copy: string): void {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets/images']) {
    cpSync(join(PROJECT_ROOT, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], copy);
}

async function checkNative(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'native-'));
  try {
    generateNativeProjects(scratch);
    const findings = await inspectPrivacy(scratch);

    // Hermes's compiler does not run on Arm Linux.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    runExpo([
      'export',
      ...platforms,
      ...bytecode,
      '--max-workers',
      '2',
      '--output-dir',
      join(scratch, 'bundles'),
    ]);

    for (const { what, found, expected } of findings) {
      const holds = isDeepStrictEqual(found, expected);
      const complaint = holds ? '' : `, but should be ${JSON.stringify(expected)}`;
      console.log(`${holds ? '✓' : '✗'} ${what}: ${JSON.stringify(found)}${complaint}`);
      if (!holds) process.exitCode = 1;
    }
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void program
  .name('check:native')
  .description('Export the iOS and Android bundles, and check what the generated projects ask for.')
  .action(checkNative)
  .parseAsync();
