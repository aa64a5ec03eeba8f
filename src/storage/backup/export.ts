import { fromByteArray } from 'base64-js';
import { readAudio } from '../attempts';
import type { StorageResult } from '../connection';
import { chosenSettings, FAVOURITE, favouritesOf, SETTING } from '../preferences';
import type { OnProgress } from '../progress';
import { type Attempt, FORMAT_VERSION, isScored } from '../schema';
import type { PracticeStorage } from '../storage';
import { isRecording } from '../wav';
import { BACKUP_FORMAT, type BackupRecord } from './format';
import { walkAttempts } from './walk';

/** Lines are handed on in pieces of about this many characters. */
const PIECE_LENGTH = 500_000;

export function exportBackup(
  storage: PracticeStorage,
  append: (text: string) => void,
  { withRecordings, onProgress }: { withRecordings: boolean; onProgress?: OnProgress },
): StorageResult<void> {
  const { connection, store } = storage;
  let piece = `${JSON.stringify({ format: BACKUP_FORMAT, version: FORMAT_VERSION })}\n`;
  let records = 0;

  function write(record: BackupRecord): void {
    piece += `${JSON.stringify(record)}\n`;
    records++;
    if (piece.length < PIECE_LENGTH && record.type !== 'end') return;
    append(piece);
    piece = '';
  }

  async function writeAttempts(attempts: Attempt[]): Promise<void> {
    for (const attempt of attempts) {
      const wav = withRecordings ? await readAudio(connection.files, attempt) : null;
      write({
        type: 'attempt',
        // A file name means nothing on another device.
        attempt: isScored(attempt) ? { ...attempt, recordingUri: null } : attempt,
        // One broken recording must not get the whole backup refused.
        wavBase64: wav && isRecording(wav) ? fromByteArray(wav) : undefined,
      });
    }
  }

  // Each step runs through the connection, so that a failure to write the file becomes a result too.
  return connection
    .run(async () => {
      write({ type: 'settings', settings: chosenSettings(store.getTable(SETTING)) });
      for (const favourite of favouritesOf(store.getTable(FAVOURITE)))
        write({ type: 'favourite', favourite });
    })
    .andThen(() => walkAttempts(connection, writeAttempts, onProgress))
    .andThen(() => connection.run(async () => write({ type: 'end', records })));
}
