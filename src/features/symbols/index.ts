export * from './standing';
export * from './symbol-entry';
export * from './symbol-glyph';
export * from './word-gloss';
export * from './word-line';
