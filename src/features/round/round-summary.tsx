import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { PASS_SCORE, PRAISE_SCORE } from '@/scoring';
import {
  announce,
  Button,
  type ButtonProps,
  EmptyState,
  goBack,
  ProgressBar,
  Row,
  scoreTone,
  Screen,
  Section,
  space,
  Stack,
  Text,
} from '@/ui';

import { type Answer, type Round, scoreOf } from './round';

export interface RoundSummaryProps {
  head: string;
  round: Round<unknown, Answer>;
  /** What to do next, after a good round and after a poor one. */
  advice: { passed: string; failed: string };
  /** The step that follows a good round. */
  onward?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  onRestart: () => void;
  /** What was missed, if anything. */
  missed: ReactNode;
}

function verdictOf(percent: number): string {
  if (percent === 100) return 'Every one right';
  if (percent >= PRAISE_SCORE) return 'Very nearly all';
  return percent >= PASS_SCORE ? 'Getting there' : 'Not yet';
}

/** The end of a round: the score, what to look at again, and the way on. */
export function RoundSummary({
  head,
  round,
  advice,
  onward,
  onRestart,
  missed,
}: RoundSummaryProps): ReactElement {
  const { right, answered } = scoreOf(round);
  const percent = (100 * right) / Math.max(1, answered);
  const passed = percent >= PASS_SCORE;
  const skipped = round.questions.length - answered;
  const record = `${right} of ${answered} right${skipped > 0 ? `, ${skipped} skipped` : ''}`;
  useEffect(() => announce(`Round finished. ${record}.`), [record]);

  return (
    <Screen
      back
      head={head}
      title="Round finished"
      footer={
        <Row gap={2} wrap>
          <Button
            kind={passed ? 'outline' : 'primary'}
            label="Another round"
            onPress={onRestart}
            style={styles.half}
          />
          <Button kind={passed ? 'primary' : 'outline'} label="Done" onPress={goBack} style={styles.half} />
        </Row>
      }
    >
      {answered === 0 ? (
        <EmptyState
          glyph="ə"
          title="Nothing to mark"
          message="Every word was skipped, so nothing was saved."
        />
      ) : (
        <Stack gap={3} style={styles.score}>
          <Row gap={4} wrap>
            <Text variant="score" tone={scoreTone(percent)} spoken={record} testID="round-score">
              {right}/{answered}
            </Text>
            <Stack>
              <Text variant="entry">{verdictOf(percent)}</Text>
              {skipped > 0 && <Text variant="gloss">{skipped} skipped</Text>}
            </Stack>
          </Row>
          <ProgressBar label="Right answers" value={percent / 100} tone={scoreTone(percent)} />
          <Text>{passed ? advice.passed : advice.failed}</Text>
          {passed && onward && <Button kind="outline" style={styles.onward} {...onward} />}
        </Stack>
      )}
      {missed && <Section title="Worth another look">{missed}</Section>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { marginTop: space(5) },
  half: { flexGrow: 1, minWidth: '40%' },
  onward: { alignSelf: 'flex-start' },
});
