export type * from './outcome';
export { isOtherWord } from './phone-marks';
export * from './result-sheet';
