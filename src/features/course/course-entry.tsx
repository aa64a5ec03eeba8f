import type { ReactElement } from 'react';

import { openCheck, openToday } from '@/features/routes';
import type { LanguageCode } from '@/scoring';
import { Entry, Ipa, Text } from '@/ui';

import { isFinished } from './plan/session';
import { type Course, isNewcomer, useCourse, useTodaysSession } from './use-course';
import { describeTimeLeft, glyphsOf, namesOf } from './wording';

/** One line at the head of a language's symbols: what to do next in it. */
export function CourseEntry({ language }: { language: LanguageCode }): ReactElement | null {
  const course = useCourse(language);
  if (!course) return null;
  if (!isNewcomer(course)) return <TodayEntry course={course} />;
  const aside = course.record.answers.length > 0 ? 'under way' : '2 minutes';
  return (
    <Entry
      label={`Sound check, ${aside}`}
      onPress={() => openCheck(language)}
      title={<Text variant="strong">Sound check</Text>}
      trailing={<Text variant="gloss">{aside}</Text>}
      chevron
    />
  );
}

function TodayEntry({ course }: { course: Course }): ReactElement {
  const session = useTodaysSession(course);
  const aside = isFinished(session) ? 'done' : describeTimeLeft(session);
  return (
    <Entry
      label={`Today’s practice, ${aside}: ${namesOf(session)}`}
      onPress={() => openToday(course.learner.language)}
      title={
        <Text variant="strong">
          {'Today\u2003'}
          <Ipa spoken={namesOf(session)}>{glyphsOf(session)}</Ipa>
        </Text>
      }
      trailing={<Text variant="gloss">{aside}</Text>}
      chevron
    />
  );
}
