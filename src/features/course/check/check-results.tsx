import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { describeConfusion } from '@/features/confusions';
import { spokenTip } from '@/features/result/result-wording';
import { openSymbol, SymbolGlyph } from '@/features/symbols';
import { LANGUAGE_NAMES } from '@/scoring';
import { announce, Button, EmptyState, Entry, goBack, Ipa, Screen, Section, space, Stack, Text } from '@/ui';

import type { Check } from '../plan/record';
import { isFinished } from '../plan/session';
import { type Finding, findingsOf } from '../plan/sound-check';
import type { Course } from '../use-course';
import { adviceFor } from '../wording';

interface CheckResultsProps {
  course: Course;
  check: Check;
  onRetake: () => void;
}

function titleOf(heard: number, weak: number): string {
  if (heard === 0) return 'Nothing heard';
  if (weak === 0) return 'All clear';
  return weak === 1 ? 'One to work on' : `${weak} to work on`;
}

export function CheckResults({ course, check, onRetake }: CheckResultsProps): ReactElement {
  const { language } = course.learner;
  const { session } = course.record;
  const findings = findingsOf(check.answers);
  const weak = findings.filter((finding) => finding.weak);
  const clear = findings
    .filter((finding) => !finding.weak)
    .map(({ symbol }) => symbol)
    .sort((a, b) => a.order - b.order);
  const title = titleOf(findings.length, weak.length);
  useEffect(() => announce(`Sound check finished. ${title}.`), [title]);

  return (
    <Screen
      back
      head={`${LANGUAGE_NAMES[language]} · Sound check`}
      title={title}
      footer={
        <Stack gap={1}>
          {session?.day === course.today && isFinished(session) ? (
            <Button label="Done" onPress={goBack} />
          ) : (
            <Button label="Begin today’s practice" onPress={() => router.replace(`/today/${language}`)} />
          )}
          <Button kind="plain" label="Check again" onPress={onRetake} />
        </Stack>
      }
    >
      {findings.length === 0 ? (
        <EmptyState
          glyph="ʔ"
          title="Every word was passed over"
          message="Check again when you can speak aloud."
        />
      ) : (
        <Text style={styles.paragraph}>
          {`${clear.length} of the ${findings.length} sounds heard were clear. `}
          {weak.length > 0
            ? 'Your daily practice will start with the others.'
            : 'Your daily practice will take you through every symbol in turn.'}
        </Text>
      )}
      {weak.length > 0 && (
        <Section title="Weak sounds">
          {weak.map((finding) => (
            <WeakSound key={finding.symbol.id} finding={finding} />
          ))}
        </Section>
      )}
      {clear.length > 0 && (
        <Section title="Clear sounds">
          <Ipa
            variant="transcription"
            tone="good"
            spoken={clear.map(({ name }) => name).join('; ')}
            style={styles.paragraph}
          >
            {clear.map(({ glyph }) => glyph).join('\u2002 ')}
          </Ipa>
        </Section>
      )}
    </Screen>
  );
}

function WeakSound({ finding: { symbol, mistake, misses, times } }: { finding: Finding }): ReactElement {
  const often = times === 1 ? 'in one word' : `${misses} times of ${times}`;
  const what = `${mistake ? describeConfusion(mistake.heard) : 'missed'}, ${often}`;
  const advice = adviceFor(symbol, mistake);
  return (
    <Entry
      testID={`weak-${symbol.id}`}
      label={spokenTip(`${symbol.name}: ${what}. ${advice}`, symbol.languageCode)}
      onPress={() => openSymbol(symbol.id)}
      leading={<SymbolGlyph symbol={symbol} variant="tile" tone="rubric" />}
      title={<Text variant="strong">{symbol.name}</Text>}
      detail={
        <Stack gap={1}>
          <Text variant="small" tone="faded">
            {what}
          </Text>
          <Text variant="small">{advice}</Text>
        </Stack>
      }
      chevron
    />
  );
}

const styles = StyleSheet.create({ paragraph: { marginTop: space(3) } });
