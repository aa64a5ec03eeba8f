import { err, ok, type Result } from 'neverthrow';
import type { IncomingDocument } from '@/device/documents/types';
import { type BackupRefusal, MAX_LINE_BYTES, refusal } from './format';

const NEWLINE = 0x0a;

export interface Lines {
  /** Whole lines. Bytes that are not UTF-8 become U+FFFD. */
  lines: string[];
  /** The share of the file read so far. */
  share: number;
}

/** Reads a window at a time, so that memory does not depend on the file's size. */
export async function* readLines(document: IncomingDocument): AsyncGenerator<Result<Lines, BackupRefusal>> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < document.size;) {
    const bytes = await document.read(offset, MAX_LINE_BYTES).catch(() => null);
    if (!bytes?.length) return yield err(refusal('unreadable'));
    const isLast = offset + bytes.length >= document.size;
    const end = isLast ? bytes.length : bytes.lastIndexOf(NEWLINE) + 1;
    if (end === 0) return yield err(refusal(offset === 0 ? 'foreign' : 'oversized'));
    offset += end;
    const lines = decoder.decode(bytes.subarray(0, end)).replace(/\n$/, '').split('\n');
    yield ok({ lines, share: offset / document.size });
  }
}
