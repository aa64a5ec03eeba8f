import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { symbolCountOf } from '@/catalogue';
import { Confusions, DrillResults } from '@/features/confusions';
import { openLanguage } from '@/features/routes';
import { LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { useLanguageStats, useLanguageSummary, useSettings } from '@/storage';
import { EmptyState, Figure, LanguageSegments, LoadingState, Row, Screen, space } from '@/ui';

import { DailyScores } from './daily-scores';
import { History } from './history';
import { WeakestSymbols } from './weakest-symbols';

export function ProgressScreen(): ReactElement {
  const lastUsed = useSettings().lastLanguage ?? 'en';
  // A choice made here holds until the learner moves on to another language.
  const [choice, setChoice] = useState<{ language: LanguageCode; lastUsed: LanguageCode }>();
  const language = choice?.lastUsed === lastUsed ? choice.language : lastUsed;
  return (
    <Screen title="Progress">
      <LanguageSegments value={language} onChange={(chosen) => setChoice({ language: chosen, lastUsed })} />
      <LanguageProgress key={language} language={language} />
    </Screen>
  );
}

function LanguageProgress({ language }: { language: LanguageCode }): ReactElement {
  const { attempts, symbolsPractised, averageBest } = useLanguageSummary(language);
  const stats = useLanguageStats(language);
  if (stats === null) return <LoadingState label="Loading your progress" />;

  const hasTakes = attempts > 0 || stats.soundCheck !== null;
  const hasDrills = Object.keys(stats.drills).length > 0;
  return (
    <>
      {attempts === 0 ? (
        <EmptyState
          glyph={hasTakes || hasDrills ? undefined : 'æ'}
          title="No practice yet."
          message="Say a word, and its score will be kept here."
          action={{
            label: `Practise ${LANGUAGE_NAMES[language]}`,
            onPress: () => openLanguage(language),
          }}
        />
      ) : (
        <View>
          <Row wrap gap={3} align="flex-start" justify="space-between" style={styles.figures}>
            <Figure
              value={attempts.toLocaleString('en-GB')}
              caption={attempts === 1 ? 'attempt' : 'attempts'}
            />
            <Figure value={symbolsPractised} caption={`of ${symbolCountOf(language)} symbols`} />
            <Figure value={averageBest ?? '—'} caption="average best" />
          </Row>
          <DailyScores days={stats.days} />
          <WeakestSymbols symbols={stats.symbols} />
        </View>
      )}
      <Confusions language={language} />
      <DrillResults language={language} />
      <History language={language} hasTakes={hasTakes} hasDrills={hasDrills} />
    </>
  );
}

const styles = StyleSheet.create({ figures: { marginTop: space(5) } });
