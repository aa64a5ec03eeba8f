export * from './practice-panel';
export * from './record-control';
export * from './word-heading';
export * from './practised-symbol';
