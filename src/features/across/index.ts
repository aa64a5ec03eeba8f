export { AcrossLanguages } from './across-languages';
