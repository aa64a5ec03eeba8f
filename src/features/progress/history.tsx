import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSilenceOnLeaving } from '@/features/playback';
import type { LanguageCode } from '@/scoring';
import { keyOf, type Log, useHistory, useToday } from '@/storage';
import { Button, Notice, Row, Section, Segments, space, Text } from '@/ui';

import { HistoryEntry } from './history-entry';

const LOG_OPTIONS = [
  { value: 'takes', label: 'Words said' },
  { value: 'drills', label: 'Drill answers' },
] as const;

interface HistoryProps {
  language: LanguageCode;
  hasTakes: boolean;
  hasDrills: boolean;
}

export function History({ language, hasTakes, hasDrills }: HistoryProps): ReactElement | null {
  const [chosen, setChosen] = useState<Log>('takes');
  useSilenceOnLeaving();
  if (!hasTakes && !hasDrills) return null;

  const hasBoth = hasTakes && hasDrills;
  const only = hasTakes ? 'takes' : 'drills';
  const log = hasBoth ? chosen : only;
  return (
    <Section title="History">
      {hasBoth && <Segments label="History of" options={LOG_OPTIONS} value={log} onChange={setChosen} />}
      <HistoryPages key={log} language={language} log={log} />
    </Section>
  );
}

function HistoryPages({ language, log }: { language: LanguageCode; log: Log }): ReactElement | null {
  const today = useToday();
  const { page, failed, pageNumber, showOlder, showNewer } = useHistory(language, log);
  if (failed) return <Notice message="This part of your history cannot be read just now." />;
  if (page === null) return null;

  const isFirst = pageNumber === 1;
  return (
    <>
      {page.attempts.map((attempt) => (
        <HistoryEntry key={keyOf(attempt)} attempt={attempt} today={today} />
      ))}
      {(page.hasOlder || !isFirst) && (
        <Row justify="space-between" wrap style={styles.pager}>
          <Button kind="plain" label="Newer" disabled={isFirst} onPress={showNewer} />
          <Text variant="gloss">Page {pageNumber}</Text>
          <Button kind="plain" label="Older" disabled={!page.hasOlder} onPress={showOlder} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pager: { marginTop: space(2), marginHorizontal: -space(2) } });
