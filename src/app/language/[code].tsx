export { SymbolListScreen as default } from '@/features/symbols/symbol-list-screen';
