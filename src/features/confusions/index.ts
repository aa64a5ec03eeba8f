export { Confusions } from './confusions';
export { DrillResults } from './drill-results';
export { describeConfusion } from './wording';
