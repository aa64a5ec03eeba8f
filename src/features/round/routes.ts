import { router } from 'expo-router';

import type { LanguageCode } from '@/scoring';

export const openPairs = (language: LanguageCode): void => router.push(`/pairs/${language}`);

export const openDrill = (contrastId: string, mode?: 'listening' | 'speaking'): void =>
  router.push({ pathname: '/drill/[contrastId]', params: { contrastId, ...(mode && { mode }) } });

export const openQuiz = (code: LanguageCode, mode?: 'read' | 'write'): void =>
  router.push({ pathname: '/quiz/[code]', params: { code, ...(mode && { mode }) } });
