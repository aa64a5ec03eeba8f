import model from '@assets/scoring/model.bin';
import de from '@assets/scoring/references-de.bin';
import en from '@assets/scoring/references-en.bin';
import fr from '@assets/scoring/references-fr.bin';
import ja from '@assets/scoring/references-ja.bin';
import type { LanguageCode } from '@/scoring';
import type { AssetModule } from './types';

export const MODEL_FILE: AssetModule = model;
export const REFERENCE_FILES: Record<LanguageCode, AssetModule> = { en, fr, ja, de };
