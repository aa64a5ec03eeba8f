import { describeSize, FAILURE_ADVICE } from '@/features/settings/wording';
import { type BackupRefusal, type ImportFailure, type ImportSummary, MAX_BACKUP_BYTES } from '@/storage';
import { counted } from '@/ui';

export interface Outcome {
  title: string;
  message: string;
  failed?: boolean;
}

const REFUSALS: Record<BackupRefusal['cause'], string> = {
  empty: 'The file is empty.',
  foreign: 'The file is not a Phonetic Trainer backup. Choose one made with “Export a backup”.',
  newer: 'The backup was made by a newer version of the app. Update the app first.',
  oversized: `The file, or one entry in it, is too large for a backup (at most ${describeSize(MAX_BACKUP_BYTES)}).`,
  truncated: 'The backup is cut short. Copy or export it again.',
  damaged: 'The backup is damaged.',
  unreadable: 'The file could not be read.',
};

export function describeImportFailure(failure: ImportFailure): Outcome {
  if (failure.kind !== 'refused') {
    const message = `${FAILURE_ADVICE[failure.kind]} Importing the same file again adds only what is missing.`;
    return { title: 'The import stopped', message, failed: true };
  }
  const sentences = [REFUSALS[failure.cause], failure.detail, 'Nothing was changed.'];
  return { title: 'Not imported', message: sentences.filter(Boolean).join(' '), failed: true };
}

export function describeImport({
  attempts,
  favourites,
  recordings,
  recordingsLeftOut,
}: ImportSummary): Outcome {
  const added = [
    attempts > 0 && counted(attempts, 'attempt'),
    recordings > 0 && counted(recordings, 'recording'),
    favourites > 0 && counted(favourites, 'favourite'),
  ].filter(Boolean);
  const list = added.join(', ').replace(/, (?!.*, )/, ' and ');
  const leftOut = recordingsLeftOut ? ' Recordings were left out, as “Keep my recordings” is off.' : '';
  return {
    title: 'Backup imported',
    message: (list ? `Added ${list}.` : 'There was nothing new to add.') + leftOut,
  };
}
