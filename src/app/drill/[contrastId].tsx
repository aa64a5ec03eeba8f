export { DrillScreen as default } from '@/features/pairs/drill-screen';
