import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { SymbolEntry } from '@/features/symbols';
import { LANGUAGE_NAMES } from '@/scoring';
import { addDays, daysBetween } from '@/storage';
import { announce, Button, goBack, Rule, ScoreBadge, Screen, Section, space, Text } from '@/ui';

import type { Session } from '../plan/record';
import { planSession } from '../plan/session';
import { type Standing, standingsOf } from '../plan/standing';
import type { Course } from '../use-course';
import { describeRest } from '../wording';
import { SoundTable } from './sound-table';
import { WeekStrip } from './week-strip';

interface SessionSummaryProps {
  course: Course;
  session: Session;
}

/** The end of the day's practice: how each sound went, when it returns, and what tomorrow holds. */
export function SessionSummary({ course, session }: SessionSummaryProps): ReactElement {
  const { learner, today } = course;
  const name = LANGUAGE_NAMES[learner.language];
  const standings = standingsOf(learner);
  const practised = standings.filter(({ lastDay }) => lastDay !== null).length;
  const reach = `${practised} of ${standings.length} ${name} symbols practised so far.`;
  useEffect(() => announce('Done for today.'), []);

  return (
    <Screen
      back
      head={`${name} · Today’s practice`}
      title="Done for today"
      footer={<Button label="Done" onPress={goBack} />}
    >
      <Text style={styles.reach}>{reach}</Text>
      <Rule />
      {session.items.map(({ symbolId }) => (
        <SoundResult
          key={symbolId}
          standing={standings.find(({ symbol }) => symbol.id === symbolId)!}
          course={course}
          session={session}
        />
      ))}
      <Section title="Your week">
        <WeekStrip days={learner.stats.days} today={today} />
      </Section>
      <Section title="Tomorrow">
        <SoundTable session={planSession(learner, addDays(session.day, 1))} />
      </Section>
    </Screen>
  );
}

function SoundResult({
  standing,
  course,
  session,
}: SessionSummaryProps & { standing: Standing }): ReactElement {
  const { symbol, lastDay, dueDay } = standing;
  const said = lastDay !== null && lastDay >= session.day;
  const [latest, before] = said ? course.learner.stats.symbols[symbol.id].days : [];
  const gain = before ? latest.average - before.average : 0;
  const remark = said
    ? `${gain > 0 ? `up ${gain} on last time, ` : ''}${describeRest(daysBetween(course.today, dueDay!))}`
    : 'skipped';
  return (
    <SymbolEntry
      symbol={symbol}
      testID={`result-${symbol.id}`}
      label={[symbol.name, said && `average score ${latest.average}`, remark].filter(Boolean).join(', ')}
      detail={remark}
      trailing={<ScoreBadge score={said ? latest.average : null} variant="figure" />}
    />
  );
}

const styles = StyleSheet.create({ reach: { paddingVertical: space(3) } });
