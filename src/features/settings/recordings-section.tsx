import { type ReactElement, useState } from 'react';

import { RECORDINGS_PER_WORD, storage, useSettings, useTotal } from '@/storage';
import { ConfirmDialog, counted, Section, showToast, Switch } from '@/ui';

import { SettingsEntry } from './settings-entry';
import { useJob } from './use-job';
import { describeSize, FAILURE_ADVICE } from './wording';

export function RecordingsSection(): ReactElement {
  const { keepRecordings } = useSettings();
  const count = useTotal('recordings');
  const size = describeSize(useTotal('recordingBytes'));
  const [asking, setAsking] = useState(false);
  const job = useJob();

  function setKeeping(keep: boolean): void {
    storage.updateSettings({ keepRecordings: keep });
    if (!keep && count > 0) setAsking(true);
  }

  async function deleteAll(): Promise<void> {
    setAsking(false);
    const result = await job.run('Deleting recordings', (onProgress) => storage.deleteRecordings(onProgress));
    showToast({ message: result.isOk() ? 'Recordings deleted' : FAILURE_ADVICE[result.error.kind] });
  }

  return (
    <Section title="Recordings">
      <Switch
        label="Keep my recordings"
        detail={`The last ${RECORDINGS_PER_WORD} of each word, on this device only`}
        value={keepRecordings}
        onChange={setKeeping}
      />
      <SettingsEntry
        title="Delete recordings"
        detail={count === 0 ? 'None kept, no space used' : `${counted(count, 'recording')} · ${size}`}
        icon="trash"
        disabled={count === 0 || job.busy}
        onPress={() => setAsking(true)}
      />
      {job.progress}
      <ConfirmDialog
        visible={asking}
        title={`Delete ${counted(count, 'kept recording')}?`}
        message={`This frees ${size} and cannot be undone. Your scores stay.`}
        confirmLabel="Delete"
        cancelLabel="Keep"
        onConfirm={() => void deleteAll()}
        onCancel={() => setAsking(false)}
      />
    </Section>
  );
}
