import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { contrastForPhones, symbolsForPhone } from '@/catalogue';
import { spokenTip } from '@/features/result/result-wording';
import { openSymbol } from '@/features/symbols';
import type { LanguageCode } from '@/scoring';
import { type Confusion, useLanguageStats } from '@/storage';
import { Entry, Icon, type IconName, Ipa, Row, Section, space, Text, type Tone } from '@/ui';

import { habitsOf, type Trend, trendOf } from './trend';
import { describeConfusion } from './wording';

const TRENDS: Record<Trend, { words: string; tone: Tone; icon?: IconName }> = {
  'too-early': { words: 'too early for a trend', tone: 'faded' },
  gone: { words: 'gone', tone: 'good', icon: 'check' },
  shrinking: { words: 'shrinking', tone: 'good', icon: 'down' },
  steady: { words: 'steady', tone: 'close', icon: 'minus' },
  growing: { words: 'growing', tone: 'rubric', icon: 'up' },
};

/** The sounds most often said as another, each with its trend and the way to its drill. */
export function Confusions({ language }: { language: LanguageCode }): ReactElement | null {
  const habits = habitsOf(useLanguageStats(language)?.confusions ?? []);
  if (habits.length === 0) return null;
  return (
    <Section title="Frequent confusions">
      {habits.map((confusion) => (
        <ConfusionEntry
          key={`${confusion.asked} ${confusion.heard}`}
          confusion={confusion}
          language={language}
        />
      ))}
    </Section>
  );
}

/** No pair of words tells French ʁ from English ɹ: such a confusion leads to its symbol instead. */
function remedyFor(
  { asked, heard }: Confusion,
  language: LanguageCode,
): { label: string; open: () => void } | undefined {
  const contrast = contrastForPhones(asked, heard, language);
  if (contrast) return { label: 'Drill', open: () => router.push(`/drill/${contrast.id}`) };
  const symbol = symbolsForPhone(asked, language).at(0);
  return symbol && { label: 'Study', open: () => openSymbol(symbol.id) };
}

function ConfusionEntry({
  confusion,
  language,
}: {
  confusion: Confusion;
  language: LanguageCode;
}): ReactElement {
  const { asked, heard, recent, earlier } = confusion;
  const trend = trendOf(confusion);
  const { words, tone, icon } = TRENDS[trend];
  const remedy = remedyFor(confusion, language);
  const before = trend === 'too-early' ? '' : `, from ${earlier.count} in ${earlier.opportunities}`;
  const counts = `${recent.count} in the last ${recent.opportunities}${before}`;
  const spoken = spokenTip(`/${asked}/ ${describeConfusion(heard)}`, language);
  return (
    <Entry
      testID={`confusion-${asked}-${heard}`}
      label={[spoken, counts, words, remedy?.label].filter(Boolean).join('. ')}
      onPress={remedy?.open}
      title={
        <Row wrap style={styles.title}>
          <Ipa variant="transcription" spoken={spoken}>
            {asked}
            <Text variant="gloss">{heard === '' ? '\u2002left out' : '\u2002said as\u2002'}</Text>
            {heard}
          </Ipa>
          <Row gap={1}>
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <Text variant={icon ? 'label' : 'gloss'} tone={tone}>
              {words}
            </Text>
          </Row>
        </Row>
      }
      detail={counts}
      trailing={remedy && <Text variant="strong">{remedy.label}</Text>}
      chevron={remedy !== undefined}
    />
  );
}

const styles = StyleSheet.create({ title: { columnGap: space(4) } });
