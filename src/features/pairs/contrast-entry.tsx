import type { ReactElement } from 'react';

import type { Contrast } from '@/catalogue';
import { openDrill, recentRecord, recentScore } from '@/features/round';
import { useLanguageStats } from '@/storage';
import { Entry, Icon, Ipa, Row, scoreTone, Stack, Text } from '@/ui';

import { isProsodic, spokenTitle } from './wording';

const DRILLS = [
  { kind: 'listening', icon: 'speaker' },
  { kind: 'speaking', icon: 'microphone' },
] as const;

/** A contrast in a list, with how its latest answers went. */
export function ContrastEntry({ contrast }: { contrast: Contrast }): ReactElement {
  const { id, languageCode, title, pairs } = contrast;
  const tallies = useLanguageStats(languageCode)?.contrasts[id];
  const records = DRILLS.flatMap((drill) => {
    const tally = tallies?.[drill.kind];
    return tally ? [{ ...drill, record: recentRecord(tally), tone: scoreTone(recentScore(tally)) }] : [];
  });
  const example = pairs[0].map(({ text }) => text).join(' · ');
  return (
    <Entry
      chevron
      testID={`contrast-${id}`}
      label={[spokenTitle(contrast), ...records.map(({ kind, record }) => `${kind} ${record}`)].join('; ')}
      onPress={() => openDrill(id)}
      title={
        <Ipa spoken={spokenTitle(contrast)} variant={isProsodic(contrast) ? 'entry' : 'heading'}>
          {title}
        </Ipa>
      }
      detail={example}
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
