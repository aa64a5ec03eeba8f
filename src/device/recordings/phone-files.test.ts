import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { Paths } from '../../../test/fakes/file-system';
import { databaseHost } from '../database';
import { documents } from '../documents';
import { recordingFiles } from '.';

const { getDocumentAsync, shareAsync } = vi.hoisted(() => ({
  getDocumentAsync: vi.fn(),
  shareAsync: vi.fn(),
}));
vi.mock('expo-file-system', () => import('../../../test/fakes/file-system'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync }));
vi.mock('expo-sharing', () => ({ shareAsync }));
vi.mock('expo-sqlite', () => ({}));

afterAll(() => rmSync(dirname(Paths.document), { recursive: true }));

function place(path: string, text: string): string {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return path;
}

it('keeps recordings in one folder under Documents, and removes a file or a language', async () => {
  for (const name of ['en/a.wav', 'en/a.wav', 'en/b.wav', 'ja/c.wav']) {
    await recordingFiles.write(name, Uint8Array.of(1, 2));
  }
  expect(await recordingFiles.read('en/a.wav')).toEqual(Uint8Array.of(1, 2));
  for (const name of ['en/a.wav', 'en/a.wav', 'ja/', 'ja/']) await recordingFiles.remove(name);
  expect(await recordingFiles.read('en/a.wav')).toBeNull();
  expect(readdirSync(join(Paths.document, 'recordings'), { recursive: true })).toEqual(['en', 'en/b.wav']);
});

it('shares an export from the cache, and drops the one before', async () => {
  documents.create('old.csv', 'text/csv').append('old');
  const file = documents.create('new.csv', 'text/csv');
  file.append('ʃɪp,');
  file.append('傘');
  await file.deliver();
  const path = join(Paths.cache, 'exports', 'new.csv');
  expect(shareAsync).toHaveBeenCalledWith(path, { mimeType: 'text/csv' });
  expect([readFileSync(path, 'utf8'), readdirSync(dirname(path))]).toEqual(['ʃɪp,傘', ['new.csv']]);
});

it('reads a picked file in parts, and gives nothing when the learner cancels', async () => {
  const uri = join(Paths.cache, 'DocumentPicker', 'copy');
  getDocumentAsync.mockImplementationOnce(async () => ({ assets: [{ uri: place(uri, 'abcdef') }] }));
  const file = (await documents.pick())!;
  expect([file.size, new TextDecoder().decode(await file.read(4, 100))]).toEqual([6, 'ef']);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documents.pick()).toBeNull();
  expect(existsSync(uri)).toBe(false);
});

it('sets a damaged database aside together with its log', async () => {
  const folder = join(Paths.document, 'SQLite');
  for (const name of ['practice.db', 'practice.db-wal']) place(join(folder, name), name);
  await databaseHost.setAside!();
  expect(readdirSync(folder).join()).toMatch(/^(damaged-\d+\.db),\1-wal$/);
});
