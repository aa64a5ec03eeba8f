import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isLanguageCode, languageOf } from '@/catalogue';
import { recentRecord } from '@/features/round';
import { openQuiz } from '@/features/routes';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import type { LanguageCode } from '@/scoring';
import { useLanguageStats } from '@/storage';
import { Entry, Ipa, Screen, space, Stack, Text } from '@/ui';

import { READING_QUESTIONS, WRITING_QUESTIONS } from './questions';
import { ReadingQuiz } from './reading-quiz';
import { WritingQuiz } from './writing-quiz';

const SPECIMENS: Record<LanguageCode, { text: string; ipa: string }> = {
  en: { text: 'think', ipa: '/θɪŋk/' },
  fr: { text: 'chant', ipa: '/ʃɑ̃/' },
  ja: { text: 'しお', ipa: '/ɕioꜜ/' },
  de: { text: 'schön', ipa: '/ʃøːn/' },
};

export function QuizScreen(): ReactElement {
  const { code, mode } = useLocalSearchParams();
  if (!isLanguageCode(code)) return <NotFoundScreen />;
  if (mode === 'read') return <ReadingQuiz key={code} language={code} />;
  if (mode === 'write') return <WritingQuiz key={code} language={code} />;
  return <QuizMenu language={code} />;
}

function QuizMenu({ language }: { language: LanguageCode }): ReactElement {
  const tally = useLanguageStats(language)?.drills.quiz;
  const { name, variety } = languageOf(language);
  const { text, ipa } = SPECIMENS[language];
  const directions = [
    {
      mode: 'read',
      title: 'Read',
      from: ipa,
      detail: `Pick the word for each of ${READING_QUESTIONS} transcriptions`,
    },
    {
      mode: 'write',
      title: 'Write',
      from: text,
      detail: `Transcribe ${WRITING_QUESTIONS} words on an IPA keypad`,
    },
  ] as const;
  return (
    <Screen back head={name} title="IPA quiz">
      {directions.map(({ mode, title, from, detail }) => (
        <Entry
          key={mode}
          chevron
          label={`${title}. ${detail}`}
          onPress={() => openQuiz(language, mode)}
          title={
            <Stack style={styles.direction}>
              <Ipa spoken="An example" variant="tile" tone="rubric">
                {from}
              </Ipa>
              <Text variant="entry">{title}</Text>
            </Stack>
          }
          detail={detail}
        />
      ))}
      <Stack gap={2} style={styles.notes}>
        <Text variant="small" tone="faded">
          The transcriptions are {variety}. Where natives differ, either form is accepted.
        </Text>
        {tally && <Text variant="small">Lately you have answered {recentRecord(tally)} right.</Text>}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ direction: { paddingTop: space(1) }, notes: { marginTop: space(4) } });
