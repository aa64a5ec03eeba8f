import { router } from 'expo-router';

import type { LanguageCode } from '@/scoring';
import type { LanguageFilter } from '@/storage';

export const openLanguage = (code: LanguageCode): void => router.push(`/language/${code}`);
export const openSearch = (code: LanguageCode): void => router.push(`/search?language=${code}`);
export const openSymbol = (id: string): void => router.push(`/symbol/${id}`);
export const openPractice = (exampleId: string): void => router.push(`/practice/${exampleId}`);
export const openGuide = (): void => router.push('/guide');
export const openCredits = (): void => router.push('/credits');

/** Steps through the favourites, from this one. */
export const openReview = (symbolId: string, filter: LanguageFilter): void =>
  router.push(`/symbol/${symbolId}?review=${filter}`);

export const openCheck = (code: LanguageCode): void => router.push(`/check/${code}`);
export const openToday = (code: LanguageCode): void => router.push(`/today/${code}`);

/** In place of the sound check, so that Back does not return to it. */
export const goOnToToday = (code: LanguageCode): void => router.replace(`/today/${code}`);

export const openPairs = (code: LanguageCode): void => router.push(`/pairs/${code}`);

export const openDrill = (contrastId: string, mode?: 'listening' | 'speaking'): void =>
  router.push({ pathname: '/drill/[contrastId]', params: { contrastId, ...(mode && { mode }) } });

export const openQuiz = (code: LanguageCode, mode?: 'read' | 'write'): void =>
  router.push({ pathname: '/quiz/[code]', params: { code, ...(mode && { mode }) } });
