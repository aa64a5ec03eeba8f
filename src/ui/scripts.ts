const JAPANESE_RUN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+)/;

export const hasJapanese = (text: string): boolean => JAPANESE_RUN.test(text);

/** The text cut wherever it changes between Japanese and any other script. */
export const scriptRuns = (text: string): string[] => text.split(JAPANESE_RUN).filter(Boolean);
