import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { spokenTip } from '@/catalogue';
import { describeConfusion } from '@/features/confusions';
import { goOnToToday } from '@/features/routes';
import { SymbolEntry, SymbolGlyph } from '@/features/symbols';
import { LANGUAGE_NAMES } from '@/scoring';
import { announce, Button, goBack, Ipa, Screen, Section, space, Stack, Text } from '@/ui';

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

function summaryOf(clear: number, weak: number): string {
  const heard = clear + weak;
  if (heard === 0) return 'Every word was passed over. Check again when you can speak aloud.';
  if (weak === 0)
    return `All ${heard} sounds heard were clear. Daily practice will take you through every symbol.`;
  return `${clear} of ${heard} sounds were clear. Daily practice will start with ${weak === 1 ? 'the weak one' : 'the weak ones'}.`;
}

export function CheckResults({ course, check, onRetake }: CheckResultsProps): ReactElement {
  const { language } = course.learner;
  const { session } = course.record;
  const findings = findingsOf(check.answers);
  const weak = findings.filter((finding) => finding.weak);
  // One near miss, with no second word to settle it, is in neither list.
  const clear = findings
    .filter((finding) => !finding.weak && finding.misses < finding.times)
    .map(({ symbol }) => symbol)
    .sort((a, b) => a.order - b.order);
  const summary = summaryOf(clear.length, weak.length);
  useEffect(() => announce(summary), [summary]);

  return (
    <Screen
      back
      head={`${LANGUAGE_NAMES[language]} · Sound check`}
      title="Your sounds"
      footer={
        session?.day === course.today && isFinished(session) ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          <Button label="Begin today’s practice" onPress={() => goOnToToday(language)} />
        )
      }
    >
      <Text style={styles.paragraph}>{summary}</Text>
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
      <Button kind="outline" icon="retry" label="Check again" onPress={onRetake} style={styles.retake} />
    </Screen>
  );
}

function WeakSound({ finding: { symbol, mistake, misses, times } }: { finding: Finding }): ReactElement {
  const often = times === 1 ? 'once' : misses === times ? 'every time' : `${misses} times in ${times}`;
  const what = `${mistake ? describeConfusion(mistake.heard) : 'missed'} ${often}`;
  const advice = adviceFor(symbol, mistake);
  return (
    <SymbolEntry
      symbol={symbol}
      testID={`found-${symbol.id}`}
      label={spokenTip(`${symbol.name}: ${what}. ${advice}`, symbol.languageCode)}
      leading={<SymbolGlyph symbol={symbol} variant="tile" tone="rubric" />}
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

const styles = StyleSheet.create({ paragraph: { marginTop: space(3) }, retake: { marginTop: space(7) } });
