// Installs the dependencies on a fresh clone, or after the lockfile changed. Runs before any are there.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const npm = (command) => execSync(`npm ${command}`, { stdio: 'inherit' });

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  npm('install --include=dev --ignore-scripts');
}
// It may have to be compiled, which takes minutes, so only what runs SQLite in Node asks for it.
const SQLITE = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
if (process.argv.includes('--sqlite') && !existsSync(SQLITE)) npm('rebuild better-sqlite3');
