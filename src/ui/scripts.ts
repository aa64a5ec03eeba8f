import { FONTS } from './tokens';

const JAPANESE_RUN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+)/;

export const hasJapanese = (text: string): boolean => JAPANESE_RUN.test(text);

/** The font that can draw a label in one script, for SVG text. */
export const fontFor = (text: string): string => (hasJapanese(text) ? FONTS.japanese : FONTS.regular);

/** The text cut wherever it changes between Japanese and any other script. */
export const scriptRuns = (text: string): string[] => text.split(JAPANESE_RUN).filter(Boolean);
