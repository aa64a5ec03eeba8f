export * from './accent-pattern';
export * from './morae';
