import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Argument, program } from 'commander';

import { name, version } from '../../package.json';
import { PROJECT_ROOT } from '../project-root';

const SOURCES = ['tarball', 'git', 'git-global'] as const;
type Source = (typeof SOURCES)[number];

const AUDIO_FILE = /\.(wav|mp3|flac|ogg|opus|m4a)$|[\\/]voices[\\/]/;

/** As a person's shell has it, without what `npm run` added. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([key]) => !/^npm_(config_(local_|global_)?prefix|package|lifecycle)/.test(key),
  ),
) as NodeJS.ProcessEnv;

const npm = (args: string[], cwd: string): string =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

function install(source: Source, folder: string): { command: string; installed: string } {
  const origin =
    source === 'tarball'
      ? join(folder, npm(['pack', '--silent', '--pack-destination', folder], PROJECT_ROOT))
      : `git+${pathToFileURL(PROJECT_ROOT).href}`;
  const isGlobal = source === 'git-global';
  npm(['install', `--global=${isGlobal}`, '--prefix', folder, origin], folder);
  return isGlobal
    ? { command: join(folder, 'bin', name), installed: join(folder, 'lib/node_modules', name) }
    : { command: join(folder, 'node_modules/.bin', name), installed: join(folder, 'node_modules', name) };
}

function checkContents(installed: string): void {
  for (const modules of ['..', 'node_modules'])
    assert(!existsSync(join(installed, modules, 'expo')), 'Expo came too');
  const files = readdirSync(installed, { recursive: true, encoding: 'utf8' });
  const recordings = files.filter((file) => !file.startsWith('node_modules') && AUDIO_FILE.test(file));
  assert.deepEqual(recordings, [], 'the package holds recordings');
}

function checkScoring(command: string, cwd: string): void {
  const run = (...args: string[]): { status: number | null; stdout: string } =>
    spawnSync(command, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'ignore'] });
  assert.equal(run('--version').stdout.trim(), version);
  assert.match(run('--help').stdout, /score/);
  assert.equal(run('--no-such-option').status, 2);
  assert.equal(run('score', 'missing.wav', '--language', 'en', '--text', 'sheep').status, 1);

  copyFileSync(join(PROJECT_ROOT, 'tools/score/fixtures/sheep.m4a'), join(cwd, 'memo.m4a'));
  const { status, stdout } = run('score', 'memo.m4a', '--language', 'en', '--text', 'sheep');
  assert.equal(status, 0);
  assert.match(stdout, /Total +\d+/);
}

async function checkServing(command: string, cwd: string): Promise<void> {
  const server = spawn(command, ['--port', '0', '--no-open'], { cwd, stdio: ['ignore', 'pipe', 'inherit'] });
  try {
    const [greeting] = await once(server.stdout, 'data', { signal: AbortSignal.timeout(60_000) });
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(String(greeting))?.[0];
    const page = await (await fetch(`${url}/symbol/en.ih`)).text();
    const script = await fetch(`${url}${/<script src="([^"]+)"/.exec(page)?.[1]}`);
    assert.match(script.headers.get('content-type') ?? '', /javascript/);

    // npm leaves out folders named node_modules, where Expo puts the images of libraries.
    const worker = await (await fetch(`${url}/sw.js`)).text();
    const cached = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
    assert(
      cached.some((path) => path.endsWith('.bin')),
      'the app has no phone model',
    );
    for (const path of cached.filter((each) => each !== 'index.html')) {
      assert.notEqual(await (await fetch(`${url}/${path}`)).text(), page, `the app lacks ${path}`);
    }
  } finally {
    server.kill();
  }
}

async function checkPackage(sources: Source[]): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'package-check-'));
  try {
    for (const source of sources) {
      console.log(`Installing from ${source}…`);
      const folder = join(scratch, source);
      mkdirSync(folder);
      const { command, installed } = install(source, folder);
      checkContents(installed);
      checkScoring(command, folder);
      await checkServing(command, folder);
      console.log('It serves the app and scores a recording.');
    }
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void program
  .name('check:package')
  .description('Install the package outside the checkout and try it. From git, that is the last commit.')
  .addArgument(new Argument('[sources...]').choices(SOURCES).default(['tarball', 'git']))
  .action(checkPackage)
  .parseAsync();
