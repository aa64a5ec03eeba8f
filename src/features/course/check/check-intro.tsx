import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalogueOf } from '@/catalogue';
import { goOnToToday } from '@/features/routes';
import { LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { Button, LanguageSegments, Row, Screen, space, Stack, Text, Transcription } from '@/ui';

const STEPS = [
  ['Listen', 'Each word is said for you first.'],
  ['Say it once', 'Hold the red button and speak in your usual voice. No marks are shown yet.'],
  [
    'See what to work on',
    'Every sound of every word is heard. Your daily practice starts from the weak ones.',
  ],
];

interface CheckIntroProps {
  language: LanguageCode;
  onBegin: () => void;
}

export function CheckIntro({ language, onBegin }: CheckIntroProps): ReactElement {
  const words = catalogueOf(language).soundCheck;
  return (
    <Screen
      back
      head={`${words.length} words · two minutes`}
      title="Sound check"
      footer={<Button label={`Begin in ${LANGUAGE_NAMES[language]}`} icon="microphone" onPress={onBegin} />}
    >
      <LanguageSegments value={language} onChange={(code) => router.setParams({ code })} />
      <Row gap={4} justify="space-evenly" wrap style={styles.specimen}>
        {words.slice(0, 3).map((word) => (
          <Stack key={word.id} align="center">
            <Text variant="heading" language={language}>
              {word.text}
            </Text>
            <Transcription phones={word.phones} variant="entry" tone="rubric" />
          </Stack>
        ))}
      </Row>
      <Stack gap={4}>
        {STEPS.map(([title, detail], index) => (
          <Row key={title} gap={4} align="baseline">
            <Text variant="entry" tone="faded" style={styles.number}>
              {index + 1}
            </Text>
            <Stack style={styles.step}>
              <Text variant="entry">{title}</Text>
              <Text tone="faded">{detail}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <Button
        kind="outline"
        style={styles.skip}
        label="Skip to today’s practice"
        onPress={() => goOnToToday(language)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  specimen: { paddingVertical: space(7) },
  number: { flexShrink: 0 },
  step: { flex: 1 },
  skip: { marginTop: space(7) },
});
