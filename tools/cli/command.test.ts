import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { dependencies, version } from '../../package.json';
import { fixture, scratchFolder, wavOf } from '../score/testing';
import { bundleCommand } from './bundle';

// The package's layout, with a page standing in for the exported app.
const installed = scratchFolder();
const COMMAND = join(installed, 'dist/cli/phonetic-trainer.mjs');
const home = scratchFolder();
let libraries: string[];

beforeAll(async () => {
  libraries = await bundleCommand(join(installed, 'dist/cli'));
  cpSync('assets/scoring', join(installed, 'assets/scoring'), { recursive: true });
  symlinkSync(resolve('node_modules'), join(installed, 'node_modules'), 'junction');
  mkdirSync(join(installed, 'dist/cli/app'));
  writeFileSync(join(installed, 'dist/cli/app/index.html'), 'the app');

  mkdirSync(join(home, 'my takes'));
  copyFileSync(fixture('sheep.flac'), join(home, 'my takes/sheep.flac'));
  writeFileSync(join(home, 'my takes/zeros.wav'), wavOf([new Float32Array(16_000)], 16_000));
});

const run = (args: string[], input?: string) =>
  spawnSync(process.execPath, [COMMAND, ...args], { cwd: home, input, encoding: 'utf8' });
const answersIn = (stdout: string) =>
  stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
const SHEEP = ['my takes/sheep.flac', '--language', 'en', '--text', 'sheep'];
const line = (more = {}) => JSON.stringify({ audio: 'sheep.flac', language: 'en', text: 'sheep', ...more });

test('an installed copy depends on exactly the libraries that the command imports', () => {
  expect(Object.keys(dependencies)).toEqual(libraries);
});

test('--help and --version', () => {
  expect(run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(run(['--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('score') });
  expect(run(['score', '--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('--batch') });
});

test.each([
  [['--loud'], 'unknown option'],
  [['scor'], 'too many arguments'],
  [['--port', '70000'], 'at most 65535'],
  [['score'], 'give a recording'],
  [['score', 'a.wav', '--text', 'sheep'], '--language'],
  [['score', 'a.wav', '--language', 'en'], '--text or --ipa'],
  [['score', ...SHEEP, '--target', 'one'], 'whole number'],
  [['score', 'a.wav', '--batch', 'b.jsonl'], 'not both'],
])('%j is wrong usage', (args, cause) => {
  expect(run(args)).toMatchObject({ status: 2, stdout: '', stderr: expect.stringContaining(cause) });
});

describe('one take', () => {
  test('is reported to a person, without colour codes in a pipe', () => {
    const { status, stdout } = run(['score', ...SHEEP.with(-1, 'ship'), '--target', '1']);
    expect(status).toBe(0);
    expect(stdout).toMatch(/^ship {2}\/ʃɪp\/\n\n {2}Total +\d+ {2}━+·+\n/);
    expect(stdout).toMatch(/[✗~] ɪ .* sounded closer to i/);
    expect(stdout).toMatch(/\n• \w/);
  });

  test.each([
    [SHEEP.with(0, 'my takes/zeros.wav'), /Not scored\. .*microphone/i],
    [SHEEP.with(0, fixture('long.m4a')), /longer than 30 seconds/],
    [SHEEP.with(-1, 'shp'), /^error: no English example word "shp"\n$/],
  ])('%j fails with its cause', (args, cause) => {
    expect(run(['score', ...args])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(cause),
    });
  });

  test('gets the same answer from `npm run score`, with paths from where that was typed', () => {
    const args = ['--prefix', resolve('.'), 'run', '-s', 'score', '--', ...SHEEP, '--json'];
    const { stdout } = spawnSync('npm', args, { cwd: home, encoding: 'utf8' });
    expect(stdout).toContain('"total"');
    expect(stdout).toBe(run(['score', ...SHEEP, '--json']).stdout);
  });
});

describe('a batch', () => {
  test('has an answer for each request, in order, whatever its bad lines, mark and line ends', () => {
    const lines = [
      line({ note: 1 }),
      '',
      '{"audio": ',
      line({ text: 'shp' }),
      '  ',
      '[]',
      line({ audio: 'zeros.wav' }),
      line(),
    ];
    writeFileSync(join(home, 'my takes/batch.jsonl'), `\ufeff${lines.join('\r\n')}`);
    const { status, stdout } = run(['score', '--batch', 'my takes/batch.jsonl']);
    const [first, ...rest] = answersIn(stdout);
    expect(status).toBe(0);
    expect(Object.keys(first)).toEqual(['total', 'sound', 'length', 'pitch', 'phones', 'tips']);
    expect(first.phones).toEqual(['ʃ', 'i', 'p'].map((ipa) => ({ ipa, score: expect.any(Number) })));
    expect(first.tips).toContainEqual(expect.any(String));
    expect(rest).toEqual([
      { error: 'line 3 is not valid JSON' },
      { error: 'no English example word "shp"' },
      { error: 'a request must be a JSON object' },
      { rejected: 'too-quiet' },
      first,
    ]);
  });

  test('may come on standard input, with paths from --root', () => {
    const { stdout } = run(['score', '--batch', '-', '--root', 'my takes'], `${line()}\n`);
    expect(answersIn(stdout)).toMatchObject([{ total: expect.any(Number) }]);
  });

  test.each([
    ['missing.jsonl', 'no such file'],
    ['my takes/zeros.wav', 'not text in UTF-8'],
  ])('fails when it is %s', (path, cause) => {
    expect(run(['score', '--batch', path])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  });
});

test('with no command it serves the app on loopback, and a second copy says that the port is taken', async () => {
  const server = spawn(process.execPath, [COMMAND, '--port', '0']);
  onTestFinished(() => void server.kill());
  const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(String(await once(server.stdout, 'data')))!;
  expect(await (await fetch(`${url}/symbol/en.ih`)).text()).toBe('the app');
  expect(run(['--port', port])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already in use'),
  });
});
