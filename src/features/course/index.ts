export { CourseEntry } from './course-entry';
export { TodayPanel } from './today-panel';
