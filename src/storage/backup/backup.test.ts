import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { catalogueOf } from '@/catalogue';
import { statsOf } from '../testing/device';
import {
  backupOf,
  expectFilesToMatchLinks,
  historyOf,
  newDevice,
  practise,
  SHIP,
  summaryOf,
} from '../testing/helpers';
import { documentOf, takeOf } from '../testing/samples';
import { exportCsv } from './csv';
import { exportBackup } from './export';
import { MAX_BACKUP_BYTES, MAX_LINE_BYTES } from './format';
import { importBackup } from './import';

const JAPANESE = catalogueOf('ja').symbols[0].examples[0];

async function oldPhone() {
  const device = newDevice();
  const storage = await device.launch();
  storage.updateSettings({ rate: 0.5, pitch: 1.5 });
  storage.setFavourite('en.ih', true);
  await practise(storage, 55, SHIP, 'i');
  await practise(storage, 91, JAPANESE);
  await storage.saveCheck(SHIP.word, takeOf(SHIP, 40, ''));
  await storage.saveDrill({ kind: 'quiz', word: SHIP.word, itemId: 'write', right: false, answer: 'ʃip' });
  return { device, storage, backup: await backupOf(storage) };
}

const contents = (device) => {
  const { 'loose-files': _, ...rows } = device.rows();
  return { rows, files: device.recordingNames() };
};

describe('a backup', () => {
  it('carries everything to a new phone, and importing it again changes nothing', async () => {
    const old = await oldPhone();
    const device = newDevice();
    const storage = await device.launch();
    const first = await importBackup(storage, documentOf(old.backup));
    expect(first._unsafeUnwrap()).toMatchObject({ attempts: 4, recordings: 3, favourites: 1 });
    expect(contents(device)).toEqual(contents(old.device));
    expect(await backupOf(storage)).toBe(old.backup);

    const second = await importBackup(storage, documentOf(old.backup));
    expect(second._unsafeUnwrap()).toMatchObject({ attempts: 0, recordings: 0, favourites: 0 });
    expect(contents(device)).toEqual(contents(old.device));
  });

  it('merges with what is there, where settings made on this phone win', async () => {
    const { backup } = await oldPhone();
    const storage = await newDevice().launch();
    storage.updateSettings({ rate: 1.25 });
    await practise(storage, 88);
    await importBackup(storage, documentOf(backup));
    expect(storage.settings()).toMatchObject({ rate: 1.25, pitch: 1.5 });
    expect((await statsOf(storage, 'en')).symbols['en.ih']).toMatchObject({ attempts: 2, bestScore: 88 });
  });

  it('without recordings brings no links, and one with them fills them in later', async () => {
    const old = await oldPhone();
    const device = newDevice();
    const storage = await device.launch();
    await importBackup(storage, documentOf(await backupOf(old.storage, false)));
    expect(device.recordingNames()).toEqual([]);
    expectFilesToMatchLinks(device);
    await importBackup(storage, documentOf(old.backup));
    expect(contents(device)).toEqual(contents(old.device));
  });

  it('writes no audio on a phone that keeps none, and says so', async () => {
    const device = newDevice();
    const storage = await device.launch();
    storage.updateSettings({ keepRecordings: false });
    const result = await importBackup(storage, documentOf((await oldPhone()).backup));
    expect(result._unsafeUnwrap()).toMatchObject({ attempts: 4, recordings: 0, recordingsLeftOut: true });
    expect(device.recordingNames()).toEqual([]);
  });

  it('keeps the newest twenty recordings of a word, however often it is imported', async () => {
    const { backup } = await oldPhone();
    const device = newDevice();
    device.time = new Date('2028-01-01');
    const storage = await device.launch();
    for (let total = 0; total < 19; total++) await practise(storage, total);
    await importBackup(storage, documentOf(backup));
    const once = contents(device);
    await importBackup(storage, documentOf(backup));
    expect(contents(device)).toEqual(once);
    expect((await historyOf(storage)).filter((attempt) => !attempt.recordingUri)).toMatchObject([
      { total: 55 },
    ]);
    expectFilesToMatchLinks(device);
  });

  it('is written and read in pieces, with progress, and carries on after storage was full', async () => {
    const old = await newDevice().launch();
    const samples = new Float32Array(80_000).fill(0.25);
    for (let total = 0; total < 20; total++)
      await old.savePractice(SHIP, { ...takeOf(SHIP, total), samples });
    const pieces: string[] = [];
    await exportBackup(old, (text) => pieces.push(text), { withRecordings: true });
    expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThan(1_000_000);

    const device = newDevice();
    const storage = await device.launch();
    const file = documentOf(pieces.join(''));
    const stopped = await importBackup(storage, file, (share) => (device.filesFull = share > 0.3));
    expect(stopped._unsafeUnwrapErr().kind).toBe('full');
    expect(summaryOf(storage).attempts).toBe(9);
    expectFilesToMatchLinks(device);

    device.filesFull = false;
    const shares: number[] = [];
    await importBackup(storage, file, (share) => shares.push(share));
    expect(device.recordingNames()).toHaveLength(20);
    expect(shares).toEqual(shares.toSorted());
    expect([shares.length, shares.at(-1)]).toEqual([6, 1]);
  });

  it('reports a file that cannot be written', async () => {
    const full = () => {
      throw new Error('There isn’t enough space.');
    };
    const result = await exportBackup((await oldPhone()).storage, full, { withRecordings: false });
    expect(result._unsafeUnwrapErr().kind).toBe('full');
  });

  it('still opens after an editor added a byte order mark, CRLF and blank lines', async () => {
    const edited = `\ufeff${(await oldPhone()).backup.replaceAll('\n', '\r\n\r\n')}`;
    const result = await importBackup(await newDevice().launch(), documentOf(edited));
    expect(result._unsafeUnwrap().attempts).toBe(4);
  });
});

describe('a bad file is refused with the cause, and nothing changes', () => {
  const withoutLine = (text: string, index: number) => text.split('\n').toSpliced(index, 1).join('\n');
  const cases: [string, (backup: string) => string | Uint8Array, object][] = [
    ['empty', () => '', { cause: 'empty' }],
    ['a spreadsheet', () => 'word,total\nship,80\n', { cause: 'foreign' }],
    ['another app’s JSON', () => '{"format":"other","version":1}\n', { cause: 'foreign' }],
    ['a video', () => new Uint8Array(3 * MAX_LINE_BYTES).fill(0x80), { cause: 'foreign' }],
    ['newer', (backup) => backup.replace('"version":1', '"version":2'), { cause: 'newer' }],
    ['cut in its header', (backup) => backup.slice(0, 40), { cause: 'truncated' }],
    ['cut in a line', (backup) => backup.slice(0, -200), { cause: 'truncated' }],
    ['cut between lines', (backup) => withoutLine(backup, -2), { cause: 'truncated' }],
    [
      'one endless line',
      (backup) => backup.replace('ʃip', 'x'.repeat(MAX_LINE_BYTES)),
      { cause: 'oversized' },
    ],
    [
      'a line lost',
      (backup) => withoutLine(backup, 3),
      { detail: expect.stringContaining('expects 6 records') },
    ],
    ['two backups joined', (backup) => backup + backup, { detail: 'Line 9 follows the end of the backup.' }],
    [
      'a score of 910',
      (backup) => backup.replace('"total":91', '"total":910'),
      { cause: 'damaged', detail: 'Line 7 has an invalid attempt.total.' },
    ],
    [
      'a path for an id',
      (backup) => backup.replace(/"id":"/, '"id":"../../'),
      { detail: 'Line 4 has an invalid attempt.id.' },
    ],
    ['audio cut short', (backup) => backup.replace(/UklGR(.{99}).{4}/, 'UklGR$1'), { cause: 'damaged' }],
  ];

  it.each(cases)('%s', async (_name, spoil, expected) => {
    const file = documentOf(spoil((await oldPhone()).backup));
    const device = newDevice();
    const result = await importBackup(await device.launch(), file);
    expect(result._unsafeUnwrapErr()).toMatchObject({ kind: 'refused', ...expected });
    await device.quit();
    expect(contents(device)).toEqual({ rows: { format: '1' }, files: [] });
  });

  it('oversized or unreadable', async () => {
    const storage = await newDevice().launch();
    const read = () => Promise.reject(new Error('The card was removed.'));
    const causeAt = async (size) => (await importBackup(storage, { size, read }))._unsafeUnwrapErr().cause;
    expect([await causeAt(MAX_BACKUP_BYTES + 1), await causeAt(100)]).toEqual(['oversized', 'unreadable']);
  });

  it('or it imports as sound data, whatever bytes or values are changed', async () => {
    const lines = (await backupOf((await oldPhone()).storage, false)).trim().split('\n');
    const bytes = new TextEncoder().encode(lines.join('\n'));
    const spliced = fc
      .tuple(fc.nat(bytes.length), fc.nat(3), fc.uint8Array({ maxLength: 3 }))
      .map(([at, count, insert]) => Uint8Array.from([...bytes].toSpliced(at, count, ...insert)));
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('__proto__', 'constructor', 'a/b', 'a b', '\ud800', '\uffff', '\u0001', 1e21, -1, 1440),
    );
    const edited = fc.tuple(fc.nat(110), value).map(([target, replacement]) => {
      let index = 0;
      const swap = (_key, original) => (index++ === target ? replacement : original);
      return lines.map((line) => JSON.stringify(JSON.parse(line, swap))).join('\n');
    });

    const device = newDevice();
    const storage = await device.launch();
    const outcomes = new Set<boolean>();
    const check = async (content) => {
      await storage.reset(['en', 'fr', 'ja', 'de']);
      const before = device.rows();
      const result = await importBackup(storage, documentOf(content));
      outcomes.add(result.isOk());
      if (result.isErr()) {
        expect(result.error.kind).toBe('refused');
        expect(device.rows()).toEqual(before);
        return;
      }
      // What went in can be shown, exported and taken out again.
      await backupOf(storage);
      for (const attempt of [...(await historyOf(storage)), ...(await historyOf(storage, 'en', 'drills'))]) {
        (await storage.deleteAttempt(attempt))._unsafeUnwrap();
      }
      expect(await statsOf(storage, 'en')).toMatchObject({ confusions: [], soundCheck: null });
      expect(Object.keys(device.rows()).filter((key) => key.startsWith('en/'))).toEqual([
        'en/cache/totals/all',
      ]);
    };
    await fc.assert(fc.asyncProperty(fc.oneof(spliced, edited), check), { seed: 6, numRuns: 1000 });
    expect(outcomes.size).toBe(2);
  });
});

describe('the CSV', () => {
  async function csvOf(storage) {
    let text = '';
    (await exportCsv(storage, (piece) => (text += piece)))._unsafeUnwrap();
    return { text, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
  }

  it('lists every attempt, marked as UTF-8 so that IPA and kana stay intact', async () => {
    const { text, rows } = await csvOf((await oldPhone()).storage);
    expect(text.startsWith('\ufefflocal time,')).toBe(true);
    expect(rows).toMatchObject([
      { word: 'ship', phones: 'ʃ ɪ p', symbol: 'ɪ', total: '55', pitch: '', 'heard instead': 'ɪ → i' },
      { kind: 'check', symbol: '', 'heard instead': 'ɪ → ∅' },
      { kind: 'quiz', total: '', 'drill answer': 'ʃip', 'drill result': 'wrong' },
      { language: 'Japanese', word: JAPANESE.word.text, total: '91' },
    ]);
  });

  it('lets no cell become a formula', async () => {
    const storage = await newDevice().launch();
    const answers = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\n2', 'a,"b"\n=1'];
    for (const answer of answers) {
      await storage.saveDrill({ kind: 'quiz', word: SHIP.word, itemId: 'write', right: false, answer });
    }
    const cells = (await csvOf(storage)).rows.map((row) => row['drill answer']);
    expect(cells).toEqual([...answers.slice(0, -1).map((answer) => `'${answer}`), answers.at(-1)]);
  });
});
