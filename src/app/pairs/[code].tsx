export { PairsScreen as default } from '@/features/pairs/pairs-screen';
