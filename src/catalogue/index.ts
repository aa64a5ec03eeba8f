export { foldText } from './fold-text';
export { isLanguageCode, languageOf, languageOfId, LANGUAGES, SYMBOL_GROUPS } from './languages';
export { catalogueOf, contrastById, exampleById, symbolById, symbolCountOf, wordById } from './library';
export { promptFor } from './prompt';
export {
  contrastForPhones,
  examplesOfWord,
  findWord,
  nearestSymbolForPhone,
  symbolsForPhone,
} from './queries';
export type * from './types';
