import { Result, ResultAsync } from 'neverthrow';

import { documents } from '@/device/documents';
import {
  exportBackup,
  exportCsv,
  localDay,
  type OnProgress,
  storage,
  type StorageResult,
  toFailure,
} from '@/storage';

const createDocument = Result.fromThrowable(documents.create, toFailure);

/** Writes a dated file, and hands it over only once it is complete. */
const deliver = (
  name: string,
  extension: string,
  mimeType: string,
  write: (append: (text: string) => void) => StorageResult<void>,
): StorageResult<void> =>
  createDocument(`phonetic-trainer-${name}-${localDay(new Date())}.${extension}`, mimeType).asyncAndThen(
    (file) => write(file.append).andThen(() => ResultAsync.fromPromise(file.deliver(), toFailure)),
  );

export const deliverBackup = (withRecordings: boolean, onProgress: OnProgress): StorageResult<void> =>
  deliver('backup', 'jsonl', 'application/octet-stream', (append) =>
    exportBackup(storage, append, { withRecordings, onProgress }),
  );

export const deliverCsv = (onProgress: OnProgress): StorageResult<void> =>
  deliver('history', 'csv', 'text/csv', (append) => exportCsv(storage, append, onProgress));
