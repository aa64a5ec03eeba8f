export type * from './outcome';
export * from './result-sheet';
