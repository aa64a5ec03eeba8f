import { type ReactElement, useState } from 'react';

import { documents } from '@/device/documents';
import { SettingsEntry } from '@/features/settings/settings-entry';
import { useJob } from '@/features/settings/use-job';
import { describeSize, FAILURE_ADVICE } from '@/features/settings/wording';
import { importBackup, type OnProgress, storage, type StorageResult, useTotal } from '@/storage';
import { Notice, Section, Switch } from '@/ui';

import { deliverBackup, deliverCsv } from './transfers';
import { describeImport, describeImportFailure, type Outcome } from './wording';

/** Base64 writes three bytes as four characters. */
const ENCODING_GROWTH = 4 / 3;

export function BackupSection(): ReactElement {
  const recordingBytes = useTotal('recordingBytes');
  const [withRecordings, setWithRecordings] = useState(true);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const job = useJob();

  async function runExport(work: (onProgress: OnProgress) => StorageResult<void>): Promise<void> {
    setOutcome(null);
    const result = await job.run('Exporting', work);
    if (result.isErr()) {
      setOutcome({ title: 'Not exported', message: FAILURE_ADVICE[result.error.kind], failed: true });
    }
  }

  async function runImport(): Promise<void> {
    setOutcome(null);
    const file = await documents
      .pick()
      .catch(() => setOutcome(describeImportFailure({ kind: 'refused', cause: 'unreadable' })));
    if (!file) return;
    const result = await job.run('Importing', (onProgress) => importBackup(storage, file, onProgress));
    setOutcome(result.match(describeImport, describeImportFailure));
  }

  return (
    <Section title="Your data">
      <SettingsEntry
        title="Export a backup"
        detail="Everything in one file, for a new phone"
        icon="share"
        disabled={job.busy}
        onPress={() => void runExport((onProgress) => deliverBackup(withRecordings, onProgress))}
      />
      {recordingBytes > 0 && (
        <Switch
          label="Include recordings"
          detail={`Adds ${describeSize(recordingBytes * ENCODING_GROWTH)} of your voice to the backup`}
          value={withRecordings}
          onChange={setWithRecordings}
        />
      )}
      <SettingsEntry
        title="Export history as CSV"
        detail="Every attempt, for a spreadsheet"
        icon="share"
        disabled={job.busy}
        onPress={() => void runExport(deliverCsv)}
      />
      <SettingsEntry
        title="Import a backup"
        detail="Adds to what is here, and replaces nothing"
        icon="import"
        disabled={job.busy}
        onPress={() => void runImport()}
      />
      {job.progress}
      {outcome && (
        <Notice
          urgent
          tone={outcome.failed ? 'rubric' : 'ink'}
          title={outcome.title}
          message={outcome.message}
        />
      )}
    </Section>
  );
}
