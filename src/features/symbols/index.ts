export * from './routes';
export * from './symbol-glyph';
export * from './word-gloss';
