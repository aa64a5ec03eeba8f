import { sum } from 'd3-array';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { catalogueOf } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { type Day, storage, useCourseRecord, useLanguageStats, useToday } from '@/storage';

import { type CourseRecord, readCourseRecord, type Session } from './plan/record';
import { sessionFor } from './plan/session';
import type { Learner } from './plan/standing';

export interface Course {
  learner: Learner;
  record: CourseRecord;
  today: Day;
}

/** Null for a moment while the language's statistics load. */
export function useCourse(language: LanguageCode): Course | null {
  const stats = useLanguageStats(language);
  const json = useCourseRecord(language);
  const today = useToday();
  return useMemo(() => {
    const record = readCourseRecord(json);
    return stats && { learner: { language, stats, check: record.check }, record, today };
  }, [language, stats, json, today]);
}

export function saveCourse({ learner, record }: Course, changes: Partial<CourseRecord>): void {
  storage.setCourseRecord(learner.language, JSON.stringify({ ...record, ...changes }));
}

/** Stores the day's plan as soon as it is shown, so that it stays the same until midnight. */
export function useTodaysSession(course: Course): Session {
  const { learner, record, today } = course;
  const session = useMemo(() => sessionFor(learner, record.session, today), [learner, record.session, today]);
  // A screen in the background would plan from a history that is half reset or half imported.
  const shown = useIsFocused();
  useEffect(() => {
    if (shown && session !== course.record.session) saveCourse(course, { session });
  }, [course, session, shown]);
  return session;
}

/** By then, practice has said as much about a learner as a sound check would. */
const SEASONED_ATTEMPTS = 20;

/** True until the learner has finished a sound check, gone straight to the daily practice, or practised a while. */
export function isNewcomer({ learner, record }: Course): boolean {
  if (record.check || record.session) return false;
  if (record.answers.length > 0) return true;
  const attempts = sum(Object.values(learner.stats.symbols), (symbol) => symbol.attempts);
  // An imported history has a check's takes without its record.
  const takes = learner.stats.soundCheck?.takes ?? 0;
  return attempts < SEASONED_ATTEMPTS && takes < catalogueOf(learner.language).soundCheck.length;
}
