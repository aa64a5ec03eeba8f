export const LIGHT = {
  paper: '#FBF8F1',
  sheet: '#FFFEFA',
  wash: '#F0EADC',
  ink: '#1B1815',
  faded: '#625A50',
  rule: '#D8D0BF',
  rubric: '#A8231B',
  good: '#1F6443',
  close: '#855600',
  scrim: 'rgba(27, 24, 21, 0.45)',
};

export type Colours = typeof LIGHT;

export const DARK: Colours = {
  paper: '#161412',
  sheet: '#211E1B',
  wash: '#2C2823',
  ink: '#F0EADF',
  faded: '#ABA294',
  rule: '#3D3831',
  rubric: '#F28B7D',
  good: '#82CBA0',
  close: '#E2B65C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'ink' | 'faded' | 'rubric' | 'good' | 'close' | 'paper';

export const space = (steps: number): number => steps * 4;
export const PAGE_MARGIN = 20;
export const COLUMN_WIDTH = 680;
export const TOUCH_TARGET = 44;
export const CORNER = 2;
/** Above this text size, what stands side by side is stacked. */
export const LARGE_TEXT = 1.3;

/** Each is the name of a file in assets/fonts. */
export const FONTS = {
  regular: 'TrainerSerif-Regular',
  bold: 'TrainerSerif-Bold',
  italic: 'TrainerSerif-Italic',
  japanese: 'TrainerMincho-Regular',
} as const;

export interface TypeRole {
  size: number;
  line: number;
  font: string;
  /** Display sizes are already large, and stop growing before they would leave the page. */
  maxScale: number;
  tone?: Tone;
  capitals?: boolean;
}

const roles = {
  symbol: { size: 116, line: 140, font: FONTS.regular, maxScale: 1 },
  score: { size: 64, line: 72, font: FONTS.regular, maxScale: 1.25 },
  headword: { size: 52, line: 66, font: FONTS.bold, maxScale: 1.1 },
  title: { size: 36, line: 44, font: FONTS.bold, maxScale: 1.35 },
  transcription: { size: 30, line: 44, font: FONTS.regular, maxScale: 1.5 },
  tile: { size: 36, line: 50, font: FONTS.regular, maxScale: 1.4 },
  figure: { size: 32, line: 40, font: FONTS.regular, maxScale: 1.5 },
  heading: { size: 24, line: 32, font: FONTS.bold, maxScale: 1.6 },
  entry: { size: 20, line: 28, font: FONTS.bold, maxScale: 2 },
  body: { size: 17, line: 26, font: FONTS.regular, maxScale: 2.5 },
  strong: { size: 17, line: 26, font: FONTS.bold, maxScale: 2 },
  gloss: { size: 15, line: 22, font: FONTS.italic, maxScale: 2.5, tone: 'faded' },
  small: { size: 15, line: 22, font: FONTS.regular, maxScale: 2.5 },
  label: { size: 13, line: 18, font: FONTS.bold, maxScale: 2, capitals: true },
  head: { size: 13, line: 18, font: FONTS.bold, maxScale: 1.3, capitals: true },
  cue: { size: 20, line: 28, font: FONTS.bold, maxScale: 1.4 },
  hint: { size: 15, line: 22, font: FONTS.italic, maxScale: 1.4, tone: 'faded' },
  tab: { size: 12, line: 16, font: FONTS.bold, maxScale: 1.2 },
} satisfies Record<string, TypeRole>;

export type Variant = keyof typeof roles;
export const TYPE: Record<Variant, TypeRole> = roles;
