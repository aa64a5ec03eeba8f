import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { exampleById, symbolById } from '@/catalogue';
import { playSamples, stopPlayback, usePlaying } from '@/device';
import { openPractice } from '@/features/routes';
import { type Attempt, type Day, dayOf, isScored, keyOf, storage, wallClockOf } from '@/storage';
import { Entry, Icon, IconButton, Ipa, ScoreBadge, showToast, SwipeRow, Text, TOUCH_TARGET } from '@/ui';

import { describeDay } from './dates';

const KIND_NAMES = { check: 'sound check', listening: 'listening', speaking: 'speaking', quiz: 'IPA quiz' };

async function deleteAttempt(attempt: Attempt): Promise<void> {
  const result = await storage.deleteAttempt(attempt);
  if (result.isErr()) return showToast({ message: 'The attempt could not be deleted. Try again.' });
  const deleted = result.value;
  if (deleted === null) return;
  showToast({
    message: 'Attempt deleted',
    action: { label: 'Undo', onPress: () => void storage.save(deleted) },
  });
}

async function replay(attempt: Attempt): Promise<void> {
  const samples = (await storage.readRecording(attempt)).unwrapOr(null);
  const end =
    samples && (await playSamples({ samples, volume: storage.settings().volume, key: keyOf(attempt) }));
  if (end === null || end === 'failed') showToast({ message: 'This recording could not be played.' });
}

function ReplayButton({ attempt }: { attempt: Attempt }): ReactElement {
  const playing = usePlaying() === keyOf(attempt);
  return playing ? (
    <IconButton icon="stop" tone="rubric" label="Stop playing" onPress={stopPlayback} />
  ) : (
    <IconButton icon="play" label={`Play my ${attempt.wordText}`} onPress={() => void replay(attempt)} />
  );
}

export function HistoryEntry({ attempt, today }: { attempt: Attempt; today: Day }): ReactElement {
  const when = `${describeDay(dayOf(attempt), today)}, ${wallClockOf(attempt).slice(11, 16)}`;
  const detail = attempt.kind === 'practice' ? when : `${when} · ${KIND_NAMES[attempt.kind]}`;
  // Either may have left the catalogue since.
  const example = attempt.kind === 'practice' ? exampleById(attempt.exampleWordId) : undefined;
  const symbol = attempt.kind === 'practice' ? symbolById(attempt.symbolId) : undefined;
  const outcome = isScored(attempt) ? `score ${attempt.total}` : attempt.right ? 'right' : 'wrong';

  return (
    <SwipeRow
      deleteLabel={`Delete attempt at ${attempt.wordText}, ${outcome}`}
      onDelete={() => void deleteAttempt(attempt)}
    >
      <Entry
        testID="attempt"
        label={`${attempt.wordText}, ${outcome}, ${detail}`}
        onPress={example && (() => openPractice(example.id))}
        title={
          <Text variant="entry">
            {attempt.wordText}
            {symbol && (
              <Ipa spoken={symbol.name} tone="faded">
                {`  ${symbol.glyph}`}
              </Ipa>
            )}
          </Text>
        }
        detail={detail}
        trailing={
          isScored(attempt) ? (
            <ScoreBadge score={attempt.total} />
          ) : (
            <Icon name={attempt.right ? 'check' : 'cross'} tone={attempt.right ? 'good' : 'rubric'} />
          )
        }
        actions={
          isScored(attempt) && (
            <View style={styles.replay}>{attempt.recordingUri && <ReplayButton attempt={attempt} />}</View>
          )
        }
      />
    </SwipeRow>
  );
}

// Keeps its width when empty, so that the scores stand in one column.
const styles = StyleSheet.create({ replay: { width: TOUCH_TARGET + 8, alignItems: 'flex-end' } });
