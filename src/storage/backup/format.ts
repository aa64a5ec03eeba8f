import { z } from 'zod';
import type { StorageFailure } from '../failure';
import { attemptSchema, countSchema, favouriteSchema, settingsSchema } from '../schema';

// A backup is JSON Lines: a header, then one record a line, then an end line that counts the records.

export const BACKUP_FORMAT = 'phonetic-trainer-backup';

/** Twenty five-second recordings of every word in the catalogue come to less. */
export const MAX_BACKUP_BYTES = 8_000_000_000;
/** Room for an attempt with half a minute of audio. */
export const MAX_LINE_BYTES = 2_000_000;

export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

export const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('settings'), settings: settingsSchema.partial() }),
  z.object({ type: z.literal('favourite'), favourite: favouriteSchema }),
  z.object({ type: z.literal('attempt'), attempt: attemptSchema, wavBase64: z.string().optional() }),
  z.object({ type: z.literal('end'), records: countSchema }),
]);
export type BackupRecord = z.infer<typeof recordSchema>;

/** Why a file was not imported. Nothing has changed. */
export interface BackupRefusal {
  kind: 'refused';
  cause: 'empty' | 'foreign' | 'newer' | 'oversized' | 'truncated' | 'damaged' | 'unreadable';
  /** Where and what, for a damaged file. */
  detail?: string;
}

export type ImportFailure = BackupRefusal | StorageFailure;

export const refusal = (cause: BackupRefusal['cause'], detail?: string): BackupRefusal => ({
  kind: 'refused',
  cause,
  detail,
});
