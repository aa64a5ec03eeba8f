import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Contrast } from '@/catalogue';
import { recentRecord, recentScore } from '@/features/round';
import { openDrill } from '@/features/routes';
import type { LanguageStats } from '@/storage';
import { Entry, Icon, Ipa, LARGE_TEXT, Row, scoreTone, Stack, Text, useFontScale } from '@/ui';

import type { Pair } from './difference';
import { isProsodic, spokenTitle } from './wording';

const DRILLS = [
  { kind: 'listening', icon: 'speaker' },
  { kind: 'speaking', icon: 'microphone' },
] as const;

interface ContrastEntryProps {
  contrast: Contrast;
  /** Read once for the whole list. */
  stats: LanguageStats | null;
  /** The words to show, if not its first pair. */
  pair?: Pair;
}

/** A contrast in a list, with how its latest answers went. */
export function ContrastEntry({ contrast, stats, pair }: ContrastEntryProps): ReactElement {
  const { id, languageCode, title, pairs } = contrast;
  const tallies = stats?.contrasts[id];
  const records = DRILLS.flatMap((drill) => {
    const tally = tallies?.[drill.kind];
    return tally ? [{ ...drill, record: recentRecord(tally), tone: scoreTone(recentScore(tally)) }] : [];
  });
  const inWords = isProsodic(contrast);
  // Kana show a beginner the difference, but two words of an accent pair have the same ones.
  const example = (pair ?? pairs[0])
    .map(({ text, reading = text }) => (inWords ? text : reading))
    .join(' · ');

  const stacked = useFontScale() > LARGE_TEXT;
  const symbols = (
    <Ipa spoken={spokenTitle(contrast)} variant="heading" style={styles.symbols}>
      {title}
    </Ipa>
  );
  return (
    <Entry
      chevron
      testID={`contrast-${id}`}
      label={[spokenTitle(contrast), ...records.map(({ kind, record }) => `${kind} ${record}`)].join('; ')}
      onPress={() => openDrill(id)}
      leading={!inWords && !stacked && symbols}
      title={
        inWords ? (
          title
        ) : stacked ? (
          symbols
        ) : (
          <Text variant="strong" language={languageCode}>
            {example}
          </Text>
        )
      }
      detail={(inWords || stacked) && example}
      trailing={
        <Stack align="flex-end">
          {records.map(({ kind, icon, record, tone }) => (
            <Row key={kind} gap={1.5}>
              <Text variant="small" tone={tone}>
                {record}
              </Text>
              <Icon name={icon} size={16} tone="faded" />
            </Row>
          ))}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ symbols: { minWidth: 84, flexShrink: 0 } });
