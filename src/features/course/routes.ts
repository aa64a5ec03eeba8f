import { router } from 'expo-router';

import type { LanguageCode } from '@/scoring';

export const openCheck = (language: LanguageCode): void => router.push(`/check/${language}`);
export const openToday = (language: LanguageCode): void => router.push(`/today/${language}`);
