import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement } from 'react';

import { isLanguageCode } from '@/catalogue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import type { LanguageCode } from '@/scoring';
import { LoadingState, Screen } from '@/ui';

import { type Course, useCourse } from './use-course';

type CoursePage = ComponentType<{ course: Course }>;

/** Gives a page the course of the language that its address names. */
export function CourseRoute({ page }: { page: CoursePage }): ReactElement {
  const { code } = useLocalSearchParams();
  return isLanguageCode(code) ? <LoadedCourse key={code} language={code} page={page} /> : <NotFoundScreen />;
}

function LoadedCourse({ language, page: Page }: { language: LanguageCode; page: CoursePage }): ReactElement {
  const course = useCourse(language);
  if (course) return <Page course={course} />;
  return (
    <Screen back>
      <LoadingState label="Loading your progress" />
    </Screen>
  );
}
