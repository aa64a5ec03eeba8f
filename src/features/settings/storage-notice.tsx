import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { storage, type StorageNotice as Trouble, useStorageNotice } from '@/storage';
import { Column, ConfirmDialog, counted, Notice, showToast, useStyles, type Colours } from '@/ui';

import { useJob } from './use-job';
import { FAILURE_ADVICE } from './wording';

function describe({ problem, storageFull, unsavedAttempts }: Trouble): { title: string; message: string } {
  const waiting = unsavedAttempts > 0 ? ` ${counted(unsavedAttempts, 'attempt')} waiting to be saved.` : '';
  const freeSpace = storageFull ? 'Free some space and keep' : 'Keep';
  switch (problem) {
    case 'newer':
      return {
        title: 'Update the app',
        message: `A newer version saved your progress. It is untouched, but nothing new can be saved.${waiting}`,
      };
    case 'damaged':
      return {
        title: 'Some saved progress cannot be read',
        message: `Nothing has been overwritten. Repair keeps all that is readable.${waiting}`,
      };
    case 'not-loaded':
      return {
        title: 'Your progress could not be loaded',
        message: `${storageFull ? 'Storage is full. ' : ''}Nothing has been overwritten.${waiting}`,
      };
    case 'not-saved':
      return {
        title: storageFull ? 'Not saved: storage is full' : 'Not saved yet',
        message: `${freeSpace} the app open; it will try again.${waiting}`,
      };
    case 'audio-not-saved':
      return {
        title: storageFull ? 'Storage is full' : 'The recording could not be kept',
        message: 'Your attempt was saved without its recording.',
      };
  }
}

/** For a sheet, which covers the notice below: says at once if the attempt was not saved in full. */
export function SaveWarning(): ReactElement | null {
  const trouble = useStorageNotice();
  return trouble && <Notice tone="rubric" {...describe(trouble)} />;
}

/** Takes its own room below every screen, so that it hides no control. */
export function StorageNotice(): ReactElement | null {
  const trouble = useStorageNotice();
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();
  const [beyondRepair, setBeyondRepair] = useState(false);
  const job = useJob();
  if (trouble === null) return null;

  async function attempt(label: string, remedy: typeof storage.repair): Promise<void> {
    setBeyondRepair(false);
    const result = await job.run(label, remedy);
    if (result.isOk()) showToast({ message: 'Your progress is being saved again' });
    else if (result.error.kind === 'damaged' && remedy === storage.repair) setBeyondRepair(true);
    else showToast({ message: FAILURE_ADVICE[result.error.kind] });
  }

  const retry = { label: 'Try again', onPress: () => void attempt('Trying again', storage.start) };
  const actions = {
    newer: undefined,
    damaged: { label: 'Repair', onPress: () => void attempt('Repairing', storage.repair) },
    'not-loaded': retry,
    'not-saved': retry,
    'audio-not-saved': { label: 'OK', onPress: storage.dismissAudioNotice },
  };
  return (
    <ScrollView testID="storage-notice" style={styles.bar} contentContainerStyle={{ paddingBottom: bottom }}>
      <Column>
        <Notice
          urgent
          tone="rubric"
          {...describe(trouble)}
          action={job.busy ? undefined : actions[trouble.problem]}
        />
        {job.progress}
      </Column>
      <ConfirmDialog
        visible={beyondRepair}
        title="This cannot be repaired"
        message="You can start with an empty history, and import a backup if you have one. The damaged file stays on the device."
        confirmLabel="Start afresh"
        onConfirm={() => void attempt('Starting afresh', storage.startAfresh)}
        onCancel={() => setBeyondRepair(false)}
      />
    </ScrollView>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({ bar: { flexGrow: 0, maxHeight: '40%', backgroundColor: colours.paper } });
