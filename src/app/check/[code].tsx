export { CheckScreen as default } from '@/features/course/check/check-screen';
