import { type ReactElement, useEffect, useState } from 'react';

import type { ExampleWord } from '@/catalogue';
import { PracticeHint, PracticePanel, PractisedSymbol } from '@/features/practice';
import { storage } from '@/storage';
import { Button, StepMarks } from '@/ui';

import { CourseRoute } from '../course-route';
import type { Reason } from '../plan/record';
import { stepsOf } from '../plan/session';
import { type Course, saveCourse, useTodaysSession } from '../use-course';
import { useWordOnArrival } from '../use-word-on-arrival';
import { Lesson, type StepProps } from './lesson';
import { SessionSummary } from './session-summary';

const HEADS: Record<Reason, string> = { weak: 'Weak sound', review: 'Review', new: 'New sound' };

export const TodayScreen = (): ReactElement => <CourseRoute page={TodaysSession} />;

function TodaysSession({ course }: { course: Course }): ReactElement {
  const { language } = course.learner;
  // Held here, so that midnight does not swap the session under the learner.
  const [session, setSession] = useState(useTodaysSession(course));
  useEffect(() => storage.updateSettings({ lastLanguage: language }), [language]);

  const steps = stepsOf(session);
  const { stepsDone } = session;
  if (stepsDone >= steps.length) return <SessionSummary course={course} session={session} />;

  const { symbol, reason, example } = steps[stepsDone];
  const props: StepProps = {
    symbol,
    head: `Today · ${HEADS[reason]}`,
    marks: (
      <StepMarks label={`Step ${stepsDone + 1} of ${steps.length}`} count={steps.length} done={stepsDone} />
    ),
    onNext: () => {
      const advanced = { ...session, stepsDone: stepsDone + 1 };
      setSession(advanced);
      saveCourse(course, { session: advanced });
    },
  };
  if (!example) return <Lesson {...props} weak={reason === 'weak'} stats={course.learner.stats} />;

  const following = steps.at(stepsDone + 1);
  const nextLabel = !following ? 'Finish' : following.symbol === symbol ? 'Next word' : 'Next sound';
  return <WordStep {...props} example={example} nextLabel={nextLabel} />;
}

interface WordStepProps extends StepProps {
  example: ExampleWord;
  nextLabel: string;
}

function WordStep({ symbol, head, marks, onNext, example, nextLabel }: WordStepProps): ReactElement {
  useWordOnArrival(example.word, example.focus);
  return (
    <PracticePanel
      target={example}
      head={head}
      above={
        <>
          {marks}
          <PractisedSymbol symbol={symbol} />
        </>
      }
      below={<PracticeHint example={example} />}
      beside={{ right: <Button kind="plain" label="Skip" spoken="Skip this word" onPress={onNext} /> }}
      next={{ label: nextLabel, onPress: onNext }}
    />
  );
}
