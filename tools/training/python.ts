import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const ENVIRONMENT = join(ROOT, '.venv');
const PYTHON = join(ENVIRONMENT, 'bin/python');
/** The trainer runs several processes of one thread each. */
const SETTINGS = {
  OMP_NUM_THREADS: '1',
  OPENBLAS_NUM_THREADS: '1',
  // They talk only over loopback.
  GLOO_SOCKET_IFNAME: process.platform === 'darwin' ? 'lo0' : 'lo',
};

const run = (command: string, args: string[]): void =>
  void execFileSync(command, args, {
    stdio: 'inherit',
    env: { ...SETTINGS, ...process.env },
  });

export function setUpPython(): void {
  if (!existsSync(PYTHON)) run('python3', ['-m', 'venv', ENVIRONMENT]);
  run(PYTHON, ['-m', 'pip', 'install', '--quiet', '-r', join(ROOT, 'training/requirements.txt')]);
}

export const runTrainerScript = (name: string, args: string[]): void =>
  run(PYTHON, [join(ROOT, 'training', name), ...args]);
