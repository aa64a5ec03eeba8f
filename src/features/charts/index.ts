export { KanaTable } from './kana-table';
export { SymbolChart } from './symbol-chart';
