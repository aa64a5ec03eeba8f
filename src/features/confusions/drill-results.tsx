import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeDay } from '@/features/progress/dates';
import type { LanguageCode } from '@/scoring';
import { type DrillKind, localDay, type Tally, useLanguageStats, useToday } from '@/storage';
import { Entry, scoreTone, Section, Text } from '@/ui';

const DRILLS: { kind: DrillKind; title: string; route: 'pairs' | 'quiz' }[] = [
  { kind: 'listening', title: 'Pairs by ear', route: 'pairs' },
  { kind: 'speaking', title: 'Pairs aloud', route: 'pairs' },
  { kind: 'quiz', title: 'IPA quiz', route: 'quiz' },
];

/** How each drill has gone in a language, and when its sounds were last checked. */
export function DrillResults({ language }: { language: LanguageCode }): ReactElement | null {
  const stats = useLanguageStats(language);
  const today = useToday();
  if (!stats) return null;
  const { drills, soundCheck, symbols } = stats;
  if (!soundCheck && Object.keys({ ...drills, ...symbols }).length === 0) return null;

  const checked = soundCheck ? describeDay(localDay(new Date(soundCheck.lastAt)), today) : 'Not taken yet';
  return (
    <Section title="Drills and checks">
      {DRILLS.map(
        ({ kind, title, route }) =>
          drills[kind] && (
            <DrillEntry
              key={kind}
              kind={kind}
              title={title}
              tally={drills[kind]}
              href={`/${route}/${language}`}
            />
          ),
      )}
      <Entry
        label={`Sound check, ${checked}`}
        onPress={() => router.push(`/check/${language}`)}
        title={<Text variant="strong">Sound check</Text>}
        detail={checked}
        chevron
      />
    </Section>
  );
}

interface DrillEntryProps {
  kind: DrillKind;
  title: string;
  tally: Tally;
  href: Href;
}

function describeTally({ right, answers, recent }: Tally): string {
  const lately =
    answers > recent.length ? `, ${recent.filter(Boolean).length} of the last ${recent.length}` : '';
  return `${right} of ${answers} right${lately}`;
}

function DrillEntry({ kind, title, tally, href }: DrillEntryProps): ReactElement {
  const detail = describeTally(tally);
  const percent = Math.round((100 * tally.right) / tally.answers);
  return (
    <Entry
      testID={`drill-result-${kind}`}
      label={`${title}, ${detail}`}
      onPress={() => router.push(href)}
      title={<Text variant="strong">{title}</Text>}
      detail={detail}
      trailing={<Text variant="strong" tone={scoreTone(percent)}>{`${percent}%`}</Text>}
      chevron
    />
  );
}
