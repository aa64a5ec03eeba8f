export { foldText } from './fold-text';
export { isLanguageCode, languageOf, LANGUAGES, SYMBOL_GROUPS } from './languages';
export { catalogueOf, contrastById, exampleById, symbolById, symbolCountOf, wordById } from './library';
export { promptFor } from './prompt';
export { contrastForPhones, findWord, nearestSymbolForPhone, symbolsForPhone, tipFor } from './queries';
export { nameOfPhone, spokenTip, spokenTranscription, spokenWord } from './spoken';
export type * from './types';
