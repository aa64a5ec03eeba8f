export { SymbolDetailScreen as default } from '@/features/symbols/symbol-detail-screen';
