import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { MissingVoiceNotice, useSpeech } from '@/features/playback';
import { type Outcome, ResultSheet } from '@/features/result';
import { Screen, space, Stack } from '@/ui';

import { RecordControl } from './record-control';
import { type PracticeTarget, usePractice, wordOf } from './use-practice';
import { WordHeading } from './word-heading';

interface PracticePanelProps {
  target: PracticeTarget;
  /** The running head. */
  head: string;
  /** Above the word: what is being practised, or how far a session has come. */
  above?: ReactNode;
  /** Under the word. */
  below?: ReactNode;
  /** To the left and the right of the record button: a small control each, such as Skip. */
  beside?: { left?: ReactNode; right?: ReactNode };
  /** The result's second button. */
  next: { label: string; onPress: () => void };
  /** Called for each scored take, which is saved by then or about to be. */
  onScored?: (outcome: Outcome) => void;
  /** False for a run of words that gives its results only at the end. */
  showResult?: boolean;
}

/** A whole screen for saying one word: the word, the record button and the result. `target` may change. */
export function PracticePanel({
  target,
  head,
  above,
  below,
  beside,
  next,
  onScored,
  showResult = true,
}: PracticePanelProps): ReactElement {
  const word = wordOf(target);
  const speech = useSpeech(word.languageCode);
  const { recorder, outcome, refusal, dismiss } = usePractice(target, onScored);
  const { cancel, start } = recorder;
  // A take begun for one word must not be scored against the next.
  useEffect(() => cancel, [cancel, target.id]);

  return (
    <Screen
      back
      head={head}
      pageTitle={`Practise ${word.text}`}
      pageKey={target.id}
      footer={<RecordControl recorder={recorder} refusal={refusal} {...beside} />}
    >
      {above}
      <Stack justify="center" gap={4} style={styles.word}>
        <WordHeading
          word={word}
          focus={'focus' in target ? target.focus : undefined}
          speech={speech}
          muted={recorder.phase !== 'idle'}
        />
        {below}
      </Stack>
      <MissingVoiceNotice language={word.languageCode} />
      {showResult && outcome && (
        <ResultSheet
          outcome={outcome}
          speech={speech}
          nextLabel={next.label}
          onClose={dismiss}
          onRetry={() => {
            dismiss();
            start();
          }}
          onNext={() => {
            dismiss();
            next.onPress();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ word: { flexGrow: 1, paddingVertical: space(5) } });
