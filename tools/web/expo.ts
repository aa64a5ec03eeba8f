import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../project-root';

const EXPO_CLI = join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

/** Runs Expo's command line with no network and no telemetry. Throws if it fails. */
export function runExpo(args: string[], cwd: string = PROJECT_ROOT): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
