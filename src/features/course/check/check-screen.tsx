import { type ReactElement, useState } from 'react';

import { storage } from '@/storage';

import { CourseRoute } from '../course-route';
import type { Answer } from '../plan/record';
import { withAnswer } from '../plan/sound-check';
import { type Course, saveCourse } from '../use-course';
import { CheckIntro } from './check-intro';
import { CheckResults } from './check-results';
import { CheckWord } from './check-word';

export const CheckScreen = (): ReactElement => <CourseRoute page={SoundCheck} />;

function SoundCheck({ course }: { course: Course }): ReactElement {
  const { record, learner } = course;
  const { language } = learner;
  const [begun, setBegun] = useState(false);

  const begin = (): void => {
    storage.updateSettings({ lastLanguage: language });
    setBegun(true);
  };
  const answer = (given: Answer): void => {
    saveCourse(course, withAnswer(record, language, given, new Date()));
    // From here the stored answers show that a check is under way.
    setBegun(false);
  };

  if (begun || record.answers.length > 0) {
    return <CheckWord language={language} answers={record.answers} onAnswer={answer} />;
  }
  if (record.check) return <CheckResults course={course} check={record.check} onRetake={begin} />;
  return <CheckIntro language={language} onBegin={begin} />;
}
