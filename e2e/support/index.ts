export { clipOf } from '../../tools/e2e/clips';
export { silence, type Microphone } from './microphone';
export { ALL_VOICES } from './speech';
export { expect, test } from './test';
