import type { ReactElement } from 'react';

import { contrastForPhones, spokenTip, symbolsForPhone } from '@/catalogue';
import { openDrill, openSymbol } from '@/features/routes';
import type { LanguageCode } from '@/scoring';
import { type Confusion, useLanguageStats } from '@/storage';
import { Entry, Icon, type IconName, Ipa, Row, Section, Text, type Tone } from '@/ui';

import { habitsOf, type Trend, trendOf } from './trend';
import { describeConfusion } from './wording';

const TRENDS: Record<Trend, { words: string; tone: Tone; icon?: IconName }> = {
  'too-early': { words: 'no trend yet', tone: 'faded' },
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
  if (contrast) return { label: 'Drill', open: () => openDrill(contrast.id) };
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
  const before = trend === 'too-early' ? '' : `; ${earlier.count} of ${earlier.opportunities} before`;
  const counts = `${recent.count} of the last ${recent.opportunities} tries${before}`;
  const spoken = spokenTip(`/${asked}/ ${describeConfusion(heard)}`, language);
  return (
    <Entry
      testID={`confusion-${asked}-${heard}`}
      label={[spoken, counts, words, remedy?.label].filter(Boolean).join('. ')}
      onPress={remedy?.open}
      title={
        <Ipa variant="transcription" spoken={spoken}>
          {asked}
          <Text variant="gloss">{heard === '' ? '\u2002left out' : '\u2002said as\u2002'}</Text>
          {heard}
        </Ipa>
      }
      detail={
        <>
          <Text variant="gloss">{counts}</Text>
          <Row gap={1}>
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <Text variant={icon ? 'label' : 'gloss'} tone={tone}>
              {words}
            </Text>
          </Row>
        </>
      }
      trailing={remedy && <Text variant="strong">{remedy.label}</Text>}
      chevron={remedy !== undefined}
    />
  );
}
