import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCheck, openToday } from '@/features/routes';
import { LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { addDays, useSettings } from '@/storage';
import { Button, Entry, Ipa, Row, Rule, space, Stack, Text } from '@/ui';

import { isFinished, planSession } from './plan/session';
import { SoundTable } from './today/sound-table';
import { WeekStrip } from './today/week-strip';
import { type Course, isNewcomer, useCourse, useTodaysSession } from './use-course';
import { describeTimeLeft, glyphsOf, namesOf } from './wording';

/** Kept free while the course loads, so that the languages below do not jump. */
const USUAL_HEIGHT = 192;

/** The head of Learn: the sound check for a newcomer, then each day's practice in the language last used. */
export function TodayPanel(): ReactElement {
  const { lastLanguage } = useSettings();
  return (
    <View testID="today-panel" style={styles.panel}>
      {lastLanguage ? (
        <LanguagePanel language={lastLanguage} />
      ) : (
        <CheckOffer language={null} underWay={false} />
      )}
    </View>
  );
}

function LanguagePanel({ language }: { language: LanguageCode }): ReactElement | null {
  const course = useCourse(language);
  if (!course) return null;
  if (isNewcomer(course))
    return <CheckOffer language={language} underWay={course.record.answers.length > 0} />;
  return <SessionOffer course={course} />;
}

function Panel({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <Row justify="space-between" align="baseline" wrap style={styles.heading}>
        <Text variant="label" heading={2}>
          {title}
        </Text>
        {aside && <Text variant="gloss">{aside}</Text>}
      </Row>
      <Rule />
      {children}
    </>
  );
}

function CheckOffer({
  language,
  underWay,
}: {
  language: LanguageCode | null;
  underWay: boolean;
}): ReactElement {
  return (
    <Panel title={language ? `Start here · ${LANGUAGE_NAMES[language]}` : 'Start here'} aside="2 minutes">
      <Stack gap={1} style={styles.spaced}>
        <Text variant="heading">Find your weak sounds</Text>
        <Text variant="small" tone="faded">
          Say a dozen words. Each day’s practice is then built around what you need.
        </Text>
      </Stack>
      <Button
        label={underWay ? 'Continue the sound check' : 'Take the sound check'}
        onPress={() => openCheck(language ?? 'en')}
        style={styles.spaced}
      />
    </Panel>
  );
}

function SessionOffer({ course }: { course: Course }): ReactElement {
  const { learner, today } = course;
  const { language } = learner;
  const session = useTodaysSession(course);
  const title = `Today · ${LANGUAGE_NAMES[language]}`;
  if (!isFinished(session)) {
    return (
      <Panel title={title} aside={describeTimeLeft(session)}>
        <SoundTable session={session} />
        <Button
          label={`${session.stepsDone > 0 ? 'Continue' : 'Begin'} today’s practice`}
          onPress={() => openToday(language)}
          style={styles.spaced}
        />
      </Panel>
    );
  }
  const tomorrow = planSession(learner, addDays(today, 1));
  return (
    <Panel title={title}>
      <Entry
        label={`Done for today. Tomorrow: ${namesOf(tomorrow)}`}
        onPress={() => openToday(language)}
        title={<Text variant="heading">Done for today</Text>}
        detail={
          <Text variant="gloss">
            {'Tomorrow\u2002'}
            <Ipa variant="entry" spoken={namesOf(tomorrow)}>
              {glyphsOf(tomorrow)}
            </Ipa>
          </Text>
        }
        chevron
      />
      <WeekStrip days={learner.stats.days} today={today} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: USUAL_HEIGHT },
  heading: { columnGap: space(2), paddingTop: space(4), paddingBottom: space(2) },
  spaced: { marginTop: space(3) },
});
