export { TodayScreen as default } from '@/features/course/today/today-screen';
