import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RecorderControls } from '@/features/recording';
import type { Refusal } from '@/scoring';
import { Row, space, Stack, Text } from '@/ui';

import { RecordButton } from './record-button';
import { TakeAdvice } from './take-advice';

/** The most of the screen's height that advice may take, so that large text never pushes the button off. */
const ADVICE_SHARE = 0.42;

interface RecordControlProps {
  recorder: RecorderControls;
  refusal: Refusal | null;
  left?: ReactNode;
  right?: ReactNode;
}

function promptOf({ phase, mode }: RecorderControls): { cue: string; hint: string } {
  const finish = mode === 'hold' ? 'Release to finish' : 'Tap to finish';
  if (phase === 'starting') return { cue: 'Wait…', hint: 'Opening the microphone' };
  if (phase === 'listening') return { cue: 'Speak now', hint: finish };
  if (phase === 'finishing') return { cue: 'Scoring…', hint: 'One moment' };
  return { cue: 'Hold to record', hint: 'or tap to start and stop' };
}

/** A screen's footer: the record button, its cue, and why the last take did not count. */
export function RecordControl({ recorder, refusal, left, right }: RecordControlProps): ReactElement {
  const { height } = useWindowDimensions();
  const { cue, hint } = promptOf(recorder);
  // The advice sits above the button, which therefore stays under the thumb when it comes and goes.
  return (
    <View>
      {recorder.phase === 'idle' && (
        <ScrollView style={{ maxHeight: height * ADVICE_SHARE }}>
          <TakeAdvice failure={recorder.failure} refusal={refusal} />
        </ScrollView>
      )}
      <Stack align="center">
        <Text variant="cue" tone={recorder.phase === 'listening' ? 'rubric' : 'ink'}>
          {cue}
        </Text>
        <Text variant="hint">{hint}</Text>
      </Stack>
      <Row gap={2} style={styles.buttons}>
        <View style={styles.side}>{left}</View>
        <RecordButton recorder={recorder} />
        <View style={styles.side}>{right}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: space(0.5), marginBottom: -space(1) },
  side: { flex: 1, alignItems: 'center' },
});
