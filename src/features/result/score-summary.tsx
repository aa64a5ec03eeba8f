import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/scoring';
import { LARGE_TEXT, ProgressBar, Row, scoreTone, space, Stack, Text, useFontScale } from '@/ui';

import { describeChange, verdictOf } from './wording';

interface ScoreSummaryProps {
  assessment: Assessment;
  previousTotal?: number | null;
}

export function ScoreSummary({ assessment, previousTotal }: ScoreSummaryProps): ReactElement {
  const { total, sound, length, pitch } = assessment;
  return (
    <Stack gap={2}>
      <Row gap={4}>
        <Text
          variant="score"
          tone={scoreTone(total)}
          spoken={`Score ${total} out of 100`}
          testID="total-score"
          style={styles.total}
        >
          {total}
        </Text>
        <View style={styles.words}>
          <Text variant="heading">{verdictOf(total)}</Text>
          <Text variant="gloss">
            {previousTotal === undefined ? 'out of 100' : describeChange(total, previousTotal)}
          </Text>
        </View>
      </Row>
      <Row gap={3} align="flex-start" wrap>
        <SubScore label="Sound match" score={sound} />
        <SubScore label="Length" score={length} />
        <SubScore label="Pitch contour" score={pitch} />
      </Row>
    </Stack>
  );
}

function SubScore({ label, score }: { label: string; score: number | null }): ReactElement {
  const stacked = useFontScale() > LARGE_TEXT;
  return (
    <View style={[styles.subScore, stacked ? styles.stacked : styles.abreast]}>
      <Text variant="entry" spoken={score === null ? 'Not scored, since the take had no voice' : undefined}>
        {score ?? '—'}
      </Text>
      <View aria-hidden={score === null}>
        <ProgressBar label={label} value={(score ?? 0) / 100} tone={scoreTone(score ?? 0)} />
      </View>
      <Text variant="gloss">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 0 },
  words: { flex: 1 },
  subScore: { gap: space(0.5) },
  abreast: { flex: 1 },
  stacked: { width: '100%' },
});
