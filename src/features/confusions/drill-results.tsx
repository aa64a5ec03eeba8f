import type { ReactElement } from 'react';

import { catalogueOf } from '@/catalogue';
import { describeDay } from '@/features/progress/dates';
import { recentRecord, recentScore } from '@/features/round';
import { openCheck, openPairs, openQuiz } from '@/features/routes';
import type { LanguageCode } from '@/scoring';
import {
  type Day,
  type DrillKind,
  type LanguageStats,
  localDay,
  type Tally,
  useLanguageStats,
  useToday,
} from '@/storage';
import { Entry, ScoreBadge, Section, Text } from '@/ui';

interface Drill {
  kind: DrillKind;
  title: string;
  open: (language: LanguageCode) => void;
}

const DRILLS: Drill[] = [
  { kind: 'listening', title: 'Minimal pairs, listening', open: openPairs },
  { kind: 'speaking', title: 'Minimal pairs, speaking', open: openPairs },
  { kind: 'quiz', title: 'IPA quiz', open: openQuiz },
];

function describeCheck(check: LanguageStats['soundCheck'], language: LanguageCode, today: Day): string {
  if (!check) return 'Not taken yet';
  const day = describeDay(localDay(new Date(check.lastAt)), today);
  return check.takes < catalogueOf(language).soundCheck.length ? `${day}, unfinished` : day;
}

/** How each drill has gone in a language, and when its sounds were last checked. */
export function DrillResults({ language }: { language: LanguageCode }): ReactElement | null {
  const stats = useLanguageStats(language);
  const today = useToday();
  if (!stats) return null;
  const { drills, soundCheck, symbols } = stats;
  if (!soundCheck && Object.keys({ ...drills, ...symbols }).length === 0) return null;

  const checked = describeCheck(soundCheck, language, today);
  return (
    <Section title="Drills and checks">
      {DRILLS.map((drill) => {
        const tally = drills[drill.kind];
        return tally && <DrillEntry key={drill.kind} drill={drill} tally={tally} language={language} />;
      })}
      <Entry
        label={`Sound check, ${checked}`}
        onPress={() => openCheck(language)}
        title={<Text variant="strong">Sound check</Text>}
        detail={checked}
        chevron
      />
    </Section>
  );
}

interface DrillEntryProps {
  drill: Drill;
  tally: Tally;
  language: LanguageCode;
}

function DrillEntry({ drill: { kind, title, open }, tally, language }: DrillEntryProps): ReactElement {
  const { right, answers, recent } = tally;
  const detail =
    answers > recent.length
      ? `${recentRecord(tally)} right lately, ${right} of ${answers} in all`
      : `${recentRecord(tally)} right`;
  return (
    <Entry
      testID={`drill-result-${kind}`}
      label={`${title}: ${detail}`}
      onPress={() => open(language)}
      title={<Text variant="strong">{title}</Text>}
      detail={detail}
      trailing={<ScoreBadge score={recentScore(tally)} />}
      chevron
    />
  );
}
