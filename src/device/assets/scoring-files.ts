import type { LanguageCode } from '@/scoring';
import type { AssetModule } from './types';

const files = require.context('../../../assets/scoring', false, /\.bin$/);
const file = (name: string): AssetModule => (files.keys().includes(`./${name}`) ? files(`./${name}`) : name);

export const MODEL_FILE: AssetModule = file('model.bin');

export const REFERENCE_FILES: Record<LanguageCode, AssetModule> = {
  en: file('references-en.bin'),
  fr: file('references-fr.bin'),
  ja: file('references-ja.bin'),
  de: file('references-de.bin'),
};
