import { toByteArray } from 'base64-js';
import { err, ok, Result } from 'neverthrow';
import type { IncomingDocument } from '@/device/documents/types';
import type { AttemptWithAudio } from '../attempts';
import { tryParse } from '../draft';
import { type Favourite, FORMAT_VERSION, type Settings } from '../schema';
import { isRecording } from '../wav';
import {
  BACKUP_FORMAT,
  type BackupRefusal,
  headerSchema,
  MAX_BACKUP_BYTES,
  recordSchema,
  refusal,
} from './format';
import { readLines } from './lines';

export interface BackupPart {
  settings: Partial<Settings>;
  favourites: Favourite[];
  attempts: AttemptWithAudio[];
}

/** Small enough that the screen stays alive between parts, and that each is one quick commit. */
const RECORDS_PER_PART = 500;
const HEADER_START = `{"format":"${BACKUP_FORMAT}"`;

const parseJson = Result.fromThrowable((line: string): unknown => JSON.parse(line));
const decodeBase64 = Result.fromThrowable(toByteArray);

/** Follows a backup line by line, and says what is wrong with the first line that breaks the format. */
class BackupReader {
  private stage: 'header' | 'records' | 'ended' = 'header';
  private lineNumber = 0;
  private records = 0;

  get isComplete(): boolean {
    return this.stage === 'ended';
  }

  get hasBegun(): boolean {
    return this.stage !== 'header';
  }

  read(line: string, isLast: boolean, part: BackupPart): BackupRefusal | null {
    this.lineNumber++;
    if (line.trim() === '') return null;
    if (this.stage === 'ended') return this.damaged('follows the end of the backup');
    if (this.stage === 'header') return this.readHeader(line, isLast);

    const json = parseJson(line);
    if (json.isErr()) return isLast ? refusal('truncated') : this.damaged('is not valid JSON');
    if (line.includes('\ufffd')) return this.damaged('is not UTF-8 text');
    const { data: record, error } = recordSchema.safeParse(json.value);
    if (error) return this.damaged(`has an invalid ${error.issues[0].path.join('.') || 'record'}`);

    if (record.type === 'end') {
      this.stage = 'ended';
      if (record.records === this.records) return null;
      return this.damaged(`expects ${record.records} records, but the file has ${this.records}`);
    }
    this.records++;
    if (record.type === 'settings') Object.assign(part.settings, record.settings);
    else if (record.type === 'favourite') part.favourites.push(record.favourite);
    else if (record.wavBase64 === undefined) part.attempts.push({ attempt: record.attempt, wav: null });
    else {
      const wav = decodeBase64(record.wavBase64).unwrapOr(null);
      if (!wav || !isRecording(wav)) return this.damaged('has a broken recording');
      part.attempts.push({ attempt: record.attempt, wav });
    }
    return null;
  }

  private readHeader(line: string, isLast: boolean): BackupRefusal | null {
    const header = tryParse(line, headerSchema);
    if (!header) return refusal(isLast && line.startsWith(HEADER_START) ? 'truncated' : 'foreign');
    this.stage = 'records';
    return header.version > FORMAT_VERSION ? refusal('newer') : null;
  }

  private damaged(fault: string): BackupRefusal {
    return refusal('damaged', `Line ${this.lineNumber} ${fault}.`);
  }
}

/** Yields the backup in checked parts, each with the share of the file read. An error is the last thing. */
export async function* readBackup(
  document: IncomingDocument,
): AsyncGenerator<Result<[BackupPart, number], BackupRefusal>> {
  if (document.size > MAX_BACKUP_BYTES) return yield err(refusal('oversized'));
  const reader = new BackupReader();
  let shareBefore = 0;

  for await (const window of readLines(document)) {
    if (window.isErr()) return yield err(window.error);
    const { lines, share } = window.value;
    for (let start = 0; start < lines.length; start += RECORDS_PER_PART) {
      const end = Math.min(start + RECORDS_PER_PART, lines.length);
      const part: BackupPart = { settings: {}, favourites: [], attempts: [] };
      for (let index = start; index < end; index++) {
        const refused = reader.read(lines[index], share === 1 && index === lines.length - 1, part);
        if (refused) return yield err(refused);
      }
      yield ok([part, shareBefore + ((share - shareBefore) * end) / lines.length]);
    }
    shareBefore = share;
  }
  if (!reader.isComplete) yield err(refusal(reader.hasBegun ? 'truncated' : 'empty'));
}
