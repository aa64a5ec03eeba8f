import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const ENVIRONMENT = join(ROOT, '.venv');
const PYTHON = join(ENVIRONMENT, 'bin/python');
/** The layers are small: more threads than this only wait for each other. One more core makes the batches. */
const THREADS = Math.min(4, Math.max(1, availableParallelism() - 1));

const run = (command: string, args: string[]): void =>
  void execFileSync(command, args, {
    stdio: 'inherit',
    env: { OMP_NUM_THREADS: String(THREADS), OPENBLAS_NUM_THREADS: '1', ...process.env },
  });

export function setUpPython(): void {
  if (!existsSync(PYTHON)) run('python3', ['-m', 'venv', ENVIRONMENT]);
  run(PYTHON, ['-m', 'pip', 'install', '--quiet', '-r', join(ROOT, 'training/requirements.txt')]);
}

export const runTrainerScript = (name: string, args: string[]): void =>
  run(PYTHON, [join(ROOT, 'training', name), ...args]);
