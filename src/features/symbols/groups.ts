import type { SymbolGroup } from '@/catalogue';

export const GROUP_NAMES: Record<SymbolGroup, string> = {
  vowel: 'Vowels',
  consonant: 'Consonants',
  special: 'Special',
};
