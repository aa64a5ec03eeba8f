import { FONTS } from '@/ui';

export const FONT_FILES = {
  [FONTS.regular]: require('@assets/fonts/TrainerSerif-Regular.ttf'),
  [FONTS.bold]: require('@assets/fonts/TrainerSerif-Bold.ttf'),
  [FONTS.italic]: require('@assets/fonts/TrainerSerif-Italic.ttf'),
  [FONTS.japanese]: require('@assets/fonts/TrainerMincho-Regular.ttf'),
};
