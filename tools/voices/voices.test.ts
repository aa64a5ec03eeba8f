import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { withSilence } from '../audio/degrade';
import { readAudio } from '../audio/read-audio';
import { readClip } from '../corpus/corpus';
import { clipOf, CLIPS_FOLDER } from '../e2e/clips';
import type { ScoredAnswer } from '../score/answer';
import { RequestScorer } from '../score/request-scorer';
import { scratchFolder, wavOf } from '../score/testing';
import { sha256Of } from './checksum';
import { suitsAStore } from './sources';
import { listingOf, runVoices } from './testing';

const scratch = scratchFolder();
let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(scratch, 'run-'))));
const at = (name: string) => join(folder, name);
const readJson = (name: string) => JSON.parse(readFileSync(at(name), 'utf8'));

function voices(sources: object, ...args: string[]) {
  writeFileSync(at('sources.json'), JSON.stringify(sources));
  return runVoices([
    ...['sources', 'checksums'].flatMap((name) => [`--${name}`, at(`${name}.json`)]),
    '--cache',
    at('cache'),
    '--out',
    at('out'),
    ...args,
  ]);
}

/** Answers each path with the next of its replies, and then with the last. A number is a status. */
async function serve(replies: Record<string, (Uint8Array | number)[]>) {
  const asked: string[] = [];
  const server = createServer(({ url }, response) => {
    const path = decodeURIComponent(url!).replace('/owner/voices/0123456789ab/', '');
    asked.push(path);
    const queue = replies[path] ?? [404];
    const reply = queue.length > 1 ? queue.shift()! : queue[0];
    if (typeof reply === 'number') response.writeHead(reply).end();
    else response.end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { server, asked, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

const untrimmed = async (wordId: string, beforeMs: number) =>
  wavOf([withSilence(await readClip(clipOf(wordId)), beforeMs, 900)], 16_000);

/** The packed recording must be a whole MP3, as long as the listed word, that passes as that word. */
async function expectToHold(wordId: string) {
  const [language, text] = wordId.split('.');
  const [{ startByte, endByte }] = readJson(`out/voices-${language}.json`)[wordId];
  writeFileSync(at('clip.mp3'), readFileSync(at(`out/voices-${language}.bin`)).subarray(startByte, endByte));
  const { samples, sampleRateHz } = await readAudio(at('clip.mp3'));
  expect(Math.abs((1000 * samples.length) / sampleRateHz - (await listingOf(wordId)).endMs)).toBeLessThan(
    120,
  );
  const answer = await new RequestScorer(folder).score({ audio: 'clip.mp3', language, text });
  expect((answer as ScoredAnswer).total).toBeGreaterThanOrEqual(70);
}

test('only licences that suit an app store are taken', () => {
  const allowed = ['CC0', 'public domain', 'CC BY', 'CC BY-SA', 'CC BY 2.0 fr', 'CC BY-SA 4.0'];
  const others = ['GPL-3.0+', 'GPL-2.0', 'LGPL', 'CC BY-NC 4.0', 'CC BY-ND', ''];
  expect([...allowed, ...others].filter((licence) => suitsAStore({ licence }))).toEqual(allowed);
});

test('from a corpus: packs and credits what may ship, and --remove takes away only that', async () => {
  const { status, output } = await voices(
    {
      'en.sheep': [
        await listingOf('en.sheep'),
        await listingOf('en.sheep', { licence: 'GPL-3.0+', credit: 'Copyleft' }),
      ],
      'en.dinner': [await listingOf('en.dinner')],
      'fr.rue': [
        await listingOf('fr.rue', { origin: 'debian:sounds' }),
        await listingOf('fr.rue', { origin: 'owner/voices@0123456789ab' }),
      ],
      'ja.kasa': [await listingOf('ja.kasa', { accentAgrees: false })],
    },
    '--corpus',
    CLIPS_FOLDER,
  );
  expect(output).toContain(
    'Of 6 recordings, 1 are left out for their licence and 2 for having no file origin',
  );
  expect(output).toContain('3/3');
  expect(status).toBe(0);
  await expectToHold('en.sheep');
  await expectToHold('en.dinner');
  expect(readJson('out/voices-ja.json')['ja.kasa']).toMatchObject([{ showsAccent: false }]);
  expect(readFileSync(at('out/prepared-voices.js'), 'utf8')).not.toMatch(/Copyleft|voices-fr/);

  writeFileSync(at('out/mine.txt'), '');
  await runVoices(['--remove', '--out', at('out')]);
  expect(readdirSync(at('out'))).toEqual(['mine.txt']);
});

test('a corpus file with another checksum is refused, and earlier voices stay', async () => {
  await voices({ 'en.sheep': [await listingOf('en.sheep')] }, '--corpus', CLIPS_FOLDER);
  const swapped = await listingOf('en.sheep', { path: 'en.dinner.wav' });
  expect(await voices({ 'en.sheep': [swapped] }, '--corpus', CLIPS_FOLDER)).toEqual({
    status: 1,
    output: expect.stringContaining('its checksum is not the listed one'),
  });
  await expectToHold('en.sheep');
});

test('from origins: finds the word in the original, retries, resumes and notices a changed file', async () => {
  const original = await untrimmed('en.sheep', 1300);
  const name = '羊【sheep】 #1.wav';
  const { url, asked } = await serve({ [name]: [503, original, await untrimmed('en.sheep', 200)] });
  const sources = {
    'en.sheep': [await listingOf('en.sheep', { origin: `owner/voices@0123456789ab:${name}` })],
  };

  expect(await voices(sources, '--server', url)).toMatchObject({ status: 0 });
  await expectToHold('en.sheep');
  expect(Object.values(readJson('checksums.json'))).toEqual([sha256Of(original)]);

  expect(await voices(sources, '--server', url)).toMatchObject({ status: 0 });
  expect(asked).toEqual([name, name]);

  rmSync(at('cache'), { recursive: true });
  expect(await voices(sources, '--server', url)).toEqual({
    status: 1,
    output: expect.stringContaining('changed since its checksum was recorded'),
  });
});

test('a download that is missing, not audio or another word is left out, with no checksum recorded', async () => {
  const { url } = await serve({
    'en.sheep.wav': [await untrimmed('en.sheep', 0)],
    'en.dinner.wav': [await untrimmed('ja.kasa', 300)],
    'fr.rue.wav': [Buffer.from('<html>Sign in</html>')],
  });
  const ids = ['en.sheep', 'en.dinner', 'fr.rue', 'fr.roue'];
  const sources = Object.fromEntries(await Promise.all(ids.map(async (id) => [id, [await listingOf(id)]])));
  const { status, output } = await voices(sources, '--server', url);
  expect(output).toMatch(/en\.dinner .* does not hear the word/);
  expect(output).toMatch(/fr\.rue .* is not audio/);
  expect(output).toMatch(/fr\.roue .* answered 404/);
  expect(status).toBe(1);
  expect(Object.keys(readJson('out/voices-en.json'))).toEqual(['en.sheep']);
  expect(Object.keys(readJson('checksums.json'))).toHaveLength(1);
});

test('a server that has stopped answering is given up on', async () => {
  const { server, url } = await serve({});
  server.removeAllListeners('request').on('request', ({ socket }) => socket.destroy());
  const { status, output } = await voices(
    { 'en.sheep': Array(8).fill(await listingOf('en.sheep')) },
    '--server',
    url,
  );
  expect(output.match(/so it was not tried/g)).toHaveLength(3);
  expect(status).toBe(1);
  expect(existsSync(at('out'))).toBe(false);
});
